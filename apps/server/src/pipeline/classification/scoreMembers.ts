import { analyzeTopics, type TopicAnalysis } from '../topics/analyzeTopics';
import type { Topic } from '../topics/topics';
import { NEIGHBOR_COUNT, type Neighbor } from './classifier';

const SHARED_TOPIC_WEIGHT = 0.3;
const SHARED_SUBJECT_WEIGHT = 0.15;
// A topic that scores this much below another is e times less probable.
const TOPIC_TEMPERATURE = 0.04;

interface ComparedItem {
  tags: string[];
  analysis: TopicAnalysis;
  /** The starting category of the item's subject was deleted, so another may have taken its role. */
  isSubjectUnassigned: boolean;
}

function computeTopicProbabilities({
  topics,
}: TopicAnalysis): Map<Topic, number> {
  const getOdds = (score: number) => Math.exp(score / TOPIC_TEMPERATURE);
  const totalOdds = topics.reduce((sum, { score }) => sum + getOdds(score), 0);
  return new Map(
    topics.map(({ topic, score }) => [topic, getOdds(score) / totalOdds]),
  );
}

/** From 0 for unrelated items to 1 for items with the same topics. */
function computeTopicOverlap(
  left: TopicAnalysis,
  right: TopicAnalysis,
): number {
  const rightProbabilities = computeTopicProbabilities(right);
  return Array.from(computeTopicProbabilities(left)).reduce(
    (sum, [topic, probability]) =>
      sum + Math.min(probability, rightProbabilities.get(topic) ?? 0),
    0,
  );
}

function scoreSharedTopics(neighbor: Neighbor, item: ComparedItem): number {
  const analysis = analyzeTopics({
    title: neighbor.title,
    text: neighbor.tags.join(', '),
    embedding: new Float32Array(neighbor.embedding),
  });
  const hasSharedTag = neighbor.tags.some(tag => item.tags.includes(tag));
  const hasSharedSubject =
    item.isSubjectUnassigned && analysis.subject === item.analysis.subject;
  return (
    SHARED_TOPIC_WEIGHT *
      (hasSharedTag ? 1 : computeTopicOverlap(analysis, item.analysis)) +
    (hasSharedSubject ? SHARED_SUBJECT_WEIGHT : 0)
  );
}

/** A missing neighbor counts as 0, so one move attracts nothing. */
function computeMeanScore(
  neighbors: Neighbor[],
  getTopicScore: (neighbor: Neighbor) => number,
): number {
  const scores = neighbors.map(
    neighbor =>
      (neighbor.similarity + getTopicScore(neighbor)) * neighbor.weight,
  );
  return scores.reduce((sum, score) => sum + score, 0) / NEIGHBOR_COUNT;
}

/** Rates how well an item fits a category's members. */
export function scoreMembers(
  neighbors: Neighbor[],
  item: ComparedItem,
): number {
  return computeMeanScore(neighbors, neighbor =>
    scoreSharedTopics(neighbor, item),
  );
}

/** An upper bound of `scoreMembers` that analyzes no neighbor's topics. */
export function computeMaxMemberScore(
  neighbors: Neighbor[],
  { isSubjectUnassigned }: ComparedItem,
): number {
  const maxTopicScore =
    SHARED_TOPIC_WEIGHT + (isSubjectUnassigned ? SHARED_SUBJECT_WEIGHT : 0);
  return computeMeanScore(neighbors, () => maxTopicScore);
}
