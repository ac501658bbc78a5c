import { MAX_TAG_LENGTH } from '@tuckaway/contract';
import { stem } from 'porter2';
import { getPhraseKey, splitWords } from '../../nlp/getPhraseKey';
import { MAX_GENERATED_TAG_COUNT } from './tagger';

const MIN_SCORE = 1;
// An item with one tag or none also takes a weaker candidate, such as a compound in its title.
const FEW_TAGS_COUNT = 2;
const MIN_SCORE_WITH_FEW_TAGS = 0.9;
// Small, so that a word that was once a tag does not spread to every item that mentions it.
const SPACE_TAG_BONUS = 0.06;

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
  return selectedTagCount < FEW_TAGS_COUNT
    ? MIN_SCORE_WITH_FEW_TAGS
    : MIN_SCORE;
}

/** Returns the topic tags, then the best candidates, each in the form that the Space already uses. */
export function selectTags({
  topicTags,
  candidates,
  fallbackTag,
  spaceTags,
}: {
  topicTags: string[];
  candidates: ScoredTag[];
  /** Used when nothing else qualifies. It defaults to the best candidate. */
  fallbackTag?: string;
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
  const onlyTag = fallbackTag ?? rankedCandidates[0]?.tag;
  if (tags.length === 0 && onlyTag) tags.push(onlyTag);
  return tags.map(tag => spaceTagByKey.get(getPhraseKey(tag)) ?? tag);
}
