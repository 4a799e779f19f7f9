import type { PDFObject } from 'pdf-lib/cjs/core';

import { toAppError } from '@/core/errors';

import { readDocument, readSignableForm } from './document';
import { isSignedWidget } from './formFields';
import { convertToDisplayRectangle, readBox, readPageGeometry, type UserBox } from './pageGeometry';
import { resolvePageNumber } from './placement';
import { getItems, getNumber, resolveDictionary, type Resolver } from './reader/lookup';
import type { ByteSource, PageLayout, PdfSummary } from './types';

/** The Hidden and NoView annotation flags (ISO 32000-1 §12.5.3). */
const INVISIBLE_FLAGS = 0b10_0010;

/** Throws an AppError with one of PDF_ERROR_CODES, or `readFailed`. */
export function inspectPdf(source: ByteSource): PdfSummary {
  return readDocument(source, (pdf) => {
    const { signatureCount } = readSignableForm(pdf);
    const { reader, pageTree } = pdf;
    // A fault on a page that corner mode offers is reported when the file is picked.
    for (const pageNumber of [1, pageTree.pageCount]) {
      readPageGeometry(reader, pageTree.getPage(pageNumber));
    }
    return { pageCount: pageTree.pageCount, signatureCount };
  });
}

/** Signing does not read other annotations, so a malformed one must not prevent the preview. */
function readSignatureBox(resolver: Resolver, item: PDFObject): UserBox | undefined {
  try {
    const annotation = resolveDictionary(resolver, item);
    if (!annotation || !isSignedWidget(resolver, annotation)) return undefined;
    const isVisible = ((getNumber(resolver, annotation, 'F') ?? 0) & INVISIBLE_FLAGS) === 0;
    return isVisible ? readBox(resolver, annotation, 'Rect') : undefined;
  } catch (error) {
    if (toAppError(error, 'damaged').code === 'damaged') return undefined;
    throw error;
  }
}

/** `pageNumber` counts from 1; one past the end selects the last page. */
export function readPageLayout(source: ByteSource, pageNumber: number): PageLayout {
  return readDocument(source, ({ reader, pageTree }) => {
    const page = pageTree.getPage(resolvePageNumber(pageNumber, pageTree.pageCount));
    const geometry = readPageGeometry(reader, page);
    const signatureBoxes = getItems(reader, page.dictionary, 'Annots').flatMap((annotation) => {
      const box = readSignatureBox(reader, annotation);
      return box ? [convertToDisplayRectangle(geometry, box)] : [];
    });
    return { width: geometry.width, height: geometry.height, signatureBoxes };
  });
}
