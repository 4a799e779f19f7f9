import { type PDFDict, PDFName, PDFRef } from 'pdf-lib/cjs/core';

import { decodeLatin1 } from '../bytes';
import type { PdfDocument } from '../document';
import type { FormSummary } from '../formFields';
import type { PageNode } from '../pageTree';
import { createDamagedError } from '../reader/limits';
import { getDictionary, getList, getNumber } from '../reader/lookup';
import type { PdfReader } from '../reader/PdfReader';
import { type AllocateReference, type SerializedObject, serializeObject } from './objects';
import {
  appendSourceItem,
  formatSourceDictionary,
  getSourceValue,
  parseSourceArray,
  parseSourceDictionary,
  type SourceDictionary,
} from './sourceText';

/** SignaturesExist and AppendOnly (ISO 32000-1 §12.7.2). */
const SIGNATURE_FLAGS = 0b11;

/** A dictionary both parsed and as source text. */
interface EditableDictionary {
  parsed: PDFDict;
  source: SourceDictionary;
}

function readObjectSource(reader: PdfReader, reference: PDFRef): string {
  const object = reader.getObject(reader.followReferences(reference));
  if (!object) throw createDamagedError(`Object ${reference} is missing`);
  return decodeLatin1(object.sourceBytes);
}

function openDictionary(parsed: PDFDict, source: string): EditableDictionary {
  return { parsed, source: parseSourceDictionary(source) };
}

/** Returns the source text of an entry's value, direct or indirect. */
function readEntrySource(reader: PdfReader, { parsed, source }: EditableDictionary, key: string) {
  const value = parsed.get(PDFName.of(key));
  return value instanceof PDFRef ? readObjectSource(reader, value) : getSourceValue(source, key)!;
}

/**
 * Returns a direct copy of the array at `key` with `item` appended. An indirect array is never
 * changed, because other pages or the form may share it.
 */
function appendToEntry(reader: PdfReader, owner: EditableDictionary, key: string, item: PDFRef) {
  return getList(reader, owner.parsed, key)
    ? appendSourceItem(readEntrySource(reader, owner, key), item.toString())
    : `[${item}]`;
}

/** A widget refers to its page, so a page that is direct in /Kids becomes an indirect object. */
function extractDirectPage(reader: PdfReader, page: PageNode, reference: PDFRef) {
  if (!(page.parent?.item instanceof PDFRef)) {
    throw createDamagedError('Neither the page nor its parent is an indirect object');
  }
  const parentReference = reader.followReferences(page.parent.item);
  const parent = openDictionary(page.parent.dictionary, readObjectSource(reader, parentReference));
  const kids = parseSourceArray(readEntrySource(reader, parent, 'Kids'));
  const [source] = kids.splice(page.indexInParent, 1, reference.toString());
  const parentSource = formatSourceDictionary(parent.source, { Kids: `[${kids.join(' ')}]` });
  return { reference, source: source!, objects: [serializeObject(parentReference, parentSource)] };
}

/** Returns the objects that list `widget` in the page's /Annots, and the page's reference. */
export function attachWidgetToPage(
  reader: PdfReader,
  page: PageNode,
  widget: PDFRef,
  allocateReference: AllocateReference,
): { pageReference: PDFRef; objects: SerializedObject[] } {
  const { reference, source, objects } =
    page.item instanceof PDFRef
      ? {
          reference: reader.followReferences(page.item),
          source: readObjectSource(reader, page.item),
          objects: [],
        }
      : extractDirectPage(reader, page, allocateReference());

  const editablePage = openDictionary(page.dictionary, source);
  const updatedSource = formatSourceDictionary(editablePage.source, {
    Annots: appendToEntry(reader, editablePage, 'Annots', widget),
  });
  return {
    pageReference: reference,
    objects: [...objects, serializeObject(reference, updatedSource)],
  };
}

function formatUpdatedForm(
  reader: PdfReader,
  form: EditableDictionary,
  summary: FormSummary,
  field: PDFRef,
): string {
  const changes: Record<string, string | undefined> = {
    Fields: appendToEntry(reader, form, 'Fields', field),
  };
  // After a signature, validators accept no change to the form other than the new field.
  if (summary.signatureCount === 0) {
    changes.SigFlags = String((getNumber(reader, form.parsed, 'SigFlags') ?? 0) | SIGNATURE_FLAGS);
    // With this flag a viewer changes the document on opening it, and may ignore its signatures.
    if (!summary.dependsOnViewerAppearances) changes.NeedAppearances = undefined;
  }
  return formatSourceDictionary(form.source, changes);
}

/** Returns the objects that list `field` in the form's /Fields. Creates the form if there is none. */
export function attachFieldToForm(
  { reader, catalog, catalogReference }: PdfDocument,
  summary: FormSummary,
  field: PDFRef,
  allocateReference: AllocateReference,
): SerializedObject[] {
  const editableCatalog = openDictionary(catalog, readObjectSource(reader, catalogReference));
  const serializeCatalog = (AcroForm: string) =>
    serializeObject(catalogReference, formatSourceDictionary(editableCatalog.source, { AcroForm }));

  const form = getDictionary(reader, catalog, 'AcroForm');
  if (!form) {
    const formReference = allocateReference();
    return [
      serializeCatalog(formReference.toString()),
      serializeObject(formReference, `<< /Fields [${field}] /SigFlags ${SIGNATURE_FLAGS} >>`),
    ];
  }

  const editableForm = openDictionary(form, readEntrySource(reader, editableCatalog, 'AcroForm'));
  const formSource = formatUpdatedForm(reader, editableForm, summary, field);
  const formItem = catalog.get(PDFName.of('AcroForm'));
  return formItem instanceof PDFRef
    ? [serializeObject(reader.followReferences(formItem), formSource)]
    : [serializeCatalog(formSource)];
}
