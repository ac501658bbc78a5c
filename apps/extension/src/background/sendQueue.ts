import type {
  CreateItemRequest,
  CreateItemResponse,
  RequestError,
} from '@tuckaway/contract';
import { createApiClient, type ApiClient } from '../shared/apiClient';
import { toRequestError } from '../shared/requestError';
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

/** How long a new save exists only in memory. */
const MAX_UNSTORED_MS = 200;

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

async function createUploadForm(
  fields: CreateItemRequest,
  { dataUrl, fileName }: EncodedImage,
): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (typeof value === 'string') form.append(name, value);
  }
  form.append('file', await (await fetch(dataUrl)).blob(), fileName);
  return form;
}

async function sendQueuedRequest(
  api: ApiClient,
  request: QueuedRequest,
): Promise<void> {
  if (request.type === 'editNote') {
    await api.sendRequest(`/v1/items/${request.itemId}`, {
      method: 'PATCH',
      body: { body: request.body },
    });
    return;
  }

  const { fields, image } = request;
  const response = await api.fetchJson<CreateItemResponse>('/v1/items', {
    method: 'POST',
    body: image ? await createUploadForm(fields, image) : fields,
  });
  await settleLatestSave(fields.id, () => ({ status: 'saved', ...response }));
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
    await sendQueuedRequest(createApiClient(token), request);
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

/** Stores the entry only if its first attempt fails or is slow, since the writes would delay the popup. */
export function sendNewEntry(
  token: string,
  entry: QueueEntry,
  request: QueuedRequest,
): Promise<void> {
  return withEntryLock(entry.id, async () => {
    const attempt = attemptRequest(token, request);
    const isAccepted = await Promise.race([
      attempt.then(error => !error),
      new Promise<boolean>(resolve =>
        setTimeout(resolve, MAX_UNSTORED_MS, false),
      ),
    ]);
    if (isAccepted) return;

    await writeEntry(entry, request);
    await recordAttempt(entry.id, await attempt);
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
