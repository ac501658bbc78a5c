import { isEnglishWord } from '../analysis/englishWords';
import { isStopWord } from '../analysis/stopWords';
import {
  isUnspacedScript,
  tokenizeText,
  type Token,
} from '../analysis/tokenizeText';

/** A word or a quoted phrase of the query. */
export interface Keyword {
  /** Without case and accents. */
  word: string;
  /** Index terms that must be adjacent: several for a phrase or a Chinese word. */
  terms: string[];
  /** UTF-16 offsets into the query; `end` is exclusive. */
  start: number;
  end: number;
  /** Every result must contain a quoted keyword. */
  isQuoted: boolean;
  isEnglish: boolean;
  /** The query ends with this word, so the user may still be typing it. */
  isUnfinished: boolean;
}

/** Bounds the index lookups of a query, and the length of its cursor. */
const MAX_KEYWORD_COUNT = 24;

const QUOTED_PHRASE_PATTERN = /["“„«「][^"“”»」]+["“”»」]/g;
const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

interface TokenGroup {
  tokens: [Token, ...Token[]];
  isQuoted: boolean;
}

/** Groups the tokens of each quoted phrase, and the characters of each unspaced word. */
function groupTokens(text: string): TokenGroup[] {
  const phrases = Array.from(text.matchAll(QUOTED_PHRASE_PATTERN));
  const groupsByOffset = new Map<number, TokenGroup>();
  for (const token of tokenizeText(text)) {
    const phrase = phrases.find(
      match =>
        token.start > match.index &&
        token.start < match.index + match[0].length,
    );
    const unspacedWord = isUnspacedScript(token.word)
      ? wordSegmenter.segment(text).containing(token.start)
      : undefined;
    const offset = (phrase ?? unspacedWord)?.index ?? token.start;
    const group = groupsByOffset.get(offset);
    if (group) group.tokens.push(token);
    else
      groupsByOffset.set(offset, {
        tokens: [token],
        isQuoted: Boolean(phrase),
      });
  }
  return [...groupsByOffset.values()];
}

function createKeyword(
  text: string,
  { tokens, isQuoted }: TokenGroup,
): Keyword {
  const word = tokens.map(token => token.word).join(' ');
  const end = Math.max(...tokens.map(token => token.end));
  return {
    word,
    terms: tokens.map(token => token.term),
    start: tokens[0].start,
    end,
    isQuoted,
    isEnglish: tokens.every(token => isEnglishWord(token.word)),
    isUnfinished: end === text.length,
  };
}

/** Leaves out stop words, unless the query has nothing else. */
export function extractKeywords(text: string): Keyword[] {
  const allKeywords = groupTokens(text).map(group =>
    createKeyword(text, group),
  );
  const contentKeywords = allKeywords.filter(
    keyword => keyword.isQuoted || !isStopWord(keyword.word),
  );
  const keywords = contentKeywords.length > 0 ? contentKeywords : allKeywords;
  return keywords.slice(0, MAX_KEYWORD_COUNT);
}
