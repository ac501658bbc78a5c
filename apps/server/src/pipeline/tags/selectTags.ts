import { MAX_TAG_LENGTH } from '@tuckaway/contract';
import { stem } from 'porter2';
import { getPhraseKey, splitWords } from '../../nlp/getPhraseKey';
import { MAX_GENERATED_TAG_COUNT } from './tagger';

const MIN_SCORE = 0.95;
// An item with few tags also takes weaker candidates, such as a name that occurs once.
const FEW_TAGS_COUNT = 3;
const MIN_SCORE_WITH_FEW_TAGS = 0.81;
const SPACE_TAG_BONUS = 0.15;

export interface ScoredTag {
  tag: string;
  score: number;
}

/** Whether two tags share a word, as "running" and "tempo run" do. */
function areOverlapping(left: string, right: string): boolean {
  const leftStems = splitWords(left).map(stem);
  return (
    getPhraseKey(left) === getPhraseKey(right) ||
    splitWords(right).some(word => leftStems.includes(stem(word)))
  );
}

function getMinScore(selectedTagCount: number): number {
  if (selectedTagCount === 0) return 0;
  return selectedTagCount < FEW_TAGS_COUNT
    ? MIN_SCORE_WITH_FEW_TAGS
    : MIN_SCORE;
}

/** Returns the topic tags, then the best candidates, each in the form that the Space already uses. */
export function selectTags({
  topicTags,
  candidates,
  spaceTags,
}: {
  topicTags: string[];
  candidates: ScoredTag[];
  spaceTags: string[];
}): string[] {
  const spaceTagByKey = new Map(
    spaceTags.toReversed().map(tag => [getPhraseKey(tag), tag]),
  );
  const rankedCandidates = candidates
    .filter(({ tag }) => tag.length <= MAX_TAG_LENGTH)
    .map(({ tag, score }) => ({
      tag,
      score:
        score + (spaceTagByKey.has(getPhraseKey(tag)) ? SPACE_TAG_BONUS : 0),
    }))
    .sort((left, right) => right.score - left.score);

  const tags = [...topicTags];
  for (const { tag, score } of rankedCandidates) {
    if (
      tags.length === MAX_GENERATED_TAG_COUNT ||
      score < getMinScore(tags.length)
    )
      break;
    if (!tags.some(selectedTag => areOverlapping(selectedTag, tag)))
      tags.push(tag);
  }
  return tags.map(tag => spaceTagByKey.get(getPhraseKey(tag)) ?? tag);
}
