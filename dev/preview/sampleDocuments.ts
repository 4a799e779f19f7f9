import { grayscale, PageSizes, PDFDocument, rgb, StandardFonts, type PDFPage } from 'pdf-lib/cjs';

import { TEST_CREDENTIALS } from '../testCredentials';
import {
  FIRST_PAGE_CLAUSES,
  SAMPLES,
  SECOND_PAGE_CLAUSES,
  type SampleContent,
} from './sampleContent';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 64;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const FACT_HEIGHT = 26;
const CLAUSE_HEIGHT = 98;
const HEADING_COLOR = rgb(0.1, 0.18, 0.32);
const TEXT_COLOR = grayscale(0.2);

async function createSampleDocument(sample: SampleContent): Promise<File> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(sample.title);
  const regularFont = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  const body = { x: MARGIN, font: regularFont, size: 11, color: TEXT_COLOR };
  const heading = { x: MARGIN, font: boldFont, size: 13, color: HEADING_COLOR };
  const caption = { ...body, size: 9, color: grayscale(0.45) };
  const band = { x: MARGIN, width: CONTENT_WIDTH };

  function addPage(): PDFPage {
    const page = pdf.addPage(PageSizes.A4);
    page.drawText(sample.counterparty.toUpperCase(), { ...heading, size: 9, y: PAGE_HEIGHT - 60 });
    page.drawRectangle({ ...band, y: PAGE_HEIGHT - 72, height: 1.5, color: HEADING_COLOR });
    const footer = `Sample with no legal effect · Page ${pdf.getPageCount()} of 2`;
    page.drawText(footer, { ...caption, y: 44 });
    return page;
  }

  function drawClauses(page: PDFPage, clauses: string[][], firstNumber: number, top: number) {
    clauses.forEach(([title = '', text = ''], index) => {
      const y = top - index * CLAUSE_HEIGHT;
      page.drawText(`${firstNumber + index}.  ${title}`, { ...heading, y });
      page.drawText(text, { ...body, y: y - 22, maxWidth: CONTENT_WIDTH, lineHeight: 17 });
    });
  }

  const { givenNames, surname } = TEST_CREDENTIALS.holder;
  const firstPage = addPage();
  firstPage.drawText(sample.title, { ...heading, size: 30, y: 706 });
  firstPage.drawText(`between ${sample.counterparty} and ${givenNames} ${surname}`, {
    ...body,
    y: 680,
  });
  firstPage.drawRectangle({ ...band, y: 556, height: 98, color: rgb(0.94, 0.95, 0.98) });
  sample.facts.forEach(([label, value], index) => {
    const y = 627 - index * FACT_HEIGHT;
    firstPage.drawText(label, { ...body, x: MARGIN + 18, y });
    firstPage.drawText(value, { ...heading, size: 11, x: MARGIN + 150, y });
  });
  const firstClauses = [['Subject', sample.subject], ...FIRST_PAGE_CLAUSES];
  drawClauses(firstPage, firstClauses, 1, 510);
  drawClauses(addPage(), SECOND_PAGE_CLAUSES, firstClauses.length + 1, 720);

  const bytes = await pdf.save();
  return new File([bytes.slice()], `${sample.title}.pdf`, { type: 'application/pdf' });
}

/** Generates one two-page document, or three different ones if `multiple` is true. */
export function createSampleDocuments(multiple: boolean): Promise<File[]> {
  return Promise.all(SAMPLES.slice(0, multiple ? undefined : 1).map(createSampleDocument));
}
