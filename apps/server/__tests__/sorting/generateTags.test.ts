import { tagSchema } from '@tuckaway/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { generateTags } from '../../src/pipeline/tags/generateTags';

const tagTitle = (title, fields = {}) =>
  generateTags({ title, text: '', spaceTags: [], ...fields });

it.each([
  [
    'workout',
    ['20 minute HIIT at home', 'Leg day with dumbbells', 'Gentle morning yoga'],
  ],
  [
    'pasta',
    ['Proper carbonara', 'Linguine with lemon', 'Potato gnocchi by hand'],
  ],
  ['japan', ['Where to stay in Tokyo', 'A day trip from Kyoto']],
])('differently worded items share the tag "%s"', (expectedTag, titles) => {
  for (const title of titles) expect(tagTitle(title)).toContain(expectedTag);
});

it('a name in a headline is a tag', () => {
  expect(tagTitle('The Best Viewpoints In Lisbon')).toContain('lisbon');
});

it('a name of two words stays whole', () => {
  expect(tagTitle('An evening with Mira Calloway')).toEqual(['mira calloway']);
});

it('generic words, addresses and handles are not tags', () => {
  expect(
    tagTitle(
      'Best video tips #fyp #viral #foodtok @somebody https://blog.example/harbour',
    ),
  ).toEqual([]);
});

it.each([
  ['a unit', 'gallon', 'Aquarium, 20 gallons', 'Holds twenty gallons.'],
  ['a kind of person', 'champion', 'Chess tips from a champion', ''],
  [
    'part of a hyphenated word',
    'distance lorry',
    'Tyres for long-distance lorries',
    'Made for long-distance lorries.',
  ],
  [
    'part of a longer term',
    'vinegar',
    'Descale with white vinegar',
    'Use more vinegar.',
  ],
  ['a hashtag of joined words', 'easydinner', 'Lentil soup #easydinner', ''],
  [
    'a name mentioned once in the text',
    'hobsons',
    'New boots',
    'Seen at Hobsons.',
  ],
  [
    'a dish that only shares an ingredient',
    'salad',
    'Spinach and feta pie',
    '',
  ],
  [
    'a topic of another subject with one word',
    'parenting',
    'Baby spinach soup',
    '',
  ],
])('%s is not a tag', (_description, unexpectedTag, title, text) => {
  expect(tagTitle(title, { text })).not.toContain(unexpectedTag);
});

it('a topic that the title names comes first', () => {
  const text = 'Serve with bread: a sourdough loaf, a baguette or focaccia.';

  expect(tagTitle('Leek soup', { text })[0]).toBe('soup');
});

it('an item with a subject and no confident tag is tagged with the subject', () => {
  expect(tagTitle('Back in stock, with free delivery')).toEqual(['shopping']);
});

it.each([
  ['Cairo', 'egypt'],
  ['Melbourne', 'australia'],
])('a trip to %s is tagged "%s"', (city, expectedTag) => {
  expect(tagTitle(`A trip to ${city}`)).toContain(expectedTag);
});

it('a specific hashtag is a tag', () => {
  expect(tagTitle('Look at this #Kintsugi #fyp')).toEqual(['kintsugi']);
});

it('a hashtag of a known phrase gets its spaces back', () => {
  expect(tagTitle('#roadtrip')).toEqual(['road trip']);
});

it('the singular and the plural give the same tag', () => {
  expect(tagTitle('About lighthouses')).toEqual(tagTitle('About a lighthouse'));
});

it("the Space's form of a tag is reused", () => {
  expect(tagTitle('A quick workout', { spaceTags: ['work-outs'] })).toEqual([
    'work-outs',
  ]);
});

it('a word with the same stem and another meaning is not reused', () => {
  expect(tagTitle('Marketing', { spaceTags: ['market'] })).toEqual([
    'marketing',
  ]);
});

it('a Chinese title is split into words', () => {
  expect(tagTitle('跑步计划')).toEqual(['跑步', '计划']);
});

it('any text gives at most five distinct, valid tags', () => {
  const word = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('#Yoga', 'pasta', 'Lisbon', 'İzmir', 'SQL', 'puppy'),
  );
  const text = fc.array(word, { maxLength: 30 }).map(words => words.join(' '));

  fc.assert(
    fc.property(text, text, (title, body) => {
      const tags = tagTitle(title, { text: body });
      expect(tags).toEqual(
        [...new Set(tags.map(tag => tagSchema.parse(tag)))].slice(0, 5),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
