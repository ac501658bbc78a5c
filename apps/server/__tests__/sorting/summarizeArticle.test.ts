import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { splitArticle } from '../../src/pipeline/summaries/splitArticle';
import { summarizeArticle } from '../../src/pipeline/summaries/summarizeArticle';

const KEY_SENTENCES = [
  'Beavers have returned to the valley, and their dams are changing how the river floods.',
  'The dams hold water back after storms, so the river rises slowly in the town.',
  'Farmers beside the river lose some fields to water when beavers build dams nearby.',
  'The town will pay farmers for flooded fields so that the beavers can stay in the valley.',
];
const ARTICLE = `${KEY_SENTENCES[0]} It was raining on the morning we arrived.

Subscribe to our newsletter for more about beavers, dams and the river.

${KEY_SENTENCES[1]} Our guide had brought a flask of tea. The path was muddy and rather steep.

${KEY_SENTENCES[2]} This has made them wary of beavers and dams. A tractor passed us at the gate.

${KEY_SENTENCES[3]}`;

const listSentences = text => splitArticle(text).map(sentence => sentence.text);

describe('a summary', () => {
  it('has the central sentence of each part, in order', () => {
    expect(
      summarizeArticle({ title: 'Beavers and floods', text: ARTICLE }),
    ).toBe(KEY_SENTENCES.join(' '));
  });

  it('repeats no sentence', () => {
    expect(
      summarizeArticle({ title: '', text: `${KEY_SENTENCES[0]} `.repeat(100) }),
    ).toBe(KEY_SENTENCES[0]);
  });

  it('is the opening of a text without sentences', () => {
    expect(
      summarizeArticle({ title: '', text: 'apples, 12\n'.repeat(900) }),
    ).toMatch(/^apples, 12 .{300,400}…$/);
  });

  it('is well-formed text for any input', () => {
    const piece = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('\n', '```', '. ', '[', '](', KEY_SENTENCES[0]),
    );

    fc.assert(
      fc.property(fc.array(piece, { maxLength: 40 }), pieces => {
        expect(
          summarizeArticle({ title: '', text: pieces.join('') }).isWellFormed(),
        ).toBe(true);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('splitting an article', () => {
  it.each([
    [
      'keeps abbreviations and file names whole',
      'Dr. Lee edits package.json. It works.',
      ['Dr. Lee edits package.json.', 'It works.'],
    ],
    [
      'joins wrapped lines',
      'The river rises\nslowly after rain.',
      ['The river rises slowly after rain.'],
    ],
    [
      'removes Markdown',
      '# Title\n\nSee **the** [map](https://maps.example).',
      ['See the map.'],
    ],
    [
      'drops code blocks',
      'Before.\n```\nRun this.\n```\nAfter.',
      ['Before.', 'After.'],
    ],
    [
      'drops citation markers',
      'It is old.[12] It is tall.',
      ['It is old.', 'It is tall.'],
    ],
    [
      'drops the references',
      `${KEY_SENTENCES[0]}\n\nReferences\n\nA book.`,
      [KEY_SENTENCES[0]],
    ],
    [
      'splits Chinese sentences',
      '今天下雨。明天晴。',
      ['今天下雨。', '明天晴。'],
    ],
  ])('%s', (_, text, expectedSentences) => {
    expect(listSentences(text)).toEqual(expectedSentences);
  });
});
