import { deriveTitle, getDisplayHost, truncateText } from '@tuckaway/contract';
import pTimeout from 'p-timeout';
import type { Embedder } from '../nlp/embedder';
import { selectEmbeddedChunks } from '../search/indexing/selectEmbeddedChunks';
import type { PipelineItem } from './queries';

const MAX_EXCERPT_LENGTH = 4000;
const EMBEDDING_TIMEOUT_MS = 30_000;

/** The part of an item that tags and classification read. Its size bounds their cost. */
export interface Excerpt {
  title: string;
  text: string;
  /** Absent when the embedder failed; the words alone then decide. */
  embedding?: Float32Array;
}

function truncateField(text: string | null): string {
  return truncateText(text ?? '', MAX_EXCERPT_LENGTH);
}

function truncateItem(item: PipelineItem): PipelineItem {
  return {
    ...item,
    body: truncateField(item.body),
    description: truncateField(item.description),
    pageText: truncateField(item.pageText),
    ocrText: truncateField(item.ocrText),
  };
}

/** A title such as "Photo" or "youtube.com" says nothing about the topic. */
function hasPlaceholderTitle({ title, kind, url }: PipelineItem): boolean {
  return title === (url ? getDisplayHost(url) : deriveTitle({ kind }));
}

/** Turns "Boiler_UserGuide.pdf" into words, and leaves any other title as it is. */
function splitFileName(title: string): string {
  const baseName = /^(\S+)\.\w{3,4}$/.exec(title)?.[1];
  return baseName?.replace(/[_-]|(?<=\p{Ll})(?=\p{Lu})/gu, ' ') ?? title;
}

function joinTextFields({
  title,
  body,
  description,
  pageText,
  ocrText,
}: PipelineItem): string {
  const text = [body, description, pageText, ocrText]
    .filter(Boolean)
    .join('\n');
  const hasTitleLine = `${text}\n`.startsWith(`${title}\n`);
  return truncateField(hasTitleLine ? text.slice(title.length) : text);
}

/** Embeds the same text as the search index, so the embed step finds it cached. That step reports a failure. */
async function embedMainChunk(
  embedder: Embedder,
  item: PipelineItem,
): Promise<Float32Array | undefined> {
  const texts = selectEmbeddedChunks(item).map(chunk => chunk.text);
  const [embedding] = await pTimeout(embedder.embedTexts(texts.slice(0, 1)), {
    milliseconds: EMBEDDING_TIMEOUT_MS,
  }).catch(() => []);
  return embedding;
}

export async function createExcerpt(
  embedder: Embedder,
  fullItem: PipelineItem,
): Promise<Excerpt> {
  const item = truncateItem(fullItem);
  const title = hasPlaceholderTitle(item) ? '' : splitFileName(item.title);
  const text = joinTextFields(item);
  const embedding =
    title || text ? await embedMainChunk(embedder, item) : undefined;
  return { title, text, embedding };
}
