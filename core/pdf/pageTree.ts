import type { PDFObject } from 'pdf-lib/cjs/core';

import { createBudget, createDamagedError, LimitError, MAX_NESTING_DEPTH } from './reader/limits';
import { getArray, getName, getNumber, resolveDictionary, type Resolver } from './reader/lookup';
import { LazyArray, type LazyDictionary } from './reader/values';

/** A tree with at most this many pages is read whole, so its /Count values do not matter. */
const FULL_TRAVERSAL_PAGE_COUNT = 16;
/** A node with at most this many pages has its /Count compared with those of all its kids. */
const CHECKED_PAGE_COUNT = 200;

/** A page or an intermediate node, with the path that leads to it. */
export interface PageNode {
  dictionary: LazyDictionary;
  /** The node as its parent lists it: a reference or, against the standard, a direct dictionary. */
  item: PDFObject;
  parent?: PageNode;
  indexInParent: number;
  depth: number;
  /** `undefined` for a page. */
  kids?: LazyArray;
}

export interface PageTree {
  pageCount: number;
  /** It is detected only in a tree that is read whole. */
  hasRepeatedPage: boolean;
  /** `pageNumber` is from 1 to `pageCount`. */
  getPage(pageNumber: number): PageNode;
}

const NO_KIDS = new LazyArray('[]', createBudget());

function readNode(
  resolver: Resolver,
  item: PDFObject | undefined,
  parent?: PageNode,
  indexInParent = 0,
): PageNode {
  const dictionary = resolveDictionary(resolver, item);
  const type = getName(resolver, dictionary, 'Type');
  if (!item || !dictionary || (type !== undefined && type !== 'Page' && type !== 'Pages')) {
    throw createDamagedError(`Page tree kid ${indexInParent} is neither a page nor a node`);
  }
  const depth = parent ? parent.depth + 1 : 0;
  if (depth > MAX_NESTING_DEPTH) {
    throw new LimitError(`The page tree exceeds the depth limit of ${MAX_NESTING_DEPTH}`);
  }
  const listedKids = type === 'Page' ? undefined : getArray(resolver, dictionary, 'Kids');
  const kids = type === 'Pages' ? (listedKids ?? NO_KIDS) : listedKids;
  return { dictionary, item, parent, indexInParent, depth, kids };
}

function forEachKid(
  resolver: Resolver,
  node: PageNode,
  kids: LazyArray,
  visitKid: (kid: PageNode) => void,
): void {
  for (let index = 0; index < kids.size(); index++) {
    visitKid(readNode(resolver, kids.get(index), node, index));
  }
}

function getDeclaredCount(resolver: Resolver, node: PageNode): number {
  return node.kids ? (getNumber(resolver, node.dictionary, 'Count') ?? NaN) : 1;
}

function sumKidCounts(resolver: Resolver, node: PageNode, kids: LazyArray): number {
  let sum = 0;
  forEachKid(resolver, node, kids, (kid) => (sum += getDeclaredCount(resolver, kid)));
  return sum;
}

/** Descends by /Count. Returns `undefined` if a count on the path contradicts the kids. */
function findPage(resolver: Resolver, node: PageNode, pageIndex: number): PageNode | undefined {
  const { kids } = node;
  if (!kids) return node;
  const count = getDeclaredCount(resolver, node);
  const readKid = (index: number) => readNode(resolver, kids.get(index), node, index);

  // One kid for each page: the siblings need not be read.
  if (count === kids.size()) {
    const kid = readKid(pageIndex);
    if (!kid.kids) return kid;
  }

  const isFromEnd = pageIndex >= count / 2;
  let skippedCount = 0;
  for (let step = 0; step < kids.size(); step++) {
    const kid = readKid(isFromEnd ? kids.size() - 1 - step : step);
    const kidCount = getDeclaredCount(resolver, kid);
    const indexInKid = pageIndex - (isFromEnd ? count - skippedCount - kidCount : skippedCount);
    if (indexInKid >= 0 && indexInKid < kidCount) {
      // Counting from the end relies on `count`. It is checked where that is cheap, and where the
      // kids may be a flat list of pages, whose length `count` has just failed to match.
      const isChecked = isFromEnd && (count <= CHECKED_PAGE_COUNT || !kid.kids);
      if (isChecked && sumKidCounts(resolver, node, kids) !== count) return undefined;
      return findPage(resolver, kid, indexInKid);
    }
    skippedCount += kidCount;
  }
  return undefined;
}

function listPages(resolver: Resolver, root: PageNode): PageNode[] {
  const pages: PageNode[] = [];
  const visitedNodes = new Set<LazyDictionary>();
  const visitNode = (node: PageNode) => {
    if (!node.kids) {
      pages.push(node);
      return;
    }
    // A page may be listed twice, but a repeated node may be a cycle.
    if (visitedNodes.has(node.dictionary)) {
      throw new LimitError(`The page tree lists a node at depth ${node.depth} more than once`);
    }
    visitedNodes.add(node.dictionary);
    forEachKid(resolver, node, node.kids, visitNode);
  };
  visitNode(root);
  return pages;
}

/** Reads only the paths to the requested pages, unless the tree is small or its counts are wrong. */
export function openPageTree(resolver: Resolver, rootItem: PDFObject | undefined): PageTree {
  const root = readNode(resolver, rootItem);
  const declaredCount = getDeclaredCount(resolver, root);
  const isCountValid = Number.isInteger(declaredCount) && declaredCount > 0;
  const isCountConfirmed =
    isCountValid &&
    declaredCount > FULL_TRAVERSAL_PAGE_COUNT &&
    findPage(resolver, root, declaredCount - 1) !== undefined;

  let pages = isCountConfirmed ? undefined : listPages(resolver, root);
  // Viewers show no page beyond the root's /Count, so a signature there would be invisible.
  const pageCount = Math.min(pages?.length ?? Infinity, isCountValid ? declaredCount : Infinity);

  return {
    pageCount,
    hasRepeatedPage: new Set(pages?.map((page) => page.dictionary)).size < (pages?.length ?? 0),
    getPage(pageNumber) {
      const page =
        (pages ? undefined : findPage(resolver, root, pageNumber - 1)) ??
        (pages ??= listPages(resolver, root))[pageNumber - 1];
      if (!page) throw createDamagedError(`The page tree has no page ${pageNumber}`);
      return page;
    },
  };
}
