import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createItemRequestSchema, splitTextIntoSaves } from '../src';

const getUrls = text => splitTextIntoSaves(text).map(save => save.url);

it('keeps the words around a link as its body, and the full stop out of its URL', () => {
  expect(
    splitTextIntoSaves(
      'Le pain maison : nos conseils https://news.example/pain.',
    ),
  ).toEqual([
    {
      kind: 'link',
      url: 'https://news.example/pain',
      body: 'Le pain maison : nos conseils.',
    },
  ]);
});

it('gives a link on its own no body', () => {
  expect(splitTextIntoSaves(' https://news.example/a \n')).toEqual([
    { kind: 'link', url: 'https://news.example/a' },
  ]);
});

it('removes the brackets around a link from the body', () => {
  expect(
    splitTextIntoSaves('Read this (https://news.example/a) today')[0].body,
  ).toBe('Read this today');
});

it.each([
  [
    'see https://wiki.example/Porto_(city)!',
    ['https://wiki.example/Porto_(city)'],
  ],
  ['try example.com/soup tonight', ['https://example.com/soup']],
  ['www.example.org', ['https://www.example.org']],
  [
    'https://a.example/1, https://a.example/2 and https://a.example/1',
    ['https://a.example/1', 'https://a.example/2'],
  ],
])('finds the links in %j', (text, expectedUrls) => {
  expect(getUrls(text)).toEqual(expectedUrls);
});

it.each([
  'Buy stamps',
  'Edit notes.md and main.py',
  'All done.It works',
  'Write to help@example.com',
  'Version 1.2.3',
])('makes a note of %j', text => {
  expect(splitTextIntoSaves(text)).toEqual([{ kind: 'note', body: text }]);
});

it('gives nothing for blank text', () => {
  expect(splitTextIntoSaves(' \n')).toEqual([]);
});

it('keeps a long document with many links as one note', () => {
  const lines = Array.from(
    { length: 1000 },
    (_, index) => `Reference ${index}: https://a.example/${index}`,
  );

  expect(splitTextIntoSaves(lines.join('\n')).map(save => save.kind)).toEqual([
    'note',
  ]);
});

it('finds a link between any two texts', () => {
  const text = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(text, text, (before, after) => {
      expect(getUrls(`${before} https://a.example/page ${after}`)).toContain(
        'https://a.example/page',
      );
    }),
    { seed: 1 },
  );
});

it('gives only saves that the API accepts', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('https://', 'a.example', '.com/', ':99999', '[', '%', ' '),
  );
  fc.assert(
    fc.property(fc.array(fragment), fc.uuid(), (fragments, id) => {
      for (const save of splitTextIntoSaves(fragments.join(''))) {
        expect(
          createItemRequestSchema.safeParse({ id, savedVia: 'share', ...save })
            .error,
        ).toBeUndefined();
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
