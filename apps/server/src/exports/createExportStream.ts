import type { Readable } from 'node:stream';
import { sanitizeFileName } from '@tuckaway/contract';
import type { Database } from '../db/database';
import type { FileStore } from '../files/fileStore';
import type { UploadedFile } from '../http/receiveUpload';
import type { Clock } from '../time/clock';
import { createZipWriter, type ZipWriter } from './createZipWriter';
import {
  BOOKMARKS_PATH,
  EXPORT_VERSION,
  ITEMS_PATH,
  MANIFEST_PATH,
  type ExportedFile,
  type ExportedItem,
  type ExportedSpace,
  type Manifest,
} from './exportFormat';
import { generateBookmarkHtml } from './generateBookmarkHtml';
import { iteratePages } from './iteratePages';
import {
  hasItemFile,
  listExportedCategories,
  listExportedSpaces,
  listItemRows,
  type ItemRow,
} from './queries';

// With the item id before it, the name still fits in 255 bytes.
const MAX_FILE_NAME_LENGTH = 70;

export interface ExportDependencies {
  database: Database;
  fileStore: FileStore;
  clock: Clock;
}

async function loadManifest(
  { database, clock }: ExportDependencies,
  userId: string,
): Promise<Manifest> {
  const spaces: ExportedSpace[] = [];
  for (const space of await listExportedSpaces(database, userId)) {
    const categories = await listExportedCategories(database, space.id);
    spaces.push({ ...space, categories });
  }
  return {
    version: EXPORT_VERSION,
    exportedAt: clock.getCurrentTime().toISOString(),
    spaces,
  };
}

async function* readItemRows(
  database: Database,
  userId: string,
  spaces: ExportedSpace[],
): AsyncGenerator<ItemRow> {
  for (const { id: spaceId } of spaces) {
    const pages = iteratePages(after =>
      listItemRows(database, { userId, spaceId, after }),
    );
    for await (const rows of pages) yield* rows;
  }
}

/** Yields nothing if the item was deleted during the export. */
async function* readItemFile(
  { database, fileStore }: ExportDependencies,
  itemFile: { itemId: string; fileRef: string },
): AsyncGenerator<Buffer> {
  try {
    yield* fileStore.createReadStream(itemFile.fileRef);
  } catch (error) {
    if (await hasItemFile(database, itemFile)) throw error;
  }
}

/** Queues the file behind the archive's other entries, and returns its description. */
function addItemFile(
  dependencies: ExportDependencies,
  zipWriter: ZipWriter,
  { itemId, file }: { itemId: string; file: UploadedFile },
): ExportedFile {
  const { ref: fileRef, hash, name, mimeType, size } = file;
  // The id makes the name unique, and never one that Windows reserves, such as "CON".
  const path = `files/${itemId}-${sanitizeFileName(name, MAX_FILE_NAME_LENGTH)}`;
  zipWriter.addEntry({
    path,
    // Photos, PDFs and Office files are compressed already.
    isCompressed: false,
    createContent: () => readItemFile(dependencies, { itemId, fileRef }),
  });
  const sha256 = Buffer.from(hash, 'base64url').toString('hex');
  return { path, name, mimeType, size, sha256 };
}

/** Returns the user's own items as a ZIP file. Rows and files are read only as fast as the stream is. */
export async function createExportStream(
  dependencies: ExportDependencies,
  userId: string,
): Promise<Readable> {
  const { database } = dependencies;
  const manifest = await loadManifest(dependencies, userId);
  const zipWriter = createZipWriter();

  async function* generateItemLines(): AsyncGenerator<string> {
    for await (const row of readItemRows(database, userId, manifest.spaces)) {
      const file =
        row.file &&
        addItemFile(dependencies, zipWriter, {
          itemId: row.id,
          file: row.file,
        });
      yield `${JSON.stringify({ ...row, file } satisfies ExportedItem)}\n`;
    }
    // The list of files is complete only now.
    zipWriter.endArchive();
  }

  zipWriter.addEntry({
    path: MANIFEST_PATH,
    isCompressed: true,
    createContent: () => [JSON.stringify(manifest, null, 2)],
  });
  zipWriter.addEntry({
    path: BOOKMARKS_PATH,
    isCompressed: true,
    createContent: () =>
      generateBookmarkHtml(database, userId, manifest.spaces),
  });
  zipWriter.addEntry({
    path: ITEMS_PATH,
    isCompressed: true,
    createContent: generateItemLines,
  });
  return zipWriter.output;
}
