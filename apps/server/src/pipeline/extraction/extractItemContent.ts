import { readIntoBuffer } from '../../files/readIntoBuffer';
import type { Extraction, ExtractionServices } from './extractedContent';
import { extractUpload } from './extractUpload';
import {
  assertLargeContentAllowed,
  MAX_ORDINARY_FILE_BYTES,
} from './largeContent';
import { extractLink } from './pages/extractLink';
import { findExtractionInput, type ExtractionInput } from './queries';
import {
  storeExtractedContent,
  type StorageDependencies,
} from './storeExtractedContent';

export type ExtractionDependencies = ExtractionServices & StorageDependencies;

async function* extractContent(
  dependencies: ExtractionDependencies,
  item: ExtractionInput,
): Extraction {
  if (item.kind === 'link' && item.url) {
    yield* extractLink(dependencies, { ...item, url: item.url });
    return;
  }
  if (!item.fileRef || !item.fileSize) {
    throw new Error(`Item of kind ${item.kind} has no stored file.`);
  }
  if (item.fileSize > MAX_ORDINARY_FILE_BYTES)
    assertLargeContentAllowed(dependencies);
  const stream = dependencies.fileStore.createReadStream(item.fileRef);
  const file = {
    bytes: await readIntoBuffer(stream, item.fileSize),
    name: item.fileName ?? '',
    mimeType: item.fileMimeType ?? '',
  };
  yield* extractUpload(dependencies, file, item.kind);
}

/**
 * The pipeline's first step: stores the title, text and thumbnail of a link or
 * file. It can run again, and what it stored before an error stays stored.
 */
export async function extractItemContent(
  dependencies: ExtractionDependencies,
  itemId: string,
): Promise<void> {
  const item = await findExtractionInput(dependencies.database, itemId);
  if (!item || item.kind === 'note') return;

  for await (const content of extractContent(dependencies, item)) {
    const isStored = await storeExtractedContent(dependencies, itemId, content);
    if (!isStored) return;
  }
}

/** Stores only the thumbnail, and leaves the item's title and text as they are. */
export async function extractItemThumbnail(
  dependencies: ExtractionDependencies,
  itemId: string,
): Promise<void> {
  const item = await findExtractionInput(dependencies.database, itemId);
  if (!item || item.kind === 'note') return;

  for await (const { thumbnail } of extractContent(dependencies, item)) {
    if (!thumbnail) continue;
    await storeExtractedContent(dependencies, itemId, { thumbnail });
    return;
  }
}
