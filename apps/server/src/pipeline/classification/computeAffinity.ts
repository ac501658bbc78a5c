import { hasStartingName } from '../../categories/startingCategories';
import { getWordKeys } from '../../nlp/getPhraseKey';
import { isGenericWord } from '../tags/genericWords';
import { findTerms } from '../topics/matchTerms';
import { NEIGHBOR_COUNT, type CandidateCategory } from './classifier';

const SHARED_TAG_WEIGHT = 0.3;
const NAME_IN_LABEL_WEIGHT = 0.45;
const NAME_IN_TEXT_WEIGHT = 0.2;
const NAME_SIMILARITY_WEIGHT = 0.8;
// When both the name and the members fit, the weaker evidence adds this share.
const WEAKER_EVIDENCE_WEIGHT = 0.25;

const NAME_SEPARATOR = /[&,/+]| and /i;

export interface ItemFeatures {
  tags: string[];
  /** The word keys of the title and the tags. */
  labelKeys: Set<string>;
  textKeys: Set<string>;
}

/** Missing neighbors count as 0, so a single move attracts nothing. */
function scoreMembers(
  { neighbors }: CandidateCategory,
  item: ItemFeatures,
): number {
  const scores = neighbors.map(
    ({ similarity, tags }) =>
      similarity +
      (tags.some(tag => item.tags.includes(tag)) ? SHARED_TAG_WEIGHT : 0),
  );
  return scores.reduce((sum, score) => sum + score, 0) / NEIGHBOR_COUNT;
}

function scoreWord(
  wordKey: string,
  { tags, labelKeys, textKeys }: ItemFeatures,
): number {
  if (labelKeys.has(wordKey)) return NAME_IN_LABEL_WEIGHT;
  // "Garden" and "Trip" are other words for the tags "gardening" and "travel".
  const isTopicCue = findTerms(wordKey).some(
    ({ list, topic }) => list === 'strongCues' && tags.includes(topic.name),
  );
  if (isTopicCue) return NAME_IN_LABEL_WEIGHT;
  return textKeys.has(wordKey) ? NAME_IN_TEXT_WEIGHT : 0;
}

/** "Japan trip" needs both of its words; "Cats & dogs" needs either. */
function scoreNameWords(name: string, item: ItemFeatures): number {
  const partScores = name.split(NAME_SEPARATOR).map(part => {
    const wordKeys = getWordKeys(part).filter(key => !isGenericWord(key));
    return wordKeys.length === 0
      ? 0
      : Math.min(...wordKeys.map(key => scoreWord(key, item)));
  });
  return Math.max(...partScores);
}

/** Rates how well an item fits a category's name and members, on the scale of a cosine similarity. */
export function computeAffinity(
  category: CandidateCategory,
  item: ItemFeatures,
  nameSimilarity: number,
): number {
  const memberScore = scoreMembers(category, item);
  // The examples already say what a starting category's name means.
  if (hasStartingName(category)) return memberScore;
  const nameScore =
    NAME_SIMILARITY_WEIGHT * nameSimilarity +
    scoreNameWords(category.name, item);
  return (
    Math.max(memberScore, nameScore) +
    WEAKER_EVIDENCE_WEIGHT * Math.min(memberScore, nameScore)
  );
}
