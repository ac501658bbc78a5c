import type { ErrorCode } from '@tuckaway/contract';
import { ApiError } from '../../http/ApiError';
import type { ImportEntry } from '../importEntry';
import { parseBookmarkFile, type BookmarkFile } from './parseBookmarkFile';
import { parseItemLines, parseManifest, type ItemLines } from './parseExport';

const ENTRIES_PER_CHUNK = 1000;

/** An error loses its class between threads, so a refusal is returned as data. */
export type TaskResult<Value> =
  { value: Value } | { refusal: { code: ErrorCode; message: string } };

function catchRefusal<Value>(task: () => Value): TaskResult<Value> {
  try {
    return { value: task() };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { code: error.code, message: error.message } };
  }
}

/** In shared memory, the chunks are outside the thread's heap, and are returned without a copy. */
function serializeEntries(entries: ImportEntry[]): Uint8Array[] {
  const chunks: Uint8Array[] = [];
  for (let start = 0; start < entries.length; start += ENTRIES_PER_CHUNK) {
    const json = JSON.stringify(
      entries.slice(start, start + ENTRIES_PER_CHUNK),
    );
    const chunk = Buffer.from(new SharedArrayBuffer(Buffer.byteLength(json)));
    chunk.write(json);
    chunks.push(chunk);
  }
  return chunks;
}

export function readBookmarkFile(file: BookmarkFile) {
  return catchRefusal(() => {
    const entries = parseBookmarkFile(file);
    return entries && serializeEntries(entries);
  });
}

export function readManifest(bytes: Uint8Array) {
  return catchRefusal(() => parseManifest(bytes));
}

export function readItemLines(lines: ItemLines) {
  return catchRefusal(() => {
    const { entries, nextLineNumber } = parseItemLines(lines);
    return { chunks: serializeEntries(entries), nextLineNumber };
  });
}
