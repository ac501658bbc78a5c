import { stem } from 'porter2';

export interface UnstemmedToken {
  /** The token's text without case and accents. */
  word: string;
  /** UTF-16 offsets into the text; `end` is exclusive. */
  start: number;
  end: number;
}

export interface Token extends UnstemmedToken {
  /** What the index stores: `word`, stemmed. It starts with the same character. */
  term: string;
}

/** Scripts without spaces between words; each of their characters is a token. */
const UNSPACED_SCRIPT = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ーｰ\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]`;
const UNSPACED_SCRIPT_PATTERN = new RegExp(UNSPACED_SCRIPT, 'u');
const MAX_WORD_LENGTH = 64;
const TOKEN_PATTERN = new RegExp(
  String.raw`(?=[\p{L}\p{N}])(?:${UNSPACED_SCRIPT}[\p{M}ﾞﾟ]{0,4}|(?:(?!${UNSPACED_SCRIPT})[\p{L}\p{N}\p{M}]){1,${MAX_WORD_LENGTH}})`,
  'gu',
);

/** Accents and optional vowel points. Japanese voicing marks make a different letter. */
const ACCENT_PATTERN =
  /(?!\u3099|\u309A)(?=\p{M})[\p{sc=Inherited}\p{sc=Hebrew}\p{sc=Arabic}]/gu;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ł: 'l',
  œ: 'oe',
  ø: 'o',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};

function foldWord(word: string): string {
  if (/^[\p{ASCII}\p{Unified_Ideograph}]*$/u.test(word))
    return word.toLowerCase();
  return word
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(/[^\p{L}\p{N}\p{M}]/gu, '')
    .replace(/\P{ASCII}/gu, letter => BASE_LETTERS[letter] ?? letter)
    .normalize('NFC')
    .slice(0, MAX_WORD_LENGTH)
    .toWellFormed();
}

export function isUnspacedScript(word: string): boolean {
  return UNSPACED_SCRIPT_PATTERN.test(word);
}

export function splitIntoTokens(text: string): UnstemmedToken[] {
  const tokens: UnstemmedToken[] = [];
  for (const { 0: tokenText, index: start } of text.matchAll(TOKEN_PATTERN)) {
    const word = foldWord(tokenText);
    if (word !== '')
      tokens.push({ word, start, end: start + tokenText.length });
  }
  return tokens;
}

export function stemToken({ word, start, end }: UnstemmedToken): Token {
  return { word, term: stem(word), start, end };
}

/** The one analyzer for items, queries and snippets. A term holds no punctuation. */
export function tokenizeText(text: string): Token[] {
  return splitIntoTokens(text).map(stemToken);
}
