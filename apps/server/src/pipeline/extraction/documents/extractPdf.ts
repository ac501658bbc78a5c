import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Extraction, ExtractionServices } from '../extractedContent';
import { createThumbnail } from '../images/createThumbnail';

const MAX_OCR_PAGE_COUNT = 20;
// A scan's text layer holds at most a page number or the scanner app's name.
const MAX_SCANNED_PAGE_TEXT_LENGTH = 40;

async function* extractPdfFile(
  { contentParser, ocr }: ExtractionServices,
  filePath: string,
): Extraction {
  const pdf = await contentParser.readPdfText(filePath);
  if (!pdf) {
    yield { isUnreadable: true };
    return;
  }
  const pageText = pdf.pageTexts.filter(Boolean).join('\n\n');
  yield { title: pdf.title, pageText, isUnreadable: false };

  const renderPage = (pageNumber: number) =>
    contentParser.renderPdfPage({ filePath, pageNumber });
  const firstPage = await renderPage(1);
  if (firstPage) yield { thumbnail: await createThumbnail(firstPage) };

  const scannedPages = pdf.pageTexts
    .map((text, index) => ({ text, pageNumber: index + 1 }))
    .filter(({ text }) => text.length <= MAX_SCANNED_PAGE_TEXT_LENGTH)
    .slice(0, MAX_OCR_PAGE_COUNT);

  // One page at a time, so that a document occupies only one process and
  // other items' tasks run between its pages.
  let ocrText = '';
  for (const { text, pageNumber } of scannedPages) {
    const image = pageNumber === 1 ? firstPage : await renderPage(pageNumber);
    const lines = image ? await ocr.recognizeLines(image) : [];
    const newLines = lines.filter(line => !text.includes(line.text));
    if (newLines.length === 0) continue;

    ocrText += `${newLines.map(line => line.text).join('\n')}\n\n`;
    yield { ocrText };
  }
}

/** The parser's process reads a temporary file, so that `bytes` are not sent to it for every page. */
export async function* extractPdf(
  services: ExtractionServices,
  bytes: Buffer,
): Extraction {
  const directory = await mkdtemp(path.join(tmpdir(), 'tuckaway-pdf-'));
  try {
    const filePath = path.join(directory, 'document.pdf');
    await writeFile(filePath, bytes);
    yield* extractPdfFile(services, filePath);
  } finally {
    await rm(directory, { recursive: true });
  }
}
