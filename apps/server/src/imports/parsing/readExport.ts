import path from 'node:path/posix';
import { BYTES_PER_MEGABYTE, sanitizeText } from '@tuckaway/contract';
import {
  ITEMS_PATH,
  MANIFEST_PATH,
  MAX_PATH_LENGTH,
} from '../../exports/exportFormat';
import { readIntoBuffer } from '../../files/readIntoBuffer';
import type { ImportEntry } from '../importEntry';
import type { ZipArchive, ZipEntry } from '../zipArchive';
import {
  createExportError,
  parseItemLines,
  parseManifest,
} from './parseExport';
import type { UploadContent } from './uploadContent';

const BLOCK_BYTES = 2 * BYTES_PER_MEGABYTE;
// More than the largest manifest, or the largest item with every character escaped.
const MAX_JSON_BYTES = 64 * BYTES_PER_MEGABYTE;

function assertJsonWithinLimit(byteCount: number, fileName: string): void {
  if (byteCount > MAX_JSON_BYTES)
    throw createExportError(`${fileName} is damaged`);
}

/** Regroups `content` into blocks of whole lines. */
async function* readLineBlocks(
  content: AsyncIterable<Buffer>,
): AsyncGenerator<Buffer> {
  let buffers: Buffer[] = [];
  let byteCount = 0;
  for await (const buffer of content) {
    const lineEnd = buffer.lastIndexOf('\n') + 1;
    if (byteCount >= BLOCK_BYTES && lineEnd > 0) {
      yield Buffer.concat([...buffers, buffer.subarray(0, lineEnd)]);
      buffers = [buffer.subarray(lineEnd)];
      byteCount = buffer.length - lineEnd;
    } else {
      buffers.push(buffer);
      byteCount += buffer.length;
      assertJsonWithinLimit(byteCount, ITEMS_PATH);
    }
  }
  yield Buffer.concat(buffers);
}

async function* readItemEntries(
  content: AsyncIterable<Buffer>,
): AsyncGenerator<ImportEntry> {
  let firstLineNumber = 1;
  for await (const bytes of readLineBlocks(content)) {
    const { entries, nextLineNumber } = parseItemLines({
      bytes,
      firstLineNumber,
    });
    firstLineNumber = nextLineNumber;
    yield* entries;
  }
}

/** An export that was unpacked and packed again is inside a directory, and macOS decomposes its names. */
function listRelativeEntries(
  entries: ZipEntry[],
  manifestEntry: ZipEntry,
): ZipEntry[] {
  const directory = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  return entries
    .filter(entry => entry.path.startsWith(directory))
    .map(entry => ({
      ...entry,
      path: sanitizeText(entry.path.slice(directory.length)).normalize('NFC'),
    }))
    .filter(entry => entry.path.length <= MAX_PATH_LENGTH);
}

/** Returns nothing if the archive is not a Tuckaway export. */
export async function readExport(
  archive: ZipArchive,
  entries: ZipEntry[],
): Promise<UploadContent | undefined> {
  const manifestEntry = entries.find(
    entry => path.basename(entry.path) === MANIFEST_PATH,
  );
  if (!manifestEntry) return undefined;

  assertJsonWithinLimit(manifestEntry.size, MANIFEST_PATH);
  const { spaces } = parseManifest(
    await readIntoBuffer(archive.readEntry(manifestEntry), manifestEntry.size),
  );
  const files = listRelativeEntries(entries, manifestEntry);
  const itemsEntry = files.find(entry => entry.path === ITEMS_PATH);
  if (!itemsEntry) throw createExportError(`${ITEMS_PATH} is missing`);
  return {
    spaces,
    files,
    entries: readItemEntries(archive.readEntry(itemsEntry)),
  };
}
