import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import type { ExportedSpace } from '../../exports/exportFormat';
import { createEncryptedFileStore } from '../../files/createEncryptedFileStore';
import type { FileStore } from '../../files/fileStore';
import { ApiError } from '../../http/ApiError';
import type {
  ProcessModule,
  ProcessPool,
} from '../../threads/createProcessPool';
import { MemoryLimitError } from '../../threads/taskProcess';
import type { ParseRequest, ParseResult } from './importParser.worker';

const IMPORT_PARSER: ProcessModule = {
  workerUrl: new URL('./importParser.worker.js', import.meta.url),
  taskTimeoutMs: 10 * 60_000,
  // A request waits for the result; the pool's other tasks belong to jobs.
  priority: 1,
};

/** A chunk is a JSON array. The server's process passes it to PostgreSQL without parsing it. */
export interface ParsedUpload {
  /** Only a Tuckaway export has Spaces and files. */
  spaces: ExportedSpace[];
  /** Arrays of `ImportEntry`. */
  entryChunks: AsyncIterable<string>;
  /** Arrays of `ZipEntry`. */
  fileChunks: AsyncIterable<string>;
}

export interface ImportParser {
  /**
   * Parses the upload in a child process, and keeps its chunks on disk until
   * `callback` settles. A file that is refused rejects with an `ApiError`.
   */
  withParsedUpload<Result>(
    input: Pick<ParseRequest, 'upload' | 'timezone'>,
    callback: (parsedUpload: ParsedUpload) => Promise<Result>,
  ): Promise<Result>;
}

async function* readChunks(chunkStore: FileStore, refs: string[]) {
  for (const ref of refs) yield (await chunkStore.readFile(ref)).toString();
}

function throwParseError(error: unknown): never {
  if (!(error instanceof MemoryLimitError)) throw error;
  throw new ApiError(
    'payload_too_large',
    'This file holds too much to read at once. Split it into smaller files.',
  );
}

async function parseUpload(
  processPool: ProcessPool,
  request: ParseRequest,
): Promise<ParsedUpload> {
  const result = await processPool
    .runTask<ParseResult>(IMPORT_PARSER, 'parseUpload', request)
    .catch(throwParseError);
  if ('refusal' in result)
    throw new ApiError(result.refusal.code, result.refusal.message);

  const { chunkDirectory, encryptionKey } = request;
  const chunkStore = createEncryptedFileStore(chunkDirectory, encryptionKey);
  return {
    spaces: result.spaces,
    entryChunks: readChunks(chunkStore, result.entryChunkRefs),
    fileChunks: readChunks(chunkStore, result.fileChunkRefs),
  };
}

export function createImportParser(
  processPool: ProcessPool,
  {
    fileDirectory,
    encryptionKey,
  }: Pick<ParseRequest, 'fileDirectory' | 'encryptionKey'>,
): ImportParser {
  // Leaves the pool's other process to saves.
  const limitConcurrency = pLimit(1);
  return {
    async withParsedUpload(input, callback) {
      const chunkDirectory = await mkdtemp(
        path.join(tmpdir(), 'tuckaway-import-'),
      );
      const request = {
        ...input,
        fileDirectory,
        chunkDirectory,
        encryptionKey,
      };
      try {
        return await callback(
          await limitConcurrency(() => parseUpload(processPool, request)),
        );
      } finally {
        await rm(chunkDirectory, { recursive: true });
      }
    },
  };
}
