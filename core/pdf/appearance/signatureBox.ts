import {
  PDFName,
  PDFNumber,
  type PDFHexString,
  PDFOperator,
  PDFOperatorNames as Operator,
  type PDFRef,
} from 'pdf-lib/cjs/core';

import { encodeLatin1 } from '../bytes';
import type { Matrix, PageGeometry } from '../pageGeometry';
import type { Size } from '../types';
import { roundNumber, type SerializedObject, serializeStream } from '../writer/objects';
import {
  CAP_HEIGHT,
  COMBINING_ACUTE,
  encodeText,
  getAcuteOffset,
  measureText,
  toDrawableText,
} from './font';
import { fitText, LINE_HEIGHT } from './textLayout';

/** The box is drawn at this height and scaled to its rectangle. */
const BOX_HEIGHT = 60;
const BORDER_WIDTH = 0.75;
const BAR_WIDTH = 3;
const TEXT_LEFT = 11;
const TEXT_RIGHT_PADDING = 8;
/** DeviceGray is the one device colour space that PDF/A permits with every output intent. */
const GRAY = { background: 1, border: 0.65, ink: 0.05, label: 0.35 };

const FONT_KEY = 'F1';

export interface SignatureBoxContent {
  heading: string;
  signerName: string;
  /** The date and time, formatted for display. */
  signingTime: string;
}

const TEXT_ROWS = [
  { key: 'heading', bottom: 44, height: 10, maxFontSize: 7.5, gray: GRAY.label },
  { key: 'signerName', bottom: 17, height: 26, maxFontSize: 13, gray: GRAY.ink },
  { key: 'signingTime', bottom: 6, height: 10, maxFontSize: 7.5, gray: GRAY.label },
] as const;

export interface AppearancePlan {
  reference: PDFRef;
  fontReference: PDFRef;
  /** The width of the drawing, whose height is BOX_HEIGHT. */
  width: number;
  matrix: Matrix;
}

/** The matrix undoes the page's rotation and unit, so the box is upright for the reader. */
export function planAppearance(
  references: Pick<AppearancePlan, 'reference' | 'fontReference'>,
  { displayToUser: [a, b, c, d] }: PageGeometry,
  box: Size,
): AppearancePlan {
  const scale = box.height / BOX_HEIGHT;
  const matrix = [a, b, c, d, 0, 0].map((value) => roundNumber(value * scale)) as Matrix;
  return { ...references, width: roundNumber(box.width / scale), matrix };
}

function createOperator(name: Operator, ...operands: (number | PDFName | PDFHexString)[]) {
  const values = operands.map((operand) =>
    typeof operand === 'number' ? PDFNumber.of(roundNumber(operand)) : operand,
  );
  return PDFOperator.of(name, values);
}

function drawFrame(width: number): PDFOperator[] {
  const inset = BORDER_WIDTH / 2;
  const border = [inset, inset, width - BORDER_WIDTH, BOX_HEIGHT - BORDER_WIDTH];
  return [
    createOperator(Operator.NonStrokingColorGray, GRAY.background),
    createOperator(Operator.StrokingColorGray, GRAY.border),
    createOperator(Operator.SetLineWidth, BORDER_WIDTH),
    createOperator(Operator.AppendRectangle, ...border),
    createOperator(Operator.FillNonZeroAndStroke),
    createOperator(Operator.NonStrokingColorGray, GRAY.ink),
    createOperator(Operator.AppendRectangle, 0, 0, BAR_WIDTH, BOX_HEIGHT),
    createOperator(Operator.FillNonZero),
  ];
}

function showTextAt(text: string, x: number, y: number): PDFOperator[] {
  return [
    createOperator(Operator.SetTextMatrix, 1, 0, 0, 1, x, y),
    createOperator(Operator.ShowText, encodeText(text)),
  ];
}

/** A viewer applies no mark positioning of the font, so each combining acute is placed here. */
function drawLine(line: string, fontSize: number, baseline: number): PDFOperator[] {
  let x = TEXT_LEFT;
  return line.split(COMBINING_ACUTE).flatMap((run, index, runs) => {
    const operators = showTextAt(run, x, baseline);
    x += measureText(run) * fontSize;
    if (index === runs.length - 1) return operators;

    const offset = getAcuteOffset(run.slice(-1));
    const acuteY = baseline + offset.y * fontSize;
    return [...operators, ...showTextAt(COMBINING_ACUTE, x + offset.x * fontSize, acuteY)];
  });
}

function drawRow(row: (typeof TEXT_ROWS)[number], text: string, boxWidth: number): PDFOperator[] {
  const area = { width: boxWidth - TEXT_LEFT - TEXT_RIGHT_PADDING, height: row.height };
  const { fontSize, lines } = fitText(toDrawableText(text), area, row.maxFontSize);
  const lineSpacing = fontSize * LINE_HEIGHT;
  const textHeight = (lines.length - 1) * lineSpacing + fontSize * CAP_HEIGHT;
  const firstBaseline = row.bottom + (row.height + textHeight) / 2 - fontSize * CAP_HEIGHT;
  return [
    createOperator(Operator.NonStrokingColorGray, row.gray),
    createOperator(Operator.SetFontAndSize, PDFName.of(FONT_KEY), fontSize),
    ...lines.flatMap((line, index) =>
      drawLine(line, fontSize, firstBaseline - index * lineSpacing),
    ),
  ];
}

/** Returns the widget's normal appearance: an opaque form XObject. */
export function serializeAppearance(
  { reference, fontReference, width, matrix }: AppearancePlan,
  content: SignatureBoxContent,
): SerializedObject {
  const operators = [
    ...drawFrame(width),
    createOperator(Operator.BeginText),
    ...TEXT_ROWS.flatMap((row) => drawRow(row, content[row.key], width)),
    createOperator(Operator.EndText),
  ];
  const entries = {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [0, 0, width, BOX_HEIGHT],
    Matrix: matrix,
    Resources: { Font: { [FONT_KEY]: fontReference } },
  };
  return serializeStream(reference, entries, encodeLatin1(operators.join('\n')));
}
