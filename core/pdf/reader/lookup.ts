import { PDFName, PDFNull, PDFNumber, type PDFObject, PDFRef } from 'pdf-lib/cjs/core';

import { LazyArray, LazyDictionary } from './values';

/** Follows an indirect reference. Null and a missing object are both `undefined`. */
export interface Resolver {
  resolve(value: PDFObject | undefined): PDFObject | undefined;
}

/** For trailers, which are read before any reference can be followed. */
export const DIRECT_RESOLVER: Resolver = {
  resolve: (value) => (value === PDFNull || value instanceof PDFRef ? undefined : value),
};

type Container = LazyDictionary | undefined;

export function getValue(resolver: Resolver, container: Container, key: string) {
  return resolver.resolve(container?.get(key));
}

// The functions below return `undefined` for a value of another type, as viewers do.

export function resolveDictionary(resolver: Resolver, value: PDFObject | undefined) {
  const resolved = resolver.resolve(value);
  return resolved instanceof LazyDictionary ? resolved : undefined;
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

export function getArray(resolver: Resolver, container: Container, key: string) {
  const value = getValue(resolver, container, key);
  return value instanceof LazyArray ? value : undefined;
}

/** Returns the items of an array unresolved, and no items if the value is not an array. */
export function getItems(resolver: Resolver, container: Container, key: string): PDFObject[] {
  const array = getArray(resolver, container, key);
  return array?.getItemSources().map((_, index) => array.get(index)!) ?? [];
}

/** Skips the items that are not dictionaries. */
export function getDictionaries(resolver: Resolver, container: Container, key: string) {
  return getItems(resolver, container, key).flatMap(
    (item) => resolveDictionary(resolver, item) ?? [],
  );
}

/** Skips the items that are not numbers. */
export function getNumbers(resolver: Resolver, container: Container, key: string): number[] {
  return getItems(resolver, container, key).flatMap((item) => resolveNumber(resolver, item) ?? []);
}
