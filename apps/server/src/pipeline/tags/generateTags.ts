import { normalizeTag } from '@tuckaway/contract';
import type { Excerpt } from '../excerpt';
import { analyzeTopics, type TopicAnalysis } from '../topics/analyzeTopics';
import { findTerms, type TermMatch } from '../topics/matchTerms';
import { findCountry } from './findCountry';
import { findKeyPhrases } from './findKeyPhrases';
import { findTopicTags } from './findTopicTags';
import { isGenericWord } from './genericWords';
import { selectTags, type ScoredTag } from './selectTags';
import type { TaggerInput } from './tagger';
import { isConcatenation, isKnownName } from './wordProperties';

const HASHTAG = /(?<=^|\s)#\p{L}[\p{L}\p{M}\p{N}]{2,}/gu;
const NON_PROSE_TOKEN = /(?:https?:\/\/|www\.|[#@](?=\p{L}))\S+/gu;
// The parser reads only Latin script. Shorter words are mostly particles.
const NON_LATIN_WORD =
  /^(?:[\p{sc=Han}\p{sc=Katakana}\p{sc=Hangul}]{2}|(?:(?!\p{sc=Latin})[\p{L}\p{M}]){4})/u;

const KEYWORD_FACTOR = { prominent: 1.1, incidental: 0.8, otherSubject: 0.58 };
const BEST_TOPIC_COUNT = 2;
const PLACE_FACTOR = 1.3;
const CONCATENATION_SCORE = 0.5;

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

/** One mention is enough only in the title, or for a keyword of one of the best topics. */
function scoreKeywords({ subject, topics, matches }: TopicAnalysis) {
  const bestTopics = topics
    .slice(0, BEST_TOPIC_COUNT)
    .map(({ topic }) => topic);

  function getFactor({ topic, isInTitle }: TermMatch): number {
    if (topic.subject !== subject) return KEYWORD_FACTOR.otherSubject;
    return isInTitle || bestTopics.includes(topic)
      ? KEYWORD_FACTOR.prominent
      : KEYWORD_FACTOR.incidental;
  }
  return matches
    .filter(({ list }) => list === 'keywords')
    .map(match => ({
      tag: match.text,
      score: match.weight * getFactor(match),
    }));
}

/** Whether `word` is part of a longer term, as "soda" is of "baking soda". */
function isPartOfTerm(word: string, { matches }: TopicAnalysis): boolean {
  return matches.some(
    ({ text }) => text !== word && text.split(' ').includes(word),
  );
}

/** The lexicon's terms are left to `scoreKeywords`, which spells them with spaces. */
function findHashtags({ title, text }: Excerpt): string[] {
  const hashtags = `${title} ${text}`.match(HASHTAG) ?? [];
  return hashtags.filter(hashtag => findTerms(hashtag).length === 0);
}

function findNonLatinWords(title: string): string[] {
  return Array.from(
    wordSegmenter.segment(title),
    ({ segment }) => segment,
  ).filter(word => NON_LATIN_WORD.test(word));
}

/** Gives the saves of one trip a shared tag: Kyoto and Osaka both add "japan". */
function scoreMainPlace(keyPhrases: ScoredTag[]): ScoredTag[] {
  const rankedPhrases = keyPhrases.toSorted(
    (left, right) => right.score - left.score,
  );
  for (const { tag, score } of rankedPhrases) {
    // In a travel text, "medina" is not the city.
    const isCommonNoun = findTerms(tag).some(({ list }) => list !== 'weakCues');
    const country = isCommonNoun ? undefined : findCountry(tag);
    if (country) {
      return [tag, country].map(name => ({
        tag: name,
        score: score * PLACE_FACTOR,
      }));
    }
  }
  return [];
}

export function generateTags({ spaceTags, ...excerpt }: TaggerInput): string[] {
  const analysis = analyzeTopics(excerpt);
  const keyPhrases = findKeyPhrases({
    title: excerpt.title.replace(NON_PROSE_TOKEN, '\n'),
    text: excerpt.text.replace(NON_PROSE_TOKEN, '\n'),
  }).filter(({ tag }) => isKnownName(tag) || !isPartOfTerm(tag, analysis));
  const literalTags = [
    ...findHashtags(excerpt),
    ...findNonLatinWords(excerpt.title),
  ]
    .map(normalizeTag)
    .filter(tag => !isGenericWord(tag))
    .map(tag => ({
      tag,
      score: isConcatenation(tag) ? CONCATENATION_SCORE : 1,
    }));

  return selectTags({
    topicTags: findTopicTags(analysis),
    candidates: [
      ...scoreKeywords(analysis),
      ...keyPhrases,
      ...(analysis.subject === 'travel' ? scoreMainPlace(keyPhrases) : []),
      ...literalTags,
    ],
    fallbackTag: analysis.subject === 'other' ? undefined : analysis.subject,
    spaceTags,
  });
}
