import {
  collapseWhitespace,
  convertMarkdownToText,
  sanitizeText,
} from '@tuckaway/contract';

// A longer text is read in evenly spaced windows, which bounds the cost.
const WINDOW_COUNT = 20;
const WINDOW_LENGTH = 5000;
// A shorter line is a heading or a list entry, not wrapped prose.
const MIN_WRAPPED_LINE_LENGTH = 55;

const CODE_FENCE = /^ {0,8}(?:```|~~~).*$/m;
const HEADING_OR_TABLE_ROW = /^(?:#{1,6} |\|).*$/gm;
const LIST_MARKER = /^ {0,8}(?:[-*+•]|\d{1,3}\.) /gm;
const HTML_TAG = /<\/?[a-z][^<>]*>/gi;
const BACK_MATTER_HEADING =
  /^[#\d. ]{0,8}(?:references|bibliography|footnotes|acknowledge?ments?|see also|further reading|licen[sc]e|contributing|about the author|comments)$/im;

const ABBREVIATION = String.raw`\b(?:\p{Lu}|Mrs?|Ms|Dr|Prof|St|Mt|Jr|Sen|Rep|Gov|Gen|Inc|Corp|Fig|vs|e\.g|i\.e)\.`;
// A boundary needs a space and a capital, so "package.json" and "3.5" stay whole.
const SENTENCE_BOUNDARY = new RegExp(
  String.raw`(?<=[.!?।]["”’)]?)(?<!${ABBREVIATION}) (?=["“‘(]?[\p{Lu}\p{Lo}])|(?<=[。！？])`,
  'u',
);
const CITATION_MARKER = /\[\d{1,3}\]/g;

export interface ArticleSentence {
  text: string;
  isParagraphStart: boolean;
}

function removeCodeBlocks(text: string): string {
  return text
    .split(CODE_FENCE)
    .filter((_, index) => index % 2 === 0)
    .join('\n\n');
}

function removeBackMatter(text: string): string {
  const middleIndex = Math.floor(text.length / 2);
  const offset = text.slice(middleIndex).search(BACK_MATTER_HEADING);
  return offset < 0 ? text : text.slice(0, middleIndex + offset);
}

function sampleText(text: string): string {
  if (text.length <= WINDOW_COUNT * WINDOW_LENGTH) return text;
  const windows = Array.from({ length: WINDOW_COUNT }, (_, index) => {
    const start = Math.floor((index * text.length) / WINDOW_COUNT);
    const window = text.slice(start, start + WINDOW_LENGTH);
    // A later window starts inside a sentence.
    return index === 0 ? window : window.slice(window.search(/\.\s|。/) + 1);
  });
  return sanitizeText(windows.join('\n\n'));
}

/** Joins wrapped lines, as a PDF has them, and splits at every other line break. */
function splitParagraphs(text: string): string[] {
  const paragraphs: string[][] = [];
  let previousLine = '';
  for (const line of text.split('\n').map(collapseWhitespace)) {
    const isContinuation =
      previousLine.length >= MIN_WRAPPED_LINE_LENGTH ||
      (previousLine !== '' && /^\p{Ll}/u.test(line));
    if (isContinuation) paragraphs.at(-1)?.push(line);
    else paragraphs.push([line]);
    previousLine = line;
  }
  return paragraphs.map(lines =>
    collapseWhitespace(
      convertMarkdownToText(lines.join(' ')).replace(HTML_TAG, ''),
    ),
  );
}

/** Returns the sentences of the article's prose, without code, headings and references. */
export function splitArticle(text: string): ArticleSentence[] {
  const prose = sampleText(removeBackMatter(removeCodeBlocks(text)))
    .replace(HEADING_OR_TABLE_ROW, '')
    .replace(CITATION_MARKER, '')
    .replace(LIST_MARKER, '\n');

  return splitParagraphs(prose).flatMap(paragraph =>
    paragraph
      .split(SENTENCE_BOUNDARY)
      .filter(Boolean)
      .map((sentence, index) => ({
        text: sentence,
        isParagraphStart: index === 0,
      })),
  );
}
