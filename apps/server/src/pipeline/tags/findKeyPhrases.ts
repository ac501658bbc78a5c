import pluralize from 'pluralize';
import { parseSentences, type ParsedToken } from '../../nlp/parseEnglish';
import { findSynsets, hasLemma } from '../../nlp/wordnet/wordNet';
import { findLemma } from '../../nlp/wordnet/findLemma';
import type { Excerpt } from '../excerpt';
import { isGenericWord } from './genericWords';
import type { ScoredTag } from './selectTags';

const TITLE_MENTION_WEIGHT = 2.5;
// A word with more senses than this, such as "stock", says little alone.
const MAX_SPECIFIC_SENSE_COUNT = 4;
const SPECIFICITY = { name: 1.2, compound: 1.1, noun: 0.9, ambiguousNoun: 0.6 };

interface Noun {
  word: string;
  isName: boolean;
}

interface Mention {
  tag: string;
  specificity: number;
}

function isCapitalized(word: string): boolean {
  return /^\p{Lu}/u.test(word);
}

/** The parser takes every capitalized word for a name, so a headline's capitals must go. */
function removeTitleCase(line: string): string {
  const words = line.match(/\p{L}{4,}/gu) ?? [];
  return words.every(isCapitalized) ? line.toLowerCase() : line;
}

function countSenses(
  word: string,
  partOfSpeech: 'noun' | 'verb' | 'adjective' | 'adverb',
): number {
  return findSynsets(findLemma(word, partOfSpeech) ?? '', partOfSpeech).length;
}

/** Corrects the parser, which mistakes verbs and adjectives in terse text for nouns. */
function isMostlyNoun(word: string): boolean {
  const nounSenseCount = countSenses(word, 'noun');
  return (
    nounSenseCount >= countSenses(word, 'verb') &&
    nounSenseCount >=
      2 * (countSenses(word, 'adjective') + countSenses(word, 'adverb'))
  );
}

function isKnownName(word: string): boolean {
  const [mainSense] = findSynsets(word, 'noun');
  return (
    mainSense?.words.some(
      name => isCapitalized(name) && name.toLowerCase() === word,
    ) ?? false
  );
}

function parseNoun(
  { text, partOfSpeech, isStopWord }: ParsedToken,
  index: number,
): Noun | undefined {
  const word = text.toLowerCase();
  const isNoun = partOfSpeech === 'NOUN' || partOfSpeech === 'PROPN';
  if (
    !isNoun ||
    isStopWord ||
    !/^\p{L}{3,}$/u.test(word) ||
    isGenericWord(word)
  )
    return undefined;

  if (index > 0 && isCapitalized(text)) return { word, isName: true };
  return isMostlyNoun(word) ? { word, isName: isKnownName(word) } : undefined;
}

/** Returns the runs of adjacent nouns. */
function listNounRuns(tokens: ParsedToken[]): Noun[][] {
  const runs: Noun[][] = [[]];
  for (const noun of tokens.map(parseNoun)) {
    if (noun) runs.at(-1)?.push(noun);
    else runs.push([]);
  }
  return runs;
}

/** Keeps a plural that has its own meaning, such as "glasses". */
function getBaseForm(word: string): string {
  const singular = pluralize.singular(word);
  return !hasLemma(word, 'noun') && hasLemma(singular, 'noun')
    ? singular
    : word;
}

function describeNoun({ word, isName }: Noun): Mention {
  const tag = getBaseForm(word);
  const senseCount = countSenses(tag, 'noun');
  if (isName && (senseCount === 0 || isKnownName(word)))
    return { tag: word, specificity: SPECIFICITY.name };
  return {
    tag,
    specificity:
      senseCount > MAX_SPECIFIC_SENSE_COUNT
        ? SPECIFICITY.ambiguousNoun
        : SPECIFICITY.noun,
  };
}

function describeRun(run: Noun[]): Mention[] {
  const [first, second] = run;
  if (!first || !second || run.length > 2) return run.map(describeNoun);
  if (first.isName && second.isName) {
    return [
      { tag: `${first.word} ${second.word}`, specificity: SPECIFICITY.name },
    ];
  }
  if (first.isName || second.isName) return run.map(describeNoun);
  const compound = {
    tag: `${first.word} ${getBaseForm(second.word)}`,
    specificity: SPECIFICITY.compound,
  };
  return [compound, ...run.map(describeNoun)];
}

function listMentions(text: string): Mention[] {
  return text
    .split(/[\n:|•·–—]| - /)
    .flatMap(line =>
      parseSentences(removeTitleCase(line.replace(/^\P{L}+/u, ''))),
    )
    .flatMap(sentence => listNounRuns(sentence.tokens))
    .flatMap(describeRun);
}

/** Scores the excerpt's names, nouns and compounds. A plain noun of the title scores about 1. */
export function findKeyPhrases({ title, text }: Excerpt): ScoredTag[] {
  const phrases = new Map<string, Mention & { weight: number }>();
  function addMention(mention: Mention, weight: number): void {
    phrases.set(mention.tag, {
      ...mention,
      weight: weight + (phrases.get(mention.tag)?.weight ?? 0),
    });
  }
  for (const mention of listMentions(title))
    addMention(mention, TITLE_MENTION_WEIGHT);
  for (const mention of listMentions(text)) addMention(mention, 1);

  return Array.from(phrases.values(), ({ tag, specificity, weight }) => ({
    tag,
    score: specificity * Math.log1p(weight),
  }));
}
