import { z } from 'zod';

const MAX_DEPTH = 32;

// The fields that hold inline text, and those that hold further blocks.
const TEXT_FIELDS = ['summary', 'text', 'alternative_text', 'expression'];
const BLOCK_FIELDS = ['blocks', 'items', 'cells', 'caption'];

const nodeSchema = z.record(z.string(), z.unknown());

/** Returns the text of a `rich_message`, one line per block, and the targets of its links. */
export function extractRichMessage(richMessage: unknown): {
  text: string;
  urls: string[];
} {
  const urls: string[] = [];

  function extractText(
    value: unknown,
    separator: string,
    depth: number,
  ): string {
    if (typeof value === 'string') return value;
    if (value === undefined || depth > MAX_DEPTH) return '';
    if (Array.isArray(value)) {
      return value
        .map(child => extractText(child, separator, depth + 1))
        .filter(Boolean)
        .join(separator);
    }

    const { data: node = {} } = nodeSchema.safeParse(value);
    if (node.type === 'url' && typeof node.url === 'string')
      urls.push(node.url);
    return [
      ...TEXT_FIELDS.map(field => extractText(node[field], '', depth + 1)),
      ...BLOCK_FIELDS.map(field => extractText(node[field], '\n', depth + 1)),
    ]
      .filter(Boolean)
      .join('\n');
  }

  return { text: extractText(richMessage, '\n', 0), urls };
}
