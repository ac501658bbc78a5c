import { parseSentences, type ParsedToken } from '../../nlp/parseEnglish';
import { hasLemma } from '../../nlp/wordnet/wordNet';
import type { Excerpt } from '../excerpt';
import { findTerms } from '../topics/matchTerms';
import { isGenericWord } from './genericWords';
import type { ScoredTag } from './selectTags';
import {
  getBaseForm,
  isCapitalized,
  isKnownName,
  isMeasure,
  isMostlyNoun,
  isVagueNoun,
} from './wordProperties';

const TITLE_MENTION_WEIGHT = 2.5;
const SPECIFICITY = {
  name: 1.2,
  knownCompound: 1.1,
  noun: 0.85,
  /** Two adjacent nouns that no dictionary lists together. */
  compound: 0.75,
  vagueNoun: 0.5,
};
// Its parts are not nouns of the text: "long-term savers" is not about a term.
const HYPHENATED_WORD = /(?<![\p{L}\d])[\p{L}\d]+(?:-\p{L}+)+/gu;

interface Noun {
  word: string;
  isName: boolean;
}

interface Mention {
  tag: string;
  specificity: number;
}

/** The parser tags every capitalized word as a name, so a headline is lower-cased. */
function removeTitleCase(line: string): string {
  const words = line.match(/\p{L}{4,}/gu) ?? [];
  return words.every(isCapitalized) ? line.toLowerCase() : line;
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
    isGenericWord(word) ||
    isMeasure(getBaseForm(word))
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

function describeNoun({ word, isName }: Noun): Mention {
  const tag = getBaseForm(word);
  if (isName && (!hasLemma(tag, 'noun') || isKnownName(word)))
    return { tag: word, specificity: SPECIFICITY.name };
  const isVague =
    isVagueNoun(tag) || findTerms(tag).some(({ list }) => list === 'weakCues');
  return { tag, specificity: SPECIFICITY[isVague ? 'vagueNoun' : 'noun'] };
}

/** Inside a longer phrase, a common noun is rarely the topic: "moss" in "moss green". */
function describePart(noun: Noun): Mention {
  const mention = describeNoun(noun);
  return hasLemma(mention.tag, 'noun') && !isKnownName(noun.word)
    ? { ...mention, specificity: SPECIFICITY.vagueNoun }
    : mention;
}

function describePair(first: Noun, second: Noun): Mention[] {
  if (first.isName && second.isName) {
    return [
      { tag: `${first.word} ${second.word}`, specificity: SPECIFICITY.name },
    ];
  }
  const parts = [first, second].map(describePart);
  if (first.isName || second.isName) return parts;

  const tag = `${first.word} ${getBaseForm(second.word)}`;
  const kind = hasLemma(tag, 'noun') ? 'knownCompound' : 'compound';
  return [{ tag, specificity: SPECIFICITY[kind] }, ...parts];
}

function describeRun(run: Noun[]): Mention[] {
  const [first, second] = run;
  if (!first || !second) return run.map(describeNoun);
  return run.length === 2 ? describePair(first, second) : run.map(describePart);
}

function listMentions(text: string): Mention[] {
  return text
    .replace(HYPHENATED_WORD, ',')
    .split(/[\n:|•·–—]| - /)
    .flatMap(line =>
      parseSentences(removeTitleCase(line.replace(/^\P{L}+/u, ''))),
    )
    .flatMap(listNounRuns)
    .flatMap(describeRun);
}

/** Scores the excerpt's names, nouns and compounds. A plain noun of the title scores about 1. */
export function findKeyPhrases({ title, text }: Excerpt): ScoredTag[] {
  const phrases = new Map<string, Mention & { weight: number }>();
  function addMention({ tag, specificity }: Mention, weight: number): void {
    const phrase = phrases.get(tag);
    phrases.set(tag, {
      tag,
      specificity: Math.max(specificity, phrase?.specificity ?? 0),
      weight: weight + (phrase?.weight ?? 0),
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
