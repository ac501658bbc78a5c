import {
  collapseWhitespace,
  MAX_TEXT_LENGTH,
  sanitizeText,
  truncateText,
} from '@tuckaway/contract';
import type { Database } from '../../db/database';
import type { FileStore } from '../../files/fileStore';
import { hashUrl } from '../../items/normalizeUrl';
import { indexItemKeywords } from '../../search/indexing/indexItemKeywords';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_EXTRACTED_TITLE_LENGTH,
  type ExtractedContent,
} from './extractedContent';
import { updateExtractedColumns, type ExtractedColumns } from './queries';

export interface StorageDependencies {
  database: Database;
  fileStore: FileStore;
}

function prepareText(text: string | undefined, maxLength: number) {
  return truncateText(sanitizeText(text ?? '').trim(), maxLength) || undefined;
}

function prepareLine(text = '') {
  return prepareText(collapseWhitespace(text), MAX_EXTRACTED_TITLE_LENGTH);
}

function getValueColumns(content: ExtractedContent): ExtractedColumns {
  return {
    ...content,
    title: prepareLine(content.title),
    fallbackTitle: prepareLine(content.fallbackTitle),
    fileName: prepareLine(content.file?.name),
    description: prepareText(content.description, MAX_DESCRIPTION_LENGTH),
    pageText: prepareText(content.pageText, MAX_TEXT_LENGTH),
    ocrText: prepareText(content.ocrText, MAX_TEXT_LENGTH),
    resolvedUrlHash: content.resolvedUrl && hashUrl(content.resolvedUrl),
  };
}

function hasIndexedText(content: ExtractedContent): boolean {
  const { title, fallbackTitle, description, pageText, ocrText } = content;
  return [title, fallbackTitle, description, pageText, ocrText].some(Boolean);
}

/** A database trigger deletes the files that the new ones replace. Returns false if the item is gone. */
export async function storeExtractedContent(
  { database, fileStore }: StorageDependencies,
  itemId: string,
  content: ExtractedContent,
): Promise<boolean> {
  const [thumbnail, file] = await Promise.all([
    content.thumbnail && fileStore.writeFile(content.thumbnail),
    content.file && fileStore.writeFile(content.file.bytes),
  ]);
  const isStored = await database.runTransaction(async transaction => {
    const item = await updateExtractedColumns(transaction, itemId, {
      ...getValueColumns(content),
      thumbnailRef: thumbnail?.ref,
      fileRef: file?.ref,
      fileHash: file?.hash,
      fileSize: file?.size,
    });
    if (item && hasIndexedText(content))
      await indexItemKeywords(transaction, item);
    return item !== undefined;
  });

  if (!isStored && thumbnail) await fileStore.deleteFile(thumbnail.ref);
  if (!isStored && file) await fileStore.deleteFile(file.ref);
  return isStored;
}
