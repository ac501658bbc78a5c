import type { ScoredTopic, TopicAnalysis } from '../topics/analyzeTopics';

// A topic needs an unambiguous term, or else a similarity that is high by itself.
const MIN_TERM_WEIGHT = 1;
const MIN_SCORE_WITHOUT_TERMS = 0.62;
const MAX_SCORE_GAP = 0.12;
const OTHER_SUBJECT_PENALTY = 0.06;
// Leaves room for the item's own key phrases.
const MAX_TOPIC_TAG_COUNT = 2;

function isSupported(
  { termWeight, score }: ScoredTopic,
  rank: number,
): boolean {
  return (
    termWeight >= MIN_TERM_WEIGHT ||
    (rank === 0 && score >= MIN_SCORE_WITHOUT_TERMS)
  );
}

/** Returns the tags of the item's main topics, the best first. */
export function findTopicTags({ subject, topics }: TopicAnalysis): string[] {
  const rankedTopics = topics
    .map(entry =>
      entry.topic.subject === subject
        ? entry
        : { ...entry, score: entry.score - OTHER_SUBJECT_PENALTY },
    )
    .sort((left, right) => right.score - left.score);
  const minScore = (rankedTopics[0]?.score ?? 0) - MAX_SCORE_GAP;
  const tags = rankedTopics
    .filter(isSupported)
    .filter(({ topic, score }) => score >= minScore && !topic.isUntagged)
    .flatMap(({ topic }) => [topic.name, topic.broaderTag ?? topic.name]);
  return [...new Set(tags)].slice(0, MAX_TOPIC_TAG_COUNT);
}
