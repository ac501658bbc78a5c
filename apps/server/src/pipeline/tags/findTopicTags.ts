import { sumWeights, type TermMatch } from '../topics/matchTerms';
import type { SubjectProbabilities } from '../topics/predictSubject';
import { TOPICS } from '../topics/topics';

const MIN_TOPIC_SCORE = 0.9;
// Leaves room for the item's own key phrases.
const MAX_TOPIC_TAG_COUNT = 2;

/** Returns the tags of the item's main topics, the most specific first. */
export function findTopicTags(
  matches: TermMatch[],
  subjects: SubjectProbabilities,
): string[] {
  const tags = TOPICS.map(topic => ({
    topic,
    score:
      sumWeights(matches.filter(match => match.topic === topic)) *
      Math.sqrt(subjects.get(topic.subject) ?? 0),
  }))
    .filter(({ score }) => score >= MIN_TOPIC_SCORE)
    .sort((left, right) => right.score - left.score)
    .flatMap(({ topic }) => [topic.tag, topic.broaderTag])
    .filter(tag => tag !== undefined);
  return [...new Set(tags)].slice(0, MAX_TOPIC_TAG_COUNT);
}
