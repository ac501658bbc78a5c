import type { ErrorCode } from '@tuckaway/contract';
import type { ExportedSpace } from '../../exports/exportFormat';
import { createEncryptedFileStore } from '../../files/createEncryptedFileStore';
import type { FileStore, StoredFile } from '../../files/fileStore';
import { ApiError } from '../../http/ApiError';
import { serveTasks } from '../../threads/serveTasks';
import { withUploadContent } from './withUploadContent';

// A chunk ends with the value that takes it past this many characters.
const CHUNK_LENGTH = 500_000;

export interface ParseRequest {
  upload: StoredFile;
  timezone: string;
  fileDirectory: string;
  /** Receives the chunks, encrypted like the upload. */
  chunkDirectory: string;
  encryptionKey: Buffer;
}

/** An error loses its class between processes, so a refusal is returned as data. */
export type ParseResult =
  | {
      spaces: ExportedSpace[];
      entryChunkRefs: string[];
      fileChunkRefs: string[];
    }
  | { refusal: { code: ErrorCode; message: string } };

type Values = AsyncIterable<object> | object[];

async function* serializeChunks(values: Values): AsyncGenerator<string> {
  let elements = '';
  for await (const value of values) {
    if (elements) elements += ',';
    elements += JSON.stringify(value);
    if (elements.length > CHUNK_LENGTH) {
      yield `[${elements}]`;
      elements = '';
    }
  }
  if (elements) yield `[${elements}]`;
}

async function writeChunks(chunkStore: FileStore, values: Values) {
  const refs: string[] = [];
  for await (const chunk of serializeChunks(values)) {
    const { ref } = await chunkStore.writeFile(Buffer.from(chunk));
    refs.push(ref);
  }
  return refs;
}

async function parseUpload(request: ParseRequest): Promise<ParseResult> {
  const { fileDirectory, chunkDirectory, encryptionKey } = request;
  const fileStore = createEncryptedFileStore(fileDirectory, encryptionKey);
  const chunkStore = createEncryptedFileStore(chunkDirectory, encryptionKey);
  try {
    return await withUploadContent(
      fileStore,
      request,
      async ({ entries, spaces = [], files = [] }) => ({
        spaces,
        entryChunkRefs: await writeChunks(chunkStore, entries),
        fileChunkRefs: await writeChunks(chunkStore, files),
      }),
    );
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { code: error.code, message: error.message } };
  }
}

await serveTasks({ parseUpload });
