// A text can have 1,000,000 characters, and one native text view of that size freezes the app.
export const MAX_BLOCK_LENGTH = 2000;

const BOUNDARIES_BY_PRIORITY = ['\n\n', '\n', ' '];
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Returns the longest prefix of at most `maxLength` that ends at a paragraph, else a line, else a word. */
export function getFirstBlock(
  text: string,
  maxLength = MAX_BLOCK_LENGTH,
): string {
  if (text.length <= maxLength) return text;

  const prefix = text.slice(0, maxLength);
  // A boundary in the first half is ignored, which bounds the number of blocks.
  const end = BOUNDARIES_BY_PRIORITY.map(
    boundary => prefix.lastIndexOf(boundary) + boundary.length,
  ).find(index => index > maxLength / 2);
  return prefix.slice(0, end).replace(TRAILING_HIGH_SURROGATE, '');
}

/** Splits `text` into blocks whose concatenation is `text`. */
export function splitTextIntoBlocks(
  text: string,
  maxLength = MAX_BLOCK_LENGTH,
): string[] {
  const blocks: string[] = [];
  let offset = 0;
  while (offset < text.length) {
    const block = getFirstBlock(
      text.slice(offset, offset + maxLength + 1),
      maxLength,
    );
    blocks.push(block);
    offset += block.length;
  }
  return blocks;
}
