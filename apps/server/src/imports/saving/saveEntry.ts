import { randomUUID } from 'node:crypto';
import { MAX_TAGS_PER_ITEM, type Item } from '@tuckaway/contract';
import type { UserRecord } from '../../account/user';
import { lockSpaceCategories } from '../../categories/queries';
import type { Transaction } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import type { UploadedFile } from '../../http/receiveUpload';
import { editItemText } from '../../items/editItemText';
import { setItemLike } from '../../items/editQueries';
import type { NewItem } from '../../items/newItem';
import { storeItem } from '../../items/storeItem';
import type { ImportedItem } from '../importEntry';
import type { StagedEntry } from './batchQueries';
import { restoreItem } from './restoreItem';

export interface PreparedEntry extends StagedEntry {
  /** The item's file, already in the file store. */
  file?: UploadedFile;
}

export type SaveOutcome =
  | { type: 'created'; itemId: string }
  | { type: 'duplicate' }
  | { type: 'failed'; reason: string };

interface SaveContext {
  /** From `lockUser`. */
  user: UserRecord;
  now: Date;
}

function mergeTags(tags: string[], addedTags: string[] = []): string[] {
  return [...new Set([...tags, ...addedTags])].slice(0, MAX_TAGS_PER_ITEM);
}

function buildNewItem(
  { liked, restored, ...fields }: ImportedItem,
  { spaceId, categoryTarget, file }: PreparedEntry,
): NewItem {
  return {
    ...fields,
    id: randomUUID(),
    savedVia: 'import',
    spaceId,
    tags: mergeTags(fields.tags, categoryTarget?.tags),
    // A new link cannot have a file, so `restoreItem` attaches its copy of the linked document.
    file: fields.kind === 'link' ? undefined : file,
  };
}

/** A link that is in two bookmark folders gets the tags of both. */
async function addMissingTags(
  transaction: Transaction,
  item: Item,
  { userId, addedTags }: { userId: string; addedTags: string[] },
): Promise<void> {
  const tags = mergeTags(item.tags, addedTags);
  if (item.canEdit && tags.length > item.tags.length) {
    await editItemText(transaction, {
      userId,
      itemId: item.id,
      edit: { tags },
    });
  }
}

async function saveImportedItem(
  transaction: Transaction,
  importedItem: ImportedItem,
  { user, now, ...entry }: PreparedEntry & SaveContext,
): Promise<SaveOutcome> {
  const userId = user.id;
  const { tags, liked, restored } = importedItem;
  const newItem = buildNewItem(importedItem, entry);
  // `restoreItem` assigns a category.
  if (restored) await lockSpaceCategories(transaction, entry.spaceId);
  const { item, isDuplicate } = await storeItem(transaction, {
    user,
    newItem,
    now,
  });

  if (liked) await setItemLike(transaction, { userId, itemId: item.id, liked });
  if (restored && !isDuplicate) {
    await restoreItem(transaction, item, {
      state: restored,
      categoryTarget: entry.categoryTarget,
      file: entry.file,
    });
  }
  if (!restored && isDuplicate)
    await addMissingTags(transaction, item, { userId, addedTags: tags });
  return isDuplicate
    ? { type: 'duplicate' }
    : { type: 'created', itemId: item.id };
}

export async function saveEntry(
  transaction: Transaction,
  preparedEntry: PreparedEntry,
  context: SaveContext,
): Promise<SaveOutcome> {
  const { entry, isSavedNote, file } = preparedEntry;
  if ('failureReason' in entry)
    return { type: 'failed', reason: entry.failureReason };
  if (isSavedNote) return { type: 'duplicate' };
  if (entry.item.file && !file && entry.item.kind !== 'link') {
    return {
      type: 'failed',
      reason: 'Its file is missing from the export, or damaged.',
    };
  }

  try {
    return await saveImportedItem(transaction, entry.item, {
      ...preparedEntry,
      ...context,
    });
  } catch (error) {
    // `storeItem` refuses before it writes, so the transaction can continue.
    if (error instanceof ApiError)
      return { type: 'failed', reason: error.message };
    throw error;
  }
}
