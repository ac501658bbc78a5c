import type { Excerpt } from '../excerpt';
import { computeTopicSimilarity } from './centroids';
import { matchTerms, type TermMatch } from './matchTerms';
import { SUBJECTS, TOPICS, type Subject, type Topic } from './topics';

// One unambiguous term is worth about 0.09 of similarity. Accuracy is flat from 0.1 to 0.15.
const LEXICAL_WEIGHT = 0.125;
// Texts with no topic, and texts in other languages, reach about this similarity by chance.
const BASELINE_SIMILARITY = 0.35;
const MIN_SCORE_WITH_TERMS = 0.42;
const MIN_SCORE_WITHOUT_TERMS = 0.54;

export interface ScoredTopic {
  topic: Topic;
  similarity: number;
  /** The total weight of the topic's terms in the excerpt. */
  termWeight: number;
  score: number;
}

export interface TopicAnalysis {
  /** `other` also when no subject is confident. */
  subject: Subject;
  /** Every topic, the best first. */
  topics: ScoredTopic[];
  matches: TermMatch[];
}

function combineEvidence(similarity: number, termWeight: number): number {
  return (
    Math.max(similarity, BASELINE_SIMILARITY) +
    LEXICAL_WEIGHT * Math.log1p(termWeight)
  );
}

function scoreTopic(
  topic: Topic,
  { embedding }: Excerpt,
  matches: TermMatch[],
): ScoredTopic {
  const similarity = computeTopicSimilarity(topic, embedding);
  const termWeight = matches
    .filter(match => match.topic === topic)
    .reduce((sum, { weight }) => sum + weight, 0);
  return {
    topic,
    similarity,
    termWeight,
    score: combineEvidence(similarity, termWeight),
  };
}

/** A subject has the similarity of its nearest topic, and the terms of all its topics. */
function scoreSubject(subject: Subject, topics: ScoredTopic[]) {
  const subjectTopics = topics.filter(({ topic }) => topic.subject === subject);
  const similarity = Math.max(...subjectTopics.map(entry => entry.similarity));
  const termWeight = subjectTopics.reduce(
    (sum, entry) => sum + entry.termWeight,
    0,
  );
  const score = combineEvidence(similarity, termWeight);
  const minScore =
    termWeight > 0 ? MIN_SCORE_WITH_TERMS : MIN_SCORE_WITHOUT_TERMS;
  return { subject, score, isConfident: score >= minScore };
}

function chooseSubject(topics: ScoredTopic[]): Subject {
  const [best] = SUBJECTS.map(subject => scoreSubject(subject, topics)).sort(
    (left, right) => right.score - left.score,
  );
  return best?.isConfident ? best.subject : 'other';
}

/** Combines the excerpt's embedding with the lexicon terms that it contains. */
export function analyzeTopics(excerpt: Excerpt): TopicAnalysis {
  const matches = matchTerms(excerpt);
  const topics = TOPICS.map(topic => scoreTopic(topic, excerpt, matches)).sort(
    (left, right) => right.score - left.score,
  );
  return { subject: chooseSubject(topics), topics, matches };
}
