import { normalizeTag } from '@tuckaway/contract';
import type { Excerpt } from '../excerpt';
import { analyzeTopics, type TopicAnalysis } from '../topics/analyzeTopics';
import { findTerms } from '../topics/matchTerms';
import { findCountry } from './findCountry';
import { findKeyPhrases } from './findKeyPhrases';
import { findTopicTags } from './findTopicTags';
import { isGenericWord } from './genericWords';
import { selectTags, type ScoredTag } from './selectTags';
import type { TaggerInput } from './tagger';

const HASHTAG = /(?<=^|\s)#\p{L}[\p{L}\p{M}\p{N}]{2,}/gu;
const NON_PROSE_TOKEN = /(?:https?:\/\/|www\.|[#@](?=\p{L}))\S+/gu;
// The parser reads only Latin script. Shorter words are mostly particles.
const NON_LATIN_WORD =
  /^(?:[\p{sc=Han}\p{sc=Katakana}\p{sc=Hangul}]{2}|(?:(?!\p{sc=Latin})[\p{L}\p{M}]){4})/u;

const KEYWORD_FACTOR = { sameSubject: 1.1, otherSubject: 0.65 };
const PLACE_FACTOR = 1.3;

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

/** A keyword of another subject may have another meaning here, so one mention is not enough. */
function scoreKeywords({ subject, matches }: TopicAnalysis): ScoredTag[] {
  return matches
    .filter(({ list }) => list === 'keywords')
    .map(({ text, topic, weight }) => ({
      tag: text,
      score:
        weight *
        (topic.subject === subject
          ? KEYWORD_FACTOR.sameSubject
          : KEYWORD_FACTOR.otherSubject),
    }));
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
function scoreCountries(keyPhrases: ScoredTag[]): ScoredTag[] {
  return keyPhrases.flatMap(({ tag, score }) => {
    // In a travel text, "medina" is not the city.
    const isCommonNoun = findTerms(tag).some(({ list }) => list !== 'weakCues');
    const country = isCommonNoun ? undefined : findCountry(tag);
    return country
      ? [tag, country].map(name => ({ tag: name, score: score * PLACE_FACTOR }))
      : [];
  });
}

export function generateTags({ spaceTags, ...excerpt }: TaggerInput): string[] {
  const analysis = analyzeTopics(excerpt);
  const keyPhrases = findKeyPhrases({
    title: excerpt.title.replace(NON_PROSE_TOKEN, '\n'),
    text: excerpt.text.replace(NON_PROSE_TOKEN, '\n'),
  });
  const literalTags = [
    ...findHashtags(excerpt),
    ...findNonLatinWords(excerpt.title),
  ]
    .map(normalizeTag)
    .filter(tag => !isGenericWord(tag))
    .map(tag => ({ tag, score: 1 }));

  return selectTags({
    topicTags: findTopicTags(analysis),
    candidates: [
      ...scoreKeywords(analysis),
      ...keyPhrases,
      ...(analysis.subject === 'travel' ? scoreCountries(keyPhrases) : []),
      ...literalTags,
    ],
    spaceTags,
  });
}
