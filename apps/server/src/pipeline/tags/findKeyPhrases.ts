import { parseSentences, type ParsedToken } from '../../nlp/parseEnglish';
import { hasLemma } from '../../nlp/wordnet/wordNet';
import type { Excerpt } from '../excerpt';
import { isGenericWord } from './genericWords';
import type { ScoredTag } from './selectTags';
import {
  getBaseForm,
  isCapitalized,
  isKnownName,
  isMostlyNoun,
  isVagueNoun,
} from './wordProperties';

const TITLE_MENTION_WEIGHT = 2.5;
const SPECIFICITY = { name: 1.2, compound: 1.1, noun: 0.9, vagueNoun: 0.64 };

interface Noun {
  word: string;
  isName: boolean;
}

interface Mention {
  tag: string;
  specificity: number;
}

/** The parser takes every capitalized word for a name, so a headline's capitals must go. */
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

function describeNoun({ word, isName }: Noun): Mention {
  const tag = getBaseForm(word);
  if (isName && (!hasLemma(tag, 'noun') || isKnownName(word)))
    return { tag: word, specificity: SPECIFICITY.name };
  return {
    tag,
    specificity: isVagueNoun(tag) ? SPECIFICITY.vagueNoun : SPECIFICITY.noun,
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
    .flatMap(listNounRuns)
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
