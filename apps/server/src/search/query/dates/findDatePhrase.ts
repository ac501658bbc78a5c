import { PHRASE_END, WORD_END, WORD_START, type Span } from '../phrases';
import { CALENDAR_RULES } from './calendarRules';
import type { MatchGroups, PeriodRule } from './period';
import { RELATIVE_RULES } from './relativeRules';

export interface PeriodMatch {
  rule: PeriodRule;
  groups: MatchGroups;
  end: number;
}

/** `[preposition] period [connector period]`, such as "from March to May". */
export interface DatePhrase extends Span {
  preposition?: string;
  first: PeriodMatch;
  connector?: string;
  last?: PeriodMatch;
}

const WORD = new RegExp(String.raw`${WORD_START}\w`, 'g');
const PREPOSITION =
  /^(?<word>after|before|between|during|from|in|on|saved|since|till|until|(?:over|within)(?= the)) /;
const CONNECTOR =
  /^(?: ?[-–] ?| (?:and |but )?(?<word>before|through|till|to|until|and) )/;
const TEMPORAL_PREPOSITION = /^(?:before|since|till|until)$/;
const AT_PHRASE_END = new RegExp(`^${PHRASE_END}`);
const AT_WORD_END = new RegExp(`^${WORD_END}`);

const COMPILED_RULES = [...CALENDAR_RULES, ...RELATIVE_RULES].map(rule => ({
  rule,
  expression: new RegExp(`^(?:${rule.pattern})(?:'s)?(?:${WORD_END}|(?=[-–]))`),
}));

function matchPeriod(
  matchText: string,
  start: number,
): PeriodMatch | undefined {
  const remainder = matchText.slice(start);
  for (const { rule, expression } of COMPILED_RULES) {
    const match = expression.exec(remainder);
    if (match) {
      return { rule, groups: match.groups ?? {}, end: start + match[0].length };
    }
  }
  return undefined;
}

function matchDatePhrase(
  matchText: string,
  start: number,
): DatePhrase | undefined {
  const prepositionMatch = PREPOSITION.exec(matchText.slice(start));
  const preposition = prepositionMatch?.groups?.word;
  const first = matchPeriod(
    matchText,
    start + (prepositionMatch?.[0].length ?? 0),
  );
  if (!first) return undefined;

  const phrase = { start, end: first.end, preposition, first };
  const connectorMatch = CONNECTOR.exec(matchText.slice(first.end));
  if (!connectorMatch) return phrase;
  const last = matchPeriod(matchText, first.end + connectorMatch[0].length);
  if (!last) return phrase;
  return {
    ...phrase,
    end: last.end,
    connector: connectorMatch.groups?.word,
    last,
  };
}

/** Tells a date from the same words used as text. */
function hasDateContext(matchText: string, phrase: DatePhrase): boolean {
  const textBefore = matchText.slice(0, phrase.start).trim();
  const textAfter = matchText.slice(phrase.end);
  if (!AT_WORD_END.test(textAfter)) return false;

  const { requiredContext } = (phrase.last ?? phrase.first).rule;
  if (!requiredContext) return true;
  if (!phrase.preposition) {
    const isWholeQuery = textBefore === '' && textAfter.trim() === '';
    return requiredContext === 'prepositionOrWholeQuery' && isWholeQuery;
  }

  // "upsets in march madness", "essay in 2000 words"
  const canStartLongerName =
    phrase.last === undefined &&
    textBefore !== '' &&
    !TEMPORAL_PREPOSITION.test(phrase.preposition);
  return !canStartLongerName || AT_PHRASE_END.test(textAfter);
}

/** Returns the first date phrase of `matchText`. */
export function findDatePhrase(matchText: string): DatePhrase | undefined {
  for (const word of matchText.matchAll(WORD)) {
    const phrase = matchDatePhrase(matchText, word.index);
    if (phrase && hasDateContext(matchText, phrase)) return phrase;
  }
  return undefined;
}
