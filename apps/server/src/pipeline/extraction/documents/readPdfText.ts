import { MAX_TEXT_LENGTH } from '@tuckaway/contract';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { normalizeText } from '../normalizeText';
import { withPdf } from './withPdf';

const MAX_PAGE_COUNT = 2000;

// What authoring tools write when the author gave no title.
const GENERATED_TITLE =
  /^(untitled|microsoft |powerpoint presentation|(document|slide) ?\d*$)|\.[a-z]{3,4}$/i;
const HYPHENATED_LINE_BREAK = /(?<=\p{Ll})-\n(?=\p{Ll})/gu;

interface PdfText {
  title?: string;
  pageTexts: string[];
}

async function readTitle(pdf: PDFDocumentProxy): Promise<string | undefined> {
  const { info } = await pdf.getMetadata();
  const title = 'Title' in info ? info.Title : undefined;
  return typeof title === 'string' && !GENERATED_TITLE.test(title)
    ? title
    : undefined;
}

async function readPageText(pdf: PDFDocumentProxy, pageNumber: number) {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent();
  page.cleanup();
  const text = items
    .filter(item => 'str' in item)
    .map(item => (item.hasEOL ? `${item.str}\n` : item.str))
    .join('');
  return normalizeText(text).replace(HYPHENATED_LINE_BREAK, '');
}

export function readPdfText(filePath: string): Promise<PdfText | undefined> {
  return withPdf(filePath, async pdf => {
    const pageCount = Math.min(pdf.numPages, MAX_PAGE_COUNT);
    const pageTexts: string[] = [];
    let textLength = 0;
    while (pageTexts.length < pageCount && textLength < MAX_TEXT_LENGTH) {
      // One corrupt page does not discard the others.
      const text = await readPageText(pdf, pageTexts.length + 1).catch(
        () => '',
      );
      pageTexts.push(text);
      textLength += text.length;
    }
    return { title: await readTitle(pdf), pageTexts };
  });
}
