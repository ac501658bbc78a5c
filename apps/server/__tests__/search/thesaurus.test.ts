import { expect, it } from 'vitest';
import {
  findConcepts,
  THESAURUS_ENTRIES,
} from '../../src/search/indexing/thesaurus/findConcepts';

it.each([
  ['a brand', 'New Roomba', 'vacuum cleaner'],
  ['a plural', 'Two Kindles', 'ereader ebook'],
  ['a hyphenated phrase', 'Chicken pad-thai', 'thai food'],
  ['a word with accents', 'Crème brûlée', 'dessert sweet'],
  ['a regional synonym', 'Grilled zucchini', 'courgette, zucchini'],
])('finds the concept of %s', (_description, text, expectedConcept) => {
  expect(findConcepts(text)).toContain(expectedConcept);
});

it('does not match a plural phrase by its singular', () => {
  expect(findConcepts('Slack at 3 pm')).toEqual([]);
});

it('has no phrase that cannot match', () => {
  const unmatchedPhrases = THESAURUS_ENTRIES.flatMap(({ concept, phrases }) =>
    phrases.filter(phrase => !findConcepts(phrase).includes(concept)),
  );

  expect(unmatchedPhrases).toEqual([]);
});
