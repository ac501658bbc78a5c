import { getPhraseKey } from '../../nlp/getPhraseKey';
import type { ScoredTopic, TopicAnalysis } from '../topics/analyzeTopics';
import type { Topic } from '../topics/topics';

const MIN_TERM_WEIGHT = {
  /** One unambiguous term. */
  bestTopic: 1,
  /** A term in the title, or several in the text. */
  sameSubject: 1.6,
  /** More than one word of the title, which may have another meaning there. */
  otherSubject: 2,
};
const MAX_SCORE_GAP = 0.09;
const MIN_SCORE_WITHOUT_TERMS = 0.6;
// A smaller margin does not distinguish related topics, such as flights and accommodation.
const MIN_MARGIN_WITHOUT_TERMS = 0.05;
// Leaves room for the item's own key phrases.
const MAX_TOPIC_COUNT = 2;

/** "Pasta dough" is about pasta, although it is more similar to bread. */
function listTopicsNamedInTitle({ subject, topics, matches }: TopicAnalysis) {
  const titleKeys = matches
    .filter(({ isInTitle, list }) => isInTitle && list !== 'weakCues')
    .map(({ text }) => getPhraseKey(text));
  return topics.filter(
    ({ topic }) =>
      topic.subject === subject && titleKeys.includes(getPhraseKey(topic.name)),
  );
}

function listTopicsWithTerms({ subject, topics }: TopicAnalysis) {
  const minScore = (topics[0]?.score ?? 0) - MAX_SCORE_GAP;
  const bestSpecificTopic = topics.find(
    ({ topic }) => topic.subject === subject && !topic.isGeneral,
  )?.topic;

  function getMinTermWeight(topic: Topic): number {
    if (topic.subject !== subject) return MIN_TERM_WEIGHT.otherSubject;
    return topic.isGeneral || topic === bestSpecificTopic
      ? MIN_TERM_WEIGHT.bestTopic
      : MIN_TERM_WEIGHT.sameSubject;
  }
  return topics.filter(
    ({ topic, score, termWeight }) =>
      score >= minScore && termWeight >= getMinTermWeight(topic),
  );
}

function listTags({ topic }: ScoredTopic): string[] {
  if (topic.isUntagged) return [];
  return topic.broaderTag ? [topic.name, topic.broaderTag] : [topic.name];
}

function findTagsBySimilarity({ subject, topics }: TopicAnalysis): string[] {
  const [best, second] = topics;
  if (best?.topic.subject !== subject || best.score < MIN_SCORE_WITHOUT_TERMS)
    return [];

  const { isGeneral, broaderTag } = best.topic;
  const margin = best.score - (second?.score ?? 0);
  if (isGeneral || margin >= MIN_MARGIN_WITHOUT_TERMS) return listTags(best);
  return broaderTag ? [broaderTag] : [];
}

/** Returns the tags of the item's main topics, the best first. */
export function findTopicTags(analysis: TopicAnalysis): string[] {
  const mainTopics = new Set([
    ...listTopicsNamedInTitle(analysis),
    ...listTopicsWithTerms(analysis),
  ]);
  const tags = [...mainTopics]
    .filter(({ topic }) => !topic.isUntagged)
    .slice(0, MAX_TOPIC_COUNT)
    .flatMap(listTags);
  return tags.length > 0 ? [...new Set(tags)] : findTagsBySimilarity(analysis);
}
