import { matchTerms } from '../topics/matchTerms';
import { predictSubject } from '../topics/predictSubject';
import type { Embedder } from '../../nlp/embedder';
import type { Classifier } from './classifier';

const MIN_SUBJECT_PROBABILITY = 0.3;

export function createClassifier(_embedder: Embedder): Classifier {
  return {
    classifyItem(input) {
      const [subject] = Array.from(predictSubject(matchTerms(input)))
        .filter(([, probability]) => probability >= MIN_SUBJECT_PROBABILITY)
        .sort((left, right) => right[1] - left[1])
        .map(([key]) => key);
      return Promise.resolve(
        input.categories.find(
          ({ systemKey }) => systemKey === subject && subject !== 'other',
        )?.id,
      );
    },
  };
}
