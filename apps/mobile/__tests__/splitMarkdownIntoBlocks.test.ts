import fc from 'fast-check';
import { splitMarkdownIntoBlocks } from '../src/utils/splitMarkdownIntoBlocks';
import { MAX_BLOCK_LENGTH } from '../src/utils/splitTextIntoBlocks';

const LONG_PARAGRAPH = `${'word '.repeat(380)}\n\n`;
const TABLE_HEADER = '| Day | Run |\n| --- | --- |\n';
const PARAMETERS = { seed: 1, numRuns: 50 };

const createCodeBlock = lineCount =>
  `~~~\n${'# comment\n\n'.repeat(lineCount)}~~~\n`;
const createTable = rowCount =>
  TABLE_HEADER + '| Monday | 5 km |\n'.repeat(rowCount);

const documents = fc
  .array(
    fc.tuple(
      fc.constantFrom('', '\n\n', '\n~~~\n', `\n\n${TABLE_HEADER}`),
      fc.constantFrom('x', 'x ', 'x\r\n', '- x\n', '> x\n', '| x | x |\n'),
      fc.nat(1_500),
    ),
  )
  .map(runs =>
    runs.map(([prefix, unit, count]) => prefix + unit.repeat(count)).join(''),
  );

test.each([
  ['code block', createCodeBlock(30)],
  ['table', createTable(30)],
  ['list item', `- Steps\n${'  - Stir the soup\n'.repeat(30)}`],
])('a %s that crosses the block length stays whole', (_name, element) => {
  const [, secondBlock] = splitMarkdownIntoBlocks(LONG_PARAGRAPH + element);

  expect(secondBlock).toContain(element);
});

test('each part of a long code block is fenced', () => {
  const expectedBlock = expect.stringMatching(/^~~~\n[^~]+\n~~~\n$/);

  expect(splitMarkdownIntoBlocks(createCodeBlock(300))).toEqual([
    expectedBlock,
    expectedBlock,
  ]);
});

test('each part of a long table has the header', () => {
  const expectedBlock = expect.stringContaining(`${TABLE_HEADER}| Monday`);

  expect(splitMarkdownIntoBlocks(createTable(200))).toEqual([
    expectedBlock,
    expectedBlock,
  ]);
});

test('empty Markdown has no blocks', () => {
  expect(splitMarkdownIntoBlocks('')).toEqual([]);
});

test('the blocks contain all of the text', () => {
  const extractText = markdown => markdown.replace(/[^x]/g, '');

  fc.assert(
    fc.property(
      documents,
      markdown =>
        extractText(splitMarkdownIntoBlocks(markdown).join('')) ===
        extractText(markdown),
    ),
    PARAMETERS,
  );
});

test('no block is twice as long as the block length', () => {
  fc.assert(
    fc.property(documents, markdown =>
      splitMarkdownIntoBlocks(markdown).every(
        block => block.length < 2 * MAX_BLOCK_LENGTH,
      ),
    ),
    PARAMETERS,
  );
});
