import {
  incomingShareRequestSchema,
  splitShareIntoSaves,
  type IncomingShareResponse,
} from '@tuckaway/contract';
import { ApiError } from '../http/ApiError';
import type { UploadedFile } from '../http/receiveUpload';
import { saveItem, type SaveItemDependencies } from '../items/saveItem';

const MAX_SAVES_PER_REQUEST = 100;

/** Commits each save separately, so a refusal keeps the saves before it. */
export async function saveIncomingShare(
  dependencies: SaveItemDependencies,
  {
    userId,
    fields,
    file,
  }: { userId: string; fields: unknown; file?: UploadedFile },
): Promise<IncomingShareResponse> {
  const { data: share, error } = incomingShareRequestSchema.safeParse(fields);
  if (error) {
    if (file) await dependencies.fileStore.deleteFile(file.ref);
    throw error;
  }

  const saves = splitShareIntoSaves({ ...share, file });
  if (saves.length === 0) {
    throw new ApiError('invalid_request', 'A share needs text or a file.');
  }
  if (saves.length > MAX_SAVES_PER_REQUEST) {
    throw new ApiError(
      'payload_too_large',
      `Share at most ${MAX_SAVES_PER_REQUEST} links at a time.`,
    );
  }

  const results = [];
  for (const save of saves) {
    results.push(await saveItem(dependencies, { userId, fields: save, file }));
  }
  return {
    itemIds: results.map(result => result.item.id),
    isDuplicate: results.every(result => result.isDuplicate),
  };
}
