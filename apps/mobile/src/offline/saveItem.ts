import {
  createItemRequestSchema,
  MAX_FILE_BYTES,
  MAX_FILE_MEGABYTES,
  type CreateItemRequest,
} from '@tuckaway/contract';
import type { LocalFile } from '../device/files';
import { selectSession } from '../session/session';
import { selectUser } from '../store/accountCache';
import type { AppThunk } from '../store/types';
import { hasSaveQuota } from './hasSaveQuota';
import {
  addStoredOperations,
  selectQueuedSave,
  type SaveOperation,
} from './outbox';
import { createOperation } from './outboxActions';
import { SaveError } from './saveError';

export interface NewSave extends Omit<CreateItemRequest, 'id'> {
  /**
   * Set for content that the app already holds, such as a share. Such a save
   * is queued even when the quota is used up, and at most once.
   */
  id?: string;
  file?: LocalFile;
}

function parseRequest(input: CreateItemRequest): SaveOperation['request'] {
  const { data: request, error } = createItemRequestSchema.safeParse(input);
  if (error) throw new SaveError('invalid_request', error.issues[0]?.message);
  return {
    ...request,
    savedAt: new Date(request.savedAt ?? Date.now()).toISOString(),
  };
}

/**
 * Queues a save of any kind, online or not. Resolves with the item's id once
 * the save and a copy of its file are on disk. Rejects with a `RequestError`.
 */
export function saveItem({
  id,
  file,
  ...fields
}: NewSave): AppThunk<Promise<string>> {
  return async (dispatch, getState, { services, outboxStorage }) => {
    const request = parseRequest({
      ...fields,
      id: id ?? services.randomIds.createId(),
    });
    if (file && file.size > MAX_FILE_BYTES) {
      throw new SaveError(
        'payload_too_large',
        `Files can be up to ${MAX_FILE_MEGABYTES} MB.`,
      );
    }
    const usage = selectUser(getState())?.usage;
    if (!id && usage && !hasSaveQuota(usage)) {
      throw new SaveError('save_limit_reached', 'Monthly limit reached.');
    }
    if (selectQueuedSave(getState(), request.id)) return request.id;

    const operation: SaveOperation = dispatch(
      createOperation({
        id: request.id,
        type: 'save',
        itemId: request.id,
        request,
        file: file
          ? { name: file.name, mimeType: file.mimeType, size: file.size }
          : null,
        failure: null,
      }),
    );
    try {
      if (file) await services.files.copyToQueue(request.id, file);
      await outboxStorage.writeOperation(operation);
    } catch {
      await services.files.deleteQueuedFile(request.id);
      throw new SaveError(
        null,
        "Couldn't store this on your phone. Free up some space and try again.",
      );
    }

    if (selectSession(getState())?.userId === operation.userId) {
      dispatch(addStoredOperations([operation]));
    }
    return request.id;
  };
}
