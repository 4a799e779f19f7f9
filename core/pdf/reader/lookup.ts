import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNull,
  PDFNumber,
  type PDFObject,
  PDFRef,
} from 'pdf-lib/cjs/core';

import { ReferenceArray } from './ReferenceArray';

/** Follows an indirect reference. Null and a missing object are both `undefined`. */
export interface Resolver {
  resolve(value: PDFObject | undefined): PDFObject | undefined;
}

export interface ObjectList {
  size(): number;
  get(index: number): PDFObject;
}

/** For trailers, which are read before any reference can be followed. */
export const DIRECT_RESOLVER: Resolver = {
  resolve: (value) => (value === PDFNull || value instanceof PDFRef ? undefined : value),
};

type Container = PDFDict | undefined;

export function getValue(resolver: Resolver, container: Container, key: string) {
  return resolver.resolve(container?.get(PDFName.of(key)));
}

// The functions below return `undefined` for a value of another type, as viewers do.

export function resolveDictionary(resolver: Resolver, value: PDFObject | undefined) {
  const resolved = resolver.resolve(value);
  return resolved instanceof PDFDict ? resolved : undefined;
}

function resolveNumber(resolver: Resolver, value: PDFObject | undefined) {
  const resolved = resolver.resolve(value);
  return resolved instanceof PDFNumber ? resolved.asNumber() : undefined;
}

export function getDictionary(resolver: Resolver, container: Container, key: string) {
  return resolveDictionary(resolver, getValue(resolver, container, key));
}

export function getNumber(resolver: Resolver, container: Container, key: string) {
  return resolveNumber(resolver, getValue(resolver, container, key));
}

/** Returns the name without its slash. */
export function getName(resolver: Resolver, container: Container, key: string) {
  const value = getValue(resolver, container, key);
  return value instanceof PDFName ? value.asString().slice(1) : undefined;
}

export function getList(
  resolver: Resolver,
  container: Container,
  key: string,
): ObjectList | undefined {
  const value = getValue(resolver, container, key);
  return value instanceof PDFArray || value instanceof ReferenceArray ? value : undefined;
}

/** Returns the items of an array unresolved, and no items if the value is not an array. */
export function getItems(resolver: Resolver, container: Container, key: string): PDFObject[] {
  const list = getList(resolver, container, key);
  return list ? Array.from({ length: list.size() }, (_, index) => list.get(index)) : [];
}

/** Skips the items that are not dictionaries. */
export function getDictionaries(resolver: Resolver, container: Container, key: string): PDFDict[] {
  return getItems(resolver, container, key).flatMap(
    (item) => resolveDictionary(resolver, item) ?? [],
  );
}

/** Skips the items that are not numbers. */
export function getNumbers(resolver: Resolver, container: Container, key: string): number[] {
  return getItems(resolver, container, key).flatMap((item) => resolveNumber(resolver, item) ?? []);
}
