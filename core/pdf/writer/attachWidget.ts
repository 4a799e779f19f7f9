import { PDFRef } from 'pdf-lib/cjs/core';

import type { PdfDocument } from '../document';
import type { FormSummary } from '../formFields';
import type { PageNode } from '../pageTree';
import { createDamagedError } from '../reader/limits';
import { getArray, getDictionary, getNumber } from '../reader/lookup';
import type { PdfReader } from '../reader/PdfReader';
import type { LazyDictionary } from '../reader/values';
import { type AllocateReference, type SerializedObject, serializeObject } from './objects';
import { formatExtendedArray, formatSourceDictionary } from './sourceText';

/** SignaturesExist and AppendOnly (ISO 32000-1 §12.7.2). */
const SIGNATURE_FLAGS = 0b11;

/** Returns the parent of `page`, with `reference` in place of the page's direct dictionary. */
function serializeParent(reader: PdfReader, page: PageNode, reference: PDFRef): SerializedObject {
  const { parent, indexInParent } = page;
  if (!parent?.kids || !(parent.item instanceof PDFRef)) {
    throw createDamagedError('Neither the page nor its parent is an indirect object');
  }
  const kids = [...parent.kids.getItemSources()];
  kids[indexInParent] = reference.toString();
  const source = formatSourceDictionary(parent.dictionary.entries, { Kids: `[${kids.join(' ')}]` });
  return serializeObject(reader.followReferences(parent.item), source);
}

/** Returns the objects that list `widget` in the page's /Annots, and the page's reference. */
export function attachWidgetToPage(
  reader: PdfReader,
  page: PageNode,
  widget: PDFRef,
  allocateReference: AllocateReference,
): { pageReference: PDFRef; objects: SerializedObject[] } {
  const source = formatSourceDictionary(page.dictionary.entries, {
    Annots: formatExtendedArray(getArray(reader, page.dictionary, 'Annots'), widget),
  });
  if (page.item instanceof PDFRef) {
    const pageReference = reader.followReferences(page.item);
    return { pageReference, objects: [serializeObject(pageReference, source)] };
  }
  // A widget refers to its page, so a page that is direct in /Kids becomes an indirect object.
  const pageReference = allocateReference();
  const parent = serializeParent(reader, page, pageReference);
  return { pageReference, objects: [parent, serializeObject(pageReference, source)] };
}

function formatUpdatedForm(
  reader: PdfReader,
  form: LazyDictionary,
  summary: FormSummary,
  field: PDFRef,
): string {
  const changes: Record<string, string | undefined> = {
    Fields: formatExtendedArray(getArray(reader, form, 'Fields'), field),
  };
  // After a signature, validators accept no change to the form other than the new field.
  if (summary.signatureCount === 0) {
    changes.SigFlags = String((getNumber(reader, form, 'SigFlags') ?? 0) | SIGNATURE_FLAGS);
    // With this flag a viewer changes the document on opening it, and may ignore its signatures.
    if (!summary.dependsOnViewerAppearances) changes.NeedAppearances = undefined;
  }
  return formatSourceDictionary(form.entries, changes);
}

/** Returns the objects that list `field` in the form's /Fields. Creates the form if there is none. */
export function attachFieldToForm(
  { reader, catalog, catalogReference }: PdfDocument,
  summary: FormSummary,
  field: PDFRef,
  allocateReference: AllocateReference,
): SerializedObject[] {
  const serializeCatalog = (AcroForm: string) =>
    serializeObject(catalogReference, formatSourceDictionary(catalog.entries, { AcroForm }));

  const form = getDictionary(reader, catalog, 'AcroForm');
  if (!form) {
    const formReference = allocateReference();
    return [
      serializeCatalog(formReference.toString()),
      serializeObject(formReference, `<< /Fields [${field}] /SigFlags ${SIGNATURE_FLAGS} >>`),
    ];
  }

  const formSource = formatUpdatedForm(reader, form, summary, field);
  const formItem = catalog.get('AcroForm');
  return formItem instanceof PDFRef
    ? [serializeObject(reader.followReferences(formItem), formSource)]
    : [serializeCatalog(formSource)];
}
