import type { Line, Page, Word } from 'tesseract.js';
import type { OcrLine } from './ocr';

// Tesseract's confidence runs from 0 to 100.
const MIN_WORD_CONFIDENCE = 50;
const MIN_ANCHOR_CONFIDENCE = 80;

// Icons and textures are misread, often with high confidence, as one or two
// characters, and rarely as more.
const ANCHOR_WORD = /[\p{L}\d]{3}|\d[\d.:]/u;
const ALPHANUMERIC_WORD = /[\p{L}\d&]/u;
// Tesseract often reads the edge of a capital as an opening quote.
const SPURIOUS_QUOTE = /^‘/;

function isAnchorWord({ text, confidence }: Word): boolean {
  return confidence >= MIN_ANCHOR_CONFIDENCE && ANCHOR_WORD.test(text);
}

function isConfidentWord({ text, confidence }: Word): boolean {
  return confidence >= MIN_WORD_CONFIDENCE && ALPHANUMERIC_WORD.test(text);
}

function convertLine(line: Line, imageWidth: number): OcrLine {
  return {
    text: line.words
      .filter(isConfidentWord)
      .map(word => word.text.replace(SPURIOUS_QUOTE, ''))
      .join(' '),
    top: line.bbox.y0 / imageWidth,
    height: line.rowAttributes.rowHeight / imageWidth,
  };
}

/** Keeps the confident words of each line that has at least one anchor word. */
export function selectConfidentLines(
  page: Page,
  imageWidth: number,
): OcrLine[] {
  return (page.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .filter(line => line.words.some(isAnchorWord))
    .map(line => convertLine(line, imageWidth));
}
