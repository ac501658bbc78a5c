import fc from 'fast-check';
import { splitTextIntoBlocks } from '../src/utils/splitTextIntoBlocks';

const MAX_LENGTH = 12;
const PARAMETERS = { seed: 1 };
const texts = fc.string({
  unit: fc.constantFrom('a', 'word', ' ', '\n', '🥑'),
  size: 'medium',
});

test('the blocks contain the whole text in order', () => {
  fc.assert(
    fc.property(
      texts,
      text => splitTextIntoBlocks(text, MAX_LENGTH).join('') === text,
    ),
    PARAMETERS,
  );
});

test('no block exceeds the maximum length', () => {
  fc.assert(
    fc.property(texts, text =>
      splitTextIntoBlocks(text, MAX_LENGTH).every(
        block => block.length <= MAX_LENGTH,
      ),
    ),
    PARAMETERS,
  );
});

test('no block ends inside a surrogate pair', () => {
  fc.assert(
    fc.property(texts, text =>
      splitTextIntoBlocks(text, MAX_LENGTH).every(block =>
        block.isWellFormed(),
      ),
    ),
    PARAMETERS,
  );
});

test('a paragraph boundary is preferred to a later word boundary', () => {
  expect(splitTextIntoBlocks('one two\n\na b c d', MAX_LENGTH)).toEqual([
    'one two\n\n',
    'a b c d',
  ]);
});
