import { MarkdownIt } from 'react-native-markdown-display';
import { MAX_BLOCK_LENGTH, splitTextIntoBlocks } from './splitTextIntoBlocks';

const blockParser = new MarkdownIt().disable('inline');

/** A table's header row and delimiter row. */
const TABLE_HEADER_PATTERN = /^[^\n]*\n[^\n]*\n/;

type Token = ReturnType<typeof blockParser.parse>[number];

function isSectionStart({ type, level }: Token): boolean {
  return level === 0 || (level === 1 && type === 'list_item_open');
}

/** Cuts `markdown` before each top-level element and list item. */
function listSections(markdown: string): { source: string; token?: Token }[] {
  const lines = markdown.split(/\r\n?|\n/).map(line => `${line}\n`);
  const starts: { lineIndex: number; token?: Token }[] = [{ lineIndex: 0 }];
  for (const token of blockParser.parse(markdown, {})) {
    if (token.map && isSectionStart(token))
      starts.push({ lineIndex: token.map[0], token });
  }
  return starts.map(({ lineIndex, token }, index) => ({
    token,
    source: lines.slice(lineIndex, starts[index + 1]?.lineIndex).join(''),
  }));
}

/** Each part of a long code block gets the fence, and each part of a long table the header. */
function splitSection(source: string, token?: Token): string[] {
  if (source.length <= MAX_BLOCK_LENGTH) return [source];

  // Repeating a fence or a header of unbounded length would take quadratic memory.
  if (token?.type === 'fence' && token.markup.length < MAX_BLOCK_LENGTH) {
    return splitTextIntoBlocks(token.content).map(
      code => `${token.markup}\n${code.trimEnd()}\n${token.markup}\n`,
    );
  }
  const [header = ''] = TABLE_HEADER_PATTERN.exec(source) ?? [];
  if (token?.type === 'table_open' && header.length < MAX_BLOCK_LENGTH) {
    return splitTextIntoBlocks(source.slice(header.length).trimEnd()).map(
      rows => `${header}${rows}\n\n`,
    );
  }
  return splitTextIntoBlocks(source);
}

/** Splits `markdown` into short documents that each render on their own. */
export function splitMarkdownIntoBlocks(markdown: string): string[] {
  const parts = listSections(markdown).flatMap(({ source, token }) =>
    splitSection(source, token),
  );
  const blocks: string[] = [];
  let block = '';
  for (const part of parts) {
    // A short block takes the next part regardless, so that a heading keeps its text.
    const isFull =
      block.length > MAX_BLOCK_LENGTH / 2 &&
      block.length + part.length > MAX_BLOCK_LENGTH;
    if (isFull) blocks.push(block);
    block = isFull ? part : block + part;
  }
  return block.trim() ? [...blocks, block] : blocks;
}
