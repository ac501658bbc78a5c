import type { CreateItemResponse } from '@tuckaway/contract';
import { toFormData, type AxiosInstance } from 'axios';
import { createHttpClient } from '../shared/httpClient';
import { toRequestError } from '../shared/phoneModules';
import {
  readSession,
  storedLatestSave,
  type ClipPreview,
  type SaveState,
} from '../shared/storage';
import type { Clip } from './clips';
import {
  getStoredRequest,
  isRetryable,
  listEntries,
  removeEntry,
  updateAlarmAndBadge,
  updateEntries,
  withEntryLock,
  type QueuedRequest,
} from './queueStore';

/** Updates the popup's save if it is `saveId` and still pending. */
async function settleLatestSave(
  saveId: string,
  getState: (preview: ClipPreview) => SaveState,
): Promise<void> {
  const latestSave = await storedLatestSave.read();
  if (latestSave?.saveId === saveId && latestSave.state.status === 'pending') {
    await storedLatestSave.write({
      saveId,
      state: getState(latestSave.state.preview),
    });
  }
}

async function decodeImage({
  dataUrl,
  fileName,
}: NonNullable<Clip['image']>): Promise<File> {
  const blob = await (await fetch(dataUrl)).blob();
  return new File([blob], fileName, { type: blob.type });
}

async function sendRequest(
  client: AxiosInstance,
  request: QueuedRequest,
): Promise<void> {
  if (request.type === 'editNote') {
    await client.patch(`/v1/items/${request.itemId}`, { body: request.body });
    return;
  }

  const { fields, image } = request;
  const body = image
    ? toFormData({ ...fields, file: await decodeImage(image) })
    : fields;
  const { data } = await client.post<CreateItemResponse>('/v1/items', body);
  await settleLatestSave(fields.id, () => ({ status: 'saved', ...data }));
}

/**
 * Makes one attempt, and records a failure on the entry. A repeat after a lost
 * response is harmless, because the item's id is the request's idempotency key.
 */
export function sendEntry(entryId: string): Promise<void> {
  return withEntryLock(entryId, async () => {
    const [session, entries, request] = await Promise.all([
      readSession(),
      listEntries(),
      getStoredRequest(entryId).read(),
    ]);
    if (!session || !request || !entries.some(({ id }) => id === entryId))
      return;

    try {
      await sendRequest(createHttpClient(session.token), request);
      await removeEntry(entryId);
    } catch (cause) {
      const error = toRequestError(cause);
      await updateEntries(queue =>
        queue.map(entry =>
          entry.id === entryId ? { ...entry, error } : entry,
        ),
      );
    }
  });
}

/** Does nothing while an earlier call is running. */
export async function sendQueue(): Promise<void> {
  await navigator.locks.request(
    'sendQueue',
    { ifAvailable: true },
    async lock => {
      if (!lock) return;
      // A browser restart clears the badge, and may clear the alarm.
      await updateAlarmAndBadge();
      for (const entry of (await listEntries()).filter(isRetryable)) {
        await sendEntry(entry.id);
      }
    },
  );
}

export function discardEntry(entryId: string): Promise<void> {
  return withEntryLock(entryId, async () => {
    await settleLatestSave(entryId, preview => ({
      status: 'discarded',
      preview,
    }));
    await removeEntry(entryId);
  });
}
