import { PDFBool, PDFRef } from 'pdf-lib/cjs/core';

import { MAX_FILE_SIZE_BYTES } from '@/constants/limits';
import { AppError, toAppError } from '@/core/errors';

import { doesSignatureForbidChanges, type FormSummary, summarizeForm } from './formFields';
import { openPageTree, type PageTree } from './pageTree';
import { type PdfData, readText } from './reader/fileAccess';
import { createBudget, createDamagedError, LimitError } from './reader/limits';
import { getDictionary, getValue, resolveDictionary } from './reader/lookup';
import { PdfReader } from './reader/PdfReader';
import type { LazyDictionary } from './reader/values';
import { readXrefChain } from './reader/xrefChain';
import { rebuildXref } from './reader/xrefRebuild';
import type { Xref } from './reader/xrefSection';
import type { ByteSource } from './types';

const PDF_HEADER = '%PDF-';

export interface PdfDocument {
  data: PdfData;
  reader: PdfReader;
  catalog: LazyDictionary;
  catalogReference: PDFRef;
  pageTree: PageTree;
}

/** Keeps offsets from the file within its bounds, and I/O errors apart from parse errors. */
function createPdfData(source: ByteSource): PdfData {
  return {
    size: source.size,
    budget: createBudget(),
    read(offset, length) {
      if (!Number.isInteger(offset) || offset < 0) {
        throw createDamagedError(`Invalid file offset ${offset}`);
      }
      if (offset >= source.size) return new Uint8Array(0);
      try {
        return source.read(offset, Math.min(length, source.size - offset));
      } catch (error) {
        throw toAppError(error, 'readFailed');
      }
    },
  };
}

function checkHeaderAndSize(data: PdfData): void {
  if (readText(data, 0, PDF_HEADER.length) !== PDF_HEADER) {
    throw new AppError('notPdf', `The file does not start with ${PDF_HEADER}`);
  }
  if (data.size > MAX_FILE_SIZE_BYTES) {
    throw new AppError('tooLarge', `File size ${data.size} exceeds ${MAX_FILE_SIZE_BYTES} bytes`);
  }
}

function openDocument(data: PdfData, xref: Xref): PdfDocument {
  if (xref.isEncrypted) throw new AppError('protected', 'The trailer has /Encrypt');

  const reader = new PdfReader(data, xref);
  const root = xref.trailer.get('Root');
  const catalog = resolveDictionary(reader, root);
  if (!(root instanceof PDFRef) || !catalog) {
    throw createDamagedError('/Root is not a reference to a dictionary');
  }
  return {
    data,
    reader,
    catalog,
    catalogReference: reader.followReferences(root),
    pageTree: openPageTree(reader, catalog.get('Pages')),
  };
}

/**
 * Opens the file for `read`. Objects load lazily, so this is where a parse error becomes `damaged`,
 * after `read` has had a second run with a rebuilt xref table.
 */
export function readDocument<Result>(
  source: ByteSource,
  read: (document: PdfDocument) => Result,
): Result {
  const data = createPdfData(source);
  checkHeaderAndSize(data);

  let firstError: AppError | undefined;
  for (const readXref of [readXrefChain, rebuildXref]) {
    try {
      return read(openDocument(data, readXref(data)));
    } catch (error) {
      const appError = toAppError(error, 'damaged');
      if (appError.code !== 'damaged') throw appError;
      firstError ??= appError;
      if (error instanceof LimitError) break;
    }
  }
  throw firstError;
}

/** Throws `dynamicForm`, `certified` or `damaged` if a signature must not be added. */
export function readSignableForm({ reader, catalog, pageTree }: PdfDocument): FormSummary {
  const form = getDictionary(reader, catalog, 'AcroForm');
  const needsRendering = getValue(reader, catalog, 'NeedsRendering') === PDFBool.True;
  if (needsRendering && form?.has('XFA')) {
    throw new AppError('dynamicForm', 'The catalog has /NeedsRendering true and an XFA form');
  }

  const summary = summarizeForm(reader, form);
  const certification = getDictionary(reader, getDictionary(reader, catalog, 'Perms'), 'DocMDP');
  if (summary.isLocked || doesSignatureForbidChanges(reader, certification)) {
    throw new AppError('certified', 'A signature has permission level /P 1');
  }
  // A validator that compares revisions would then reject the earlier signatures.
  if (summary.signatureCount > 0 && pageTree.hasRepeatedPage) {
    throw createDamagedError('The page tree of a signed document lists a page more than once');
  }
  return summary;
}
