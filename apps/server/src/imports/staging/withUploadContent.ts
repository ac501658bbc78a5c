import path from 'node:path/posix';
import {
  MAX_IMPORT_ITEM_COUNT,
  MAX_IMPORT_TEXT_MEGABYTES,
  MAX_IMPORT_ZIP_MEGABYTES,
} from '@tuckaway/contract';
import type { FileStore, StoredFile } from '../../files/fileStore';
import { readIntoSharedMemory } from '../../files/readIntoSharedMemory';
import { ApiError } from '../../http/ApiError';
import type { ImportDependencies } from '../dependencies';
import { assertSizeWithinLimit } from '../limits';
import type { EntryChunk, ImportParser } from '../parsing/importParser';
import { withZipArchive, type ZipArchive } from '../zipArchive';
import { readExport } from './readExport';
import type { UploadContent } from './uploadContent';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
// One file for each item, and as many again for the metadata that macOS adds.
const MAX_ZIP_ENTRY_COUNT = 2 * MAX_IMPORT_ITEM_COUNT;
const BOOKMARK_FILE_PATH = /\.(csv|tsv|html?)$/i;

interface TextFile {
  fileName?: string;
  size: number;
  readContent: () => AsyncIterable<Buffer>;
}

function sumSizes(files: { size: number }[]): number {
  return files.reduce((byteCount, { size }) => byteCount + size, 0);
}

/** Skips the files in an unknown format, and throws if all are. */
async function* readBookmarkChunks(
  importParser: ImportParser,
  files: TextFile[],
  timezone: string,
): AsyncGenerator<EntryChunk> {
  assertSizeWithinLimit(sumSizes(files), MAX_IMPORT_TEXT_MEGABYTES);
  let hasKnownFormat = false;
  for (const { fileName, size, readContent } of files) {
    const bytes = await readIntoSharedMemory(readContent(), size);
    const chunks = await importParser.readBookmarkFile({
      bytes,
      timezone,
      fileName,
    });
    if (!chunks) continue;
    hasKnownFormat = true;
    yield* chunks;
  }
  if (!hasKnownFormat) {
    throw new ApiError(
      'invalid_request',
      "Tuckaway can't read this kind of file. Choose a browser's bookmarks (HTML), a CSV file with a URL column, or a Tuckaway export (ZIP).",
    );
  }
}

/** Checks the declared sizes before it inflates anything. */
async function readArchive(
  importParser: ImportParser,
  archive: ZipArchive,
  timezone: string,
): Promise<UploadContent> {
  if (archive.entryCount > MAX_ZIP_ENTRY_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `This ZIP file holds more than the limit of ${MAX_ZIP_ENTRY_COUNT.toLocaleString('en-US')} files.`,
    );
  }
  const entries = await archive.listEntries();
  assertSizeWithinLimit(sumSizes(entries), MAX_IMPORT_ZIP_MEGABYTES);

  const exportContent = await readExport(importParser, archive, entries);
  if (exportContent) return exportContent;

  const files = entries
    .filter(entry => BOOKMARK_FILE_PATH.test(entry.path))
    .map(entry => ({
      fileName: path.basename(entry.path),
      size: entry.size,
      readContent: () => archive.readEntry(entry),
    }));
  return { chunks: readBookmarkChunks(importParser, files, timezone) };
}

async function isZipFile(
  fileStore: FileStore,
  { ref, size }: StoredFile,
): Promise<boolean> {
  const file = await fileStore.openFile(ref);
  try {
    const start = await file.readRange(0, Math.min(size, ZIP_SIGNATURE.length));
    return start.equals(ZIP_SIGNATURE);
  } finally {
    await file.close();
  }
}

/** Recognizes the upload by its content, not its name, and keeps it open until `callback` settles. */
export async function withUploadContent<Result>(
  { fileStore, importParser }: ImportDependencies,
  { upload, timezone }: { upload: StoredFile; timezone: string },
  callback: (content: UploadContent) => Promise<Result>,
): Promise<Result> {
  if (upload.size === 0)
    throw new ApiError('invalid_request', 'This file is empty.');
  if (await isZipFile(fileStore, upload)) {
    return withZipArchive(fileStore, upload, async archive =>
      callback(await readArchive(importParser, archive, timezone)),
    );
  }
  const file = {
    size: upload.size,
    readContent: () => fileStore.createReadStream(upload.ref),
  };
  return callback({
    chunks: readBookmarkChunks(importParser, [file], timezone),
  });
}
