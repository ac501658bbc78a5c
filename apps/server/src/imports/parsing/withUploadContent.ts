import path from 'node:path/posix';
import {
  MAX_IMPORT_ITEM_COUNT,
  MAX_IMPORT_TEXT_MEGABYTES,
  MAX_IMPORT_ZIP_MEGABYTES,
} from '@tuckaway/contract';
import type { FileStore, StoredFile } from '../../files/fileStore';
import { readIntoBuffer } from '../../files/readIntoBuffer';
import { ApiError } from '../../http/ApiError';
import type { ImportEntry } from '../importEntry';
import { assertEntryCountWithinLimit, assertSizeWithinLimit } from '../limits';
import { isZipFile, withZipArchive, type ZipArchive } from '../zipArchive';
import { parseBookmarkFile } from './parseBookmarkFile';
import { readExport } from './readExport';
import type { UploadContent } from './uploadContent';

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
async function* readBookmarkEntries(
  files: TextFile[],
  timezone: string,
): AsyncGenerator<ImportEntry> {
  let hasKnownFormat = false;
  let entryCount = 0;
  for (const { fileName, size, readContent } of files) {
    const bytes = await readIntoBuffer(readContent(), size);
    const entries = parseBookmarkFile({ bytes, timezone, fileName });
    if (!entries) continue;
    hasKnownFormat = true;
    for (const entry of entries) {
      assertEntryCountWithinLimit(++entryCount);
      yield entry;
    }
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

  const exportContent = await readExport(archive, entries);
  if (exportContent) return exportContent;

  const files = entries
    .filter(entry => BOOKMARK_FILE_PATH.test(entry.path))
    .map(entry => ({
      fileName: path.basename(entry.path),
      size: entry.size,
      readContent: () => archive.readEntry(entry),
    }));
  assertSizeWithinLimit(sumSizes(files), MAX_IMPORT_TEXT_MEGABYTES);
  return { entries: readBookmarkEntries(files, timezone) };
}

/** Recognizes the upload by its content, not its name, and keeps it open until `callback` settles. */
export async function withUploadContent<Result>(
  fileStore: FileStore,
  { upload, timezone }: { upload: StoredFile; timezone: string },
  callback: (content: UploadContent) => Promise<Result>,
): Promise<Result> {
  if (await isZipFile(fileStore, upload)) {
    return withZipArchive(fileStore, upload, async archive =>
      callback(await readArchive(archive, timezone)),
    );
  }
  const file = {
    size: upload.size,
    readContent: () => fileStore.createReadStream(upload.ref),
  };
  return callback({ entries: readBookmarkEntries([file], timezone) });
}
