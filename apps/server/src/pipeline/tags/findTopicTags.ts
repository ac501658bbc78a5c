import type { ScoredTopic, TopicAnalysis } from '../topics/analyzeTopics';

// A topic needs an unambiguous term, or else a similarity that is high by itself.
const MIN_TERM_WEIGHT = 1;
const MIN_SCORE_WITHOUT_TERMS = 0.6;
// A topic of another subject needs a term in the title, or several in the text.
const MIN_OTHER_SUBJECT_TERM_WEIGHT = 1.6;
const MAX_SCORE_GAP = 0.09;
// Leaves room for the item's own key phrases.
const MAX_TOPIC_COUNT = 2;

/** Returns the tags of the item's main topics, the best first. */
export function findTopicTags({ subject, topics }: TopicAnalysis): string[] {
  const bestScore = topics[0]?.score ?? 0;

  function isMainTopic({ topic, termWeight, score }: ScoredTopic): boolean {
    if (score < bestScore - MAX_SCORE_GAP) return false;
    if (topic.subject !== subject)
      return termWeight >= MIN_OTHER_SUBJECT_TERM_WEIGHT;
    return (
      termWeight >= MIN_TERM_WEIGHT ||
      (score === bestScore && score >= MIN_SCORE_WITHOUT_TERMS)
    );
  }

  const tags = topics
    .filter(entry => isMainTopic(entry) && !entry.topic.isUntagged)
    .slice(0, MAX_TOPIC_COUNT)
    .flatMap(({ topic }) => [topic.name, topic.broaderTag ?? topic.name]);
  return [...new Set(tags)];
}
