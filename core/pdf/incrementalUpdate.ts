import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { CharCodes, PDFHexString, type PDFRef, PDFString } from 'pdf-lib/cjs/core';

import { AppError } from '@/core/errors';

import { serializeFont } from './appearance/font';
import {
  type AppearancePlan,
  planAppearance,
  serializeAppearance,
  type SignatureBoxContent,
} from './appearance/signatureBox';
import { encodeLatin1, joinBytes } from './bytes';
import { readDocument, readSignableForm } from './document';
import { convertToUserBox, readPageGeometry, type UserBox } from './pageGeometry';
import { resolvePageNumber, resolveSignatureBox } from './placement';
import { readText } from './reader/fileAccess';
import type { ObjectPosition } from './reader/xrefSection';
import type { ByteSource, Placement } from './types';
import { attachFieldToForm, attachWidgetToPage } from './writer/attachWidget';
import {
  createReferenceAllocator,
  formatDictionary,
  formatObjectHeader,
  roundNumber,
  type SerializedObject,
  serializeObject,
} from './writer/objects';
import { planXref, serializeXref, type XrefPlan } from './writer/xrefWriter';

/** The Print and Locked annotation flags (ISO 32000-1 §12.5.3). */
const WIDGET_FLAGS = 0b1000_0100;
/** Room for "[0 A B C]" with numbers of ten digits. */
const BYTE_RANGE_WIDTH = 36;
const REVISION_ID_SIZE = 16;

/** All that the update needs from the file. It holds no reference to the source. */
export interface SignaturePlan {
  sourceSize: number;
  isNewlineNeeded: boolean;
  /** The objects that do not depend on the signer or the time. */
  objects: SerializedObject[];
  widget: { reference: PDFRef; pageReference: PDFRef; fieldName: string; box: UserBox };
  signatureReference: PDFRef;
  appearance: AppearancePlan;
  xref: XrefPlan;
}

export interface UpdateOptions {
  boxContent: SignatureBoxContent;
  /** Written to /M. */
  signingDate: Date;
  /** The largest CMS signature, in bytes, that the update can hold. */
  reservedSize: number;
}

/** The bytes to append. The signature covers the source, then `head`, then `tail`. */
export interface SignatureUpdate {
  head: Uint8Array;
  reservedSize: number;
  tail: Uint8Array;
}

function chooseFieldName(usedNames: Set<string>): string {
  let suffix = 1;
  while (usedNames.has(`Signature${suffix}`)) suffix++;
  return `Signature${suffix}`;
}

/** Does all the reading that a signature needs. Throws the errors of `inspectPdf`. */
export function planSignature(source: ByteSource, placement: Placement): SignaturePlan {
  return readDocument(source, (pdf) => {
    const { reader, pageTree } = pdf;
    const form = readSignableForm(pdf);
    const page = pageTree.getPage(resolvePageNumber(placement.page, pageTree.pageCount));
    const geometry = readPageGeometry(reader, page);
    const box = resolveSignatureBox(placement, geometry);

    const allocateReference = createReferenceAllocator(reader.xref.nextObjectNumber);
    const widgetReference = allocateReference();
    const fontReference = allocateReference();
    const attachedPage = attachWidgetToPage(reader, page, widgetReference, allocateReference);
    return {
      sourceSize: source.size,
      isNewlineNeeded: !/[\r\n]/.test(readText(pdf.data, source.size - 1, 1)),
      objects: [
        ...attachedPage.objects,
        ...attachFieldToForm(pdf, form, widgetReference, allocateReference),
        ...serializeFont(fontReference, allocateReference),
      ],
      widget: {
        reference: widgetReference,
        pageReference: attachedPage.pageReference,
        fieldName: chooseFieldName(form.fieldNames),
        box: convertToUserBox(geometry, box),
      },
      signatureReference: allocateReference(),
      appearance: planAppearance({ reference: allocateReference(), fontReference }, geometry, box),
      xref: planXref(reader, allocateReference),
    };
  });
}

/** The field and its widget annotation, merged into one dictionary. */
function serializeWidget(plan: SignaturePlan, content: SignatureBoxContent): SerializedObject {
  const { reference, pageReference, fieldName, box } = plan.widget;
  const dictionary = formatDictionary({
    Type: 'Annot',
    Subtype: 'Widget',
    FT: 'Sig',
    T: PDFString.of(fieldName),
    // Screen readers announce this text.
    TU: PDFHexString.fromText(`${content.heading} ${content.signerName}`),
    V: plan.signatureReference,
    F: WIDGET_FLAGS,
    P: pageReference,
    Rect: box.map(roundNumber),
    AP: { N: plan.appearance.reference },
  });
  return serializeObject(reference, dictionary);
}

/** The signature dictionary up to the value of /Contents. Its length is the same for any range. */
function formatSignatureStart(reference: PDFRef, signingDate: Date, byteRange: number[]): string {
  return [
    `${formatObjectHeader(reference)}<<`,
    '/Type /Sig',
    '/Filter /Adobe.PPKLite',
    '/SubFilter /ETSI.CAdES.detached',
    `/M ${PDFString.fromDate(signingDate)}`,
    `/ByteRange ${`[${byteRange.join(' ')}]`.padEnd(BYTE_RANGE_WIDTH)}`,
    '/Contents ',
  ].join('\n');
}

/** The second /ID string, from the inputs that ISO 32000-1 §14.4 suggests. */
function createRevisionId(plan: SignaturePlan, { signingDate, boxContent }: UpdateOptions): string {
  const seed = [signingDate.getTime(), plan.sourceSize, boxContent.signerName].join(' ');
  return `<${bytesToHex(sha256(utf8ToBytes(seed)).subarray(0, REVISION_ID_SIZE))}>`;
}

/** Takes the same time for any file size and page count. */
export function buildSignatureUpdate(plan: SignaturePlan, options: UpdateOptions): SignatureUpdate {
  const { boxContent, signingDate, reservedSize } = options;
  const objects = [
    ...plan.objects,
    serializeAppearance(plan.appearance, boxContent),
    serializeWidget(plan, boxContent),
  ];

  const headParts: Uint8Array[] = plan.isNewlineNeeded ? [Uint8Array.of(CharCodes.Newline)] : [];
  const positions: ObjectPosition[] = [];
  let offset = plan.sourceSize + headParts.length;
  for (const { reference, parts } of objects) {
    positions.push({ reference, offset });
    headParts.push(...parts);
    for (const part of parts) offset += part.length;
  }
  positions.push({ reference: plan.signatureReference, offset });

  const formatStart = (byteRange: number[]) =>
    formatSignatureStart(plan.signatureReference, signingDate, byteRange);
  const contentsOffset = offset + formatStart([]).length;
  const tailOffset = contentsOffset + '<>'.length + 2 * reservedSize;
  const signatureEnd = encodeLatin1('\n>>\nendobj\n');
  const xrefOffset = tailOffset + signatureEnd.length;
  const tail = joinBytes([
    signatureEnd,
    ...serializeXref(plan.xref, positions, xrefOffset, createRevisionId(plan, options)),
  ]);

  const signatureStart = formatStart([0, contentsOffset, tailOffset, tail.length]);
  return { head: joinBytes([...headParts, encodeLatin1(signatureStart)]), reservedSize, tail };
}

/** Returns the bytes to append to the source, with the DER `signature` in /Contents. */
export function embedSignature(update: SignatureUpdate, signature: Uint8Array): Uint8Array {
  const { head, reservedSize, tail } = update;
  if (signature.length > reservedSize) {
    throw new AppError(
      'unexpected',
      `The signature needs ${signature.length} bytes, but ${reservedSize} are reserved`,
    );
  }
  const contents = new Uint8Array('<>'.length + 2 * reservedSize).fill(CharCodes.Zero);
  contents.set(encodeLatin1(`<${bytesToHex(signature)}`));
  contents[contents.length - 1] = CharCodes.GreaterThan;
  return joinBytes([head, contents, tail]);
}
