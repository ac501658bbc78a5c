import { expect, it } from 'vitest';
import { convertMarkdownToText, removeMarkdownMarkers } from '../src';

it.each([
  ['a heading', '## Packing', 'Packing'],
  ['a nested quotation', '> > - Go early', 'Go early'],
  ['a task', '  - [x] Passport', 'Passport'],
  ['a rule', 'One\n---\nTwo', 'One\n\nTwo'],
  [
    'a table',
    '| Day | Km |\n|:--|--:|\n| **Monday** | 5 |',
    'Day · Km\n\nMonday · 5',
  ],
  ['an escaped pipe in a cell', '| a \\| b | c |', 'a | b · c'],
  ['emphasis', '***One***, *two*, __three__ ~~four~~', 'One, two, three four'],
  ['a link', '[Tram](https://wiki.example/Tram_(Porto) "Map")', 'Tram'],
  ['an image', '![The door](https://photos.example/1.png)', 'The door'],
  ['an autolink', '<https://tram.example/a_b_c>', 'https://tram.example/a_b_c'],
  ['a code span', 'Run `2 ** 3`', 'Run 2 ** 3'],
  ['a code block', '```sh\n# Build\nrm **/*.o\n```', '\n# Build\nrm **/*.o\n'],
  ['an escape', '\\*not emphasis\\*', '*not emphasis*'],
])('converts %s to text', (_name, markdown, expectedText) => {
  expect(convertMarkdownToText(markdown)).toBe(expectedText);
});

it.each([
  '1. Buy milk',
  '#recipe',
  '2*3*4 and 2 * 3 * 4',
  'file_name_here',
  'https://site.example/_drafts_/1',
  '~5 min, or ~10',
  'matrix[0][1]',
  '<b>Bold</b>',
  '>5 km',
  'C:\\Users\\notes',
  'Tea | Coffee',
])('keeps %j as typed', text => {
  expect(convertMarkdownToText(text)).toBe(text);
});

it("keeps a link's URL for search", () => {
  expect(removeMarkdownMarkers('[Tram](https://tram.example)')).toBe(
    'Tram (https://tram.example)',
  );
});
