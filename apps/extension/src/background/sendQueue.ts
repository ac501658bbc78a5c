import type { CreateItemResponse } from '@tuckaway/contract';
import { toFormData, type AxiosInstance } from 'axios';
import { createHttpClient } from '../shared/httpClient';
import { toRequestError, type RequestError } from '../shared/phoneModules';
import {
  getStoredRequest,
  readSession,
  storedLatestSave,
  type ClipPreview,
  type EncodedImage,
  type QueuedRequest,
  type QueueEntry,
  type SaveState,
} from '../shared/storage';
import {
  isRetryable,
  listEntries,
  removeEntry,
  updateAlarmAndBadge,
  updateEntries,
  withEntryLock,
  writeEntry,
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

async function decodeImage({ dataUrl, fileName }: EncodedImage): Promise<File> {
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
 * Returns the error of a failed attempt. A repeat after a lost response is
 * harmless, because the item's id is the request's idempotency key.
 */
async function attemptRequest(
  token: string,
  request: QueuedRequest,
): Promise<RequestError | undefined> {
  try {
    await sendRequest(createHttpClient(token), request);
    return undefined;
  } catch (error) {
    return toRequestError(error);
  }
}

function recordAttempt(
  entryId: string,
  error: RequestError | undefined,
): Promise<void> {
  if (!error) return removeEntry(entryId);
  return updateEntries(entries =>
    entries.map(entry => (entry.id === entryId ? { ...entry, error } : entry)),
  );
}

/** The first attempt runs during the write to storage, which would otherwise delay it. */
export function sendNewEntry(
  token: string,
  entry: QueueEntry,
  request: QueuedRequest,
): Promise<void> {
  return withEntryLock(entry.id, async () => {
    const [error] = await Promise.all([
      attemptRequest(token, request),
      writeEntry(entry, request),
    ]);
    await recordAttempt(entry.id, error);
  });
}

/** Does nothing unless the paired account has an entry with `entryId`. */
export function sendEntry(entryId: string): Promise<void> {
  return withEntryLock(entryId, async () => {
    const [session, entries, request] = await Promise.all([
      readSession(),
      listEntries(),
      getStoredRequest(entryId).read(),
    ]);
    if (session && request && entries.some(({ id }) => id === entryId)) {
      await recordAttempt(
        entryId,
        await attemptRequest(session.token, request),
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
