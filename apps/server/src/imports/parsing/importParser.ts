import type { Manifest } from '../../exports/exportFormat';
import { ApiError } from '../../http/ApiError';
import { createThreadPool } from '../../threads/createThreadPool';
import type { TaskResult } from './importParser.worker';
import type { BookmarkFile } from './parseBookmarkFile';
import type { ItemLines } from './parseExport';

const TASK_TIMEOUT_MS = 120_000;

/** An `ImportEntry[]` as JSON in UTF-8. The main thread passes it to PostgreSQL without parsing it. */
export type EntryChunk = Uint8Array;

/** Runs the parsers in threads. A file that is refused rejects with an `ApiError`. */
export interface ImportParser {
  /** Returns nothing if the format is unknown. */
  readBookmarkFile(file: BookmarkFile): Promise<EntryChunk[] | undefined>;
  readManifest(bytes: Uint8Array): Promise<Manifest>;
  readItemLines(
    lines: ItemLines,
  ): Promise<{ chunks: EntryChunk[]; nextLineNumber: number }>;
  close(): Promise<void>;
}

export function createImportParser(): ImportParser {
  const pool = createThreadPool({
    workerUrl: new URL('./importParser.worker.js', import.meta.url),
    taskTimeoutMs: TASK_TIMEOUT_MS,
  });

  async function runTask<Value>(name: string, input: unknown): Promise<Value> {
    const result = await pool.runTask<TaskResult<Value>>(name, input);
    if ('value' in result) return result.value;
    throw new ApiError(result.refusal.code, result.refusal.message);
  }

  return {
    readBookmarkFile: file => runTask('readBookmarkFile', file),
    readManifest: bytes => runTask('readManifest', bytes),
    readItemLines: lines => runTask('readItemLines', lines),
    close: () => pool.close(),
  };
}
