import { sumWeights, type TermMatch } from './matchTerms';
import { SUBJECTS, type Subject } from './topics';

export type SubjectProbabilities = Map<Subject, number>;

export function predictSubject(matches: TermMatch[]): SubjectProbabilities {
  const odds = SUBJECTS.map(
    subject =>
      (1 +
        sumWeights(matches.filter(match => match.topic.subject === subject))) **
      3,
  );
  const total = odds.reduce((sum, value) => sum + value);
  return new Map(
    SUBJECTS.map((subject, index) => [subject, (odds[index] ?? 0) / total]),
  );
}
