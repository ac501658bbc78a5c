import {
  collapseWhitespace,
  deriveTitle,
  truncateText,
} from '@tuckaway/contract';
import pTimeout from 'p-timeout';
import type { Embedder } from '../nlp/embedder';
import type { PipelineItem } from './queries';

const MAX_EXCERPT_LENGTH = 4000;
// The embedder reads about 90 words.
const MAX_EMBEDDED_LENGTH = 800;
const EMBEDDING_TIMEOUT_MS = 30_000;

/** The part of an item that tags and classification read. Its size bounds their cost. */
export interface Excerpt {
  title: string;
  text: string;
  /** Absent when the embedder failed; the words alone then decide. */
  embedding?: Float32Array;
}

function getExcerptText({
  title,
  body,
  description,
  pageText,
  ocrText,
}: PipelineItem): string {
  const text = [body, description, pageText, ocrText]
    .flatMap(part => (part ? truncateText(part, MAX_EXCERPT_LENGTH) : []))
    .join('\n');
  const hasTitleLine = `${text}\n`.startsWith(`${title}\n`);
  return truncateText(
    hasTitleLine ? text.slice(title.length) : text,
    MAX_EXCERPT_LENGTH,
  );
}

export async function createExcerpt(
  embedder: Embedder,
  item: PipelineItem,
): Promise<Excerpt> {
  // A placeholder such as "Photo" says nothing about the topic.
  const title =
    item.title === deriveTitle({ kind: item.kind }) ? '' : item.title;
  const text = getExcerptText(item);
  const embeddedText = truncateText(
    [title, collapseWhitespace(text)].filter(Boolean).join('. '),
    MAX_EMBEDDED_LENGTH,
  );
  if (embeddedText === '') return { title, text };

  // The embed step reports the embedder's failure.
  const [embedding] = await pTimeout(embedder.embedTexts([embeddedText]), {
    milliseconds: EMBEDDING_TIMEOUT_MS,
  }).catch(() => []);
  return { title, text, embedding };
}
