import { expect, it } from 'vitest';
import { hashTrainingTexts } from '../../../../dev/training/trainingTexts';
import { createSentenceEncoder } from '../../src/nlp/embedding/createSentenceEncoder';
import { analyzeTopics } from '../../src/pipeline/topics/analyzeTopics';
import model from '../../src/pipeline/topics/centroids.json';
import { findTerms } from '../../src/pipeline/topics/matchTerms';

const listTerms = text => findTerms(text).map(term => term.text);

it('`npm run train` has run since the last change to the lexicon, the examples or the encoder', async () => {
  const encoder = createSentenceEncoder();
  await encoder.close();

  expect([model.modelId, model.trainingHash]).toEqual([
    encoder.modelId,
    hashTrainingTexts(),
  ]);
});

it('the longest term wins', () => {
  expect(listTerms('Running shoes')).toEqual(['running shoes']);
});

it('adjacent words do not merge into a term', () => {
  expect(listTerms('so up')).toEqual([]);
});

it('the terms decide the subject when there is no embedding', () => {
  expect(analyzeTopics({ title: 'Lentil soup', text: '' }).subject).toBe(
    'recipes',
  );
});
