import { unescape } from 'node:querystring';
import {
  collapseWhitespace,
  isMarkdownFileName,
  removeMarkdownMarkers,
  sanitizeText,
  type Item,
  type SnippetField,
} from '@tuckaway/contract';
import { splitIntoChunks } from '../analysis/splitIntoChunks';

type OptionalField =
  'fileName' | 'url' | 'body' | 'description' | 'pageText' | 'ocrText';

export type IndexableItem = Pick<Item, 'id' | 'spaceId' | 'title' | 'tags'> &
  Partial<Pick<Item, OptionalField>>;

export interface Chunk {
  /** Negative for a label, which describes the whole item; from 0 for a part of its text. */
  chunkIndex: number;
  field: SnippetField;
  text: string;
}

export const TITLE_CHUNK_INDEX = -1;

/** Drops the parts that every URL has, and decodes percent-encoded words. */
function formatUrl(url: string): string {
  return sanitizeText(unescape(url.replace(/^https?:\/\/(www\.)?/i, '')));
}

export function createTagsChunk(tags: string[]): Chunk {
  return { chunkIndex: -2, field: 'tags', text: tags.join(', ') };
}

/** The title, tags, file name and URL: one chunk each. */
export function listLabelChunks(item: IndexableItem): Chunk[] {
  const chunks: Chunk[] = [
    { chunkIndex: TITLE_CHUNK_INDEX, field: 'title', text: item.title },
    createTagsChunk(item.tags),
    { chunkIndex: -3, field: 'fileName', text: item.fileName ?? '' },
    { chunkIndex: -4, field: 'url', text: formatUrl(item.url ?? '') },
  ];
  return chunks.filter(chunk => chunk.text !== '');
}

function getPlainPageText({ pageText, fileName = null }: IndexableItem) {
  return pageText && isMarkdownFileName(fileName)
    ? removeMarkdownMarkers(pageText)
    : pageText;
}

/** All of the item's text, the user's own words first. */
export function listTextChunks(item: IndexableItem): Chunk[] {
  const texts: [SnippetField, IndexableItem[OptionalField]][] = [
    ['body', item.body && removeMarkdownMarkers(item.body)],
    ['pageText', item.description],
    ['pageText', getPlainPageText(item)],
    ['ocrText', item.ocrText],
  ];
  return texts
    .flatMap(([field, fieldText]) =>
      splitIntoChunks(collapseWhitespace(fieldText ?? '')).map(text => ({
        field,
        text,
      })),
    )
    .map((chunk, chunkIndex) => ({ chunkIndex, ...chunk }));
}
