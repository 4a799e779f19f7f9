import { PDFHexString, PDFName, type PDFObject, PDFString } from 'pdf-lib/cjs/core';

import { MAX_NESTING_DEPTH } from './reader/limits';
import {
  getDictionaries,
  getDictionary,
  getName,
  getNumber,
  getValue,
  type Resolver,
} from './reader/lookup';
import { LazyDictionary } from './reader/values';

/** The /P value that permits no change to the document (ISO 32000-1 §12.8.2.2). */
const NO_CHANGES_PERMISSION = 1;
/** The UTF-8 byte order mark of PDF 2.0, as PDFDocEncoding decodes it. */
const UTF8_BOM = /^\xef\xbb\xbf/;
/** Text is only compared with short strings, and decoding takes time for each character. */
const MAX_DECODED_TEXT_SIZE = 256;

export interface FormSummary {
  /** The partial names of the fields at every level. */
  fieldNames: Set<string>;
  /** Signed signature fields, document timestamps included. */
  signatureCount: number;
  /** A signature forbids every later change. */
  isLocked: boolean;
  /** A viewer that does not generate appearances would show some field empty or outdated. */
  dependsOnViewerAppearances: boolean;
}

function decodeText(value: PDFObject | undefined): string | undefined {
  const isText = value instanceof PDFString || value instanceof PDFHexString;
  if (!isText || value.asString().length > MAX_DECODED_TEXT_SIZE) return undefined;
  return value.decodeText().replace(UTF8_BOM, '');
}

/** Returns the field or its nearest ancestor that has `key`. */
function findFieldWithKey(
  resolver: Resolver,
  field: LazyDictionary,
  key: string,
): LazyDictionary | undefined {
  let current: LazyDictionary | undefined = field;
  for (let depth = 0; current && depth < MAX_NESTING_DEPTH; depth++) {
    if (current.has(key)) return current;
    current = getDictionary(resolver, current, 'Parent');
  }
  return undefined;
}

function isSignatureField(resolver: Resolver, field: LazyDictionary): boolean {
  return getName(resolver, findFieldWithKey(resolver, field, 'FT'), 'FT') === 'Sig';
}

export function isSignedWidget(resolver: Resolver, annotation: LazyDictionary): boolean {
  return (
    getName(resolver, annotation, 'Subtype') === 'Widget' &&
    isSignatureField(resolver, annotation) &&
    getDictionary(resolver, findFieldWithKey(resolver, annotation, 'V'), 'V') !== undefined
  );
}

/** Checks the DocMDP transform, and the FieldMDP transform to which Acrobat copies a lock's /P. */
export function doesSignatureForbidChanges(
  resolver: Resolver,
  signature?: LazyDictionary,
): boolean {
  return getDictionaries(resolver, signature, 'Reference').some((reference) => {
    const method = getName(resolver, reference, 'TransformMethod');
    const parameters = getDictionary(resolver, reference, 'TransformParams');
    return (
      (method === 'DocMDP' || method === 'FieldMDP') &&
      getNumber(resolver, parameters, 'P') === NO_CHANGES_PERMISSION
    );
  });
}

function listFields(resolver: Resolver, form: LazyDictionary | undefined): Set<LazyDictionary> {
  const fields = new Set(getDictionaries(resolver, form, 'Fields'));
  // A Set also iterates over the items that are added meanwhile, and ignores a repeated one.
  fields.forEach((field) => {
    for (const kid of getDictionaries(resolver, field, 'Kids')) fields.add(kid);
  });
  return fields;
}

export function summarizeForm(resolver: Resolver, form: LazyDictionary | undefined): FormSummary {
  const fieldNames = new Set<string>();
  const signatures = new Set<LazyDictionary>();
  let isLocked = false;
  let dependsOnViewerAppearances = false;

  for (const field of listFields(resolver, form)) {
    const name = decodeText(getValue(resolver, field, 'T'));
    // Some producers put a fully qualified name in /T.
    if (name !== undefined) fieldNames.add(name.replace(/\..*/s, ''));

    const value = getValue(resolver, field, 'V');
    if (value instanceof LazyDictionary && isSignatureField(resolver, field)) {
      signatures.add(value);
      const lock = getDictionary(resolver, field, 'Lock');
      isLocked ||=
        getNumber(resolver, lock, 'P') === NO_CHANGES_PERMISSION ||
        doesSignatureForbidChanges(resolver, value);
    } else {
      const hasTextValue =
        value !== undefined && !(value instanceof PDFName) && decodeText(value) !== '';
      const lacksAppearance = field.has('Rect') && !field.has('AP');
      dependsOnViewerAppearances ||= hasTextValue || lacksAppearance;
    }
  }
  return { fieldNames, signatureCount: signatures.size, isLocked, dependsOnViewerAppearances };
}
