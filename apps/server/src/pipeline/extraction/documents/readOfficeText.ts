import { MAX_TEXT_LENGTH } from '@tuckaway/contract';
import { normalizeText } from '../normalizeText';
import { openOfficeArchive, type OfficeArchive } from './officeArchive';

type AppendText = (text: string) => void;

// In reading order. Word's elements have the prefix `w`, and PowerPoint's `a`.
const PARAGRAPH_PARTS = [
  /^word\/document\d*\.xml$/,
  /^word\/(footnotes|endnotes|header\d*|footer\d*)\.xml$/,
  /^ppt\/slides\/slide\d+\.xml$/,
  /^ppt\/notesSlides\/notesSlide\d+\.xml$/,
];
const TEXT_ELEMENTS = ['w:t', 'a:t'];
const SEPARATORS = new Map([
  ['w:p', '\n\n'],
  ['w:br', '\n'],
  ['w:tab', ' '],
  ['w:noBreakHyphen', '-'],
  ['a:p', '\n\n'],
  ['a:br', '\n'],
]);

async function readParagraphs(archive: OfficeArchive, appendText: AppendText) {
  let isInText = false;
  for (const partName of PARAGRAPH_PARTS) {
    await archive.parseParts(partName, {
      onopentagname(name) {
        isInText = TEXT_ELEMENTS.includes(name);
      },
      ontext(text) {
        if (isInText) appendText(text);
      },
      onclosetag(name) {
        isInText = false;
        appendText(SEPARATORS.get(name) ?? '');
      },
    });
  }
}

/** A text cell holds an index into this list. */
async function readSharedStrings(archive: OfficeArchive): Promise<string[]> {
  const sharedStrings: string[] = [];
  let currentString = '';
  await archive.parseParts(/^xl\/sharedStrings\.xml$/, {
    ontext(text) {
      currentString += text;
    },
    onclosetag(name) {
      if (name !== 'si') return;
      sharedStrings.push(currentString.trim());
      currentString = '';
    },
  });
  return sharedStrings;
}

/** Appends one line a row, with values and without formulas. */
async function readSheets(archive: OfficeArchive, appendText: AppendText) {
  const sharedStrings = await readSharedStrings(archive);
  let cell = { isShared: false, value: '' };
  let isInValue = false;
  await archive.parseParts(/^xl\/worksheets\/[^/]+\.xml$/, {
    onopentag(name, attributes) {
      if (name === 'c') cell = { isShared: attributes.t === 's', value: '' };
      isInValue = name === 'v' || name === 't';
    },
    ontext(text) {
      if (isInValue) cell.value += text;
    },
    onclosetag(name) {
      isInValue = false;
      if (name === 'row') appendText('\n');
      if (name !== 'c' || !cell.value) return;
      const { isShared, value } = cell;
      appendText(isShared ? (sharedStrings[Number(value)] ?? '') : value);
      appendText(' ');
    },
  });
}

/** Reads a Word, PowerPoint or Excel file. Returns nothing if it is protected or corrupt. */
export async function readOfficeText(
  bytes: Buffer,
): Promise<string | undefined> {
  let documentText = '';
  function appendText(text: string): void {
    documentText += text.slice(0, MAX_TEXT_LENGTH - documentText.length);
  }

  try {
    const archive = await openOfficeArchive(bytes);
    await readParagraphs(archive, appendText);
    await readSheets(archive, appendText);
    return normalizeText(documentText);
  } catch {
    return undefined;
  }
}
