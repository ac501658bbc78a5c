import {
  createItemRequestSchema,
  extensionSaveRequestSchema,
} from '@tuckaway/contract';
import { ZodError } from 'zod';
import type { Database } from '../db/database';
import type { FileStore } from '../files/fileStore';
import { ApiError } from '../http/ApiError';
import type { UploadedFile } from '../http/receiveUpload';
import type { Clock } from '../time/clock';
import { assertImageWithinLimit } from './assertImageWithinLimit';
import { createItem, type CreateItemResult } from './createItem';

export interface SaveItemDependencies {
  database: Database;
  fileStore: FileStore;
  clock: Clock;
}

/** Validates and saves a client's request, and deletes its upload unless a new item keeps it. */
export async function saveItem(
  { database, fileStore, clock }: SaveItemDependencies,
  {
    userId,
    fields,
    file,
    isExtension = false,
  }: {
    userId: string;
    fields: unknown;
    file?: UploadedFile;
    isExtension?: boolean;
  },
): Promise<CreateItemResult> {
  const schema = isExtension
    ? extensionSaveRequestSchema
    : createItemRequestSchema;
  try {
    const newItem = { ...schema.parse(fields), file };
    if (file?.mimeType.startsWith('image/'))
      await assertImageWithinLimit(fileStore, file);
    const result = await database.runTransaction(transaction =>
      createItem(transaction, { userId, newItem, now: clock.getCurrentTime() }),
    );
    if (file && !result.isCreated) await fileStore.deleteFile(file.ref);
    return result;
  } catch (error) {
    // After any other error the commit may have succeeded, so the file stays.
    const isRefusal = error instanceof ApiError || error instanceof ZodError;
    if (file && isRefusal) await fileStore.deleteFile(file.ref);
    throw error;
  }
}
