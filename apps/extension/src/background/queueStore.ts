import { isRefusal } from '@tuckaway/contract';
import { lightPalette } from '../../../mobile/src/theme/palette';
import {
  getStoredRequest,
  readSession,
  storedQueue,
  type QueuedRequest,
  type QueueEntry,
} from '../shared/storage';

const RETRY_ALARM = 'sendQueue';
/** Chrome's shortest period. */
const RETRY_PERIOD_MINUTES = 0.5;

export function isRetryable({ error }: QueueEntry): boolean {
  return !error || !isRefusal(error);
}

/** Returns the entries of the paired account. */
export async function listEntries(): Promise<QueueEntry[]> {
  const [session, entries] = await Promise.all([
    readSession(),
    storedQueue.read(),
  ]);
  return entries.filter(entry => entry.userId === session?.userId);
}

/** An alarm starts a stopped service worker; a timer does not. */
async function updateRetryAlarm(entries: QueueEntry[]): Promise<void> {
  if (entries.some(isRetryable)) {
    await chrome.alarms.create(RETRY_ALARM, {
      periodInMinutes: RETRY_PERIOD_MINUTES,
    });
  } else {
    await chrome.alarms.clear(RETRY_ALARM);
  }
}

async function updateBadge(entries: QueueEntry[]): Promise<void> {
  const failedCount = entries.filter(entry => entry.error).length;
  await Promise.all([
    chrome.action.setBadgeBackgroundColor({
      color: lightPalette.warningContainer,
    }),
    chrome.action.setBadgeText({
      text: failedCount > 0 ? String(failedCount) : '',
    }),
  ]);
}

export async function updateAlarmAndBadge(): Promise<void> {
  const entries = await listEntries();
  await Promise.all([updateRetryAlarm(entries), updateBadge(entries)]);
}

export async function updateEntries(
  update: (entries: QueueEntry[]) => QueueEntry[],
): Promise<void> {
  await navigator.locks.request('queue', async () =>
    storedQueue.write(update(await storedQueue.read())),
  );
}

/** Keeps an entry from being replaced or discarded while it is being sent. */
export async function withEntryLock(
  entryId: string,
  operation: () => Promise<void>,
): Promise<void> {
  await navigator.locks.request(`entry:${entryId}`, operation);
}

/** Replaces an entry with the same id. The caller holds the entry's lock. */
export async function writeEntry(
  entry: QueueEntry,
  request: QueuedRequest,
): Promise<void> {
  await getStoredRequest(entry.id).write(request);
  await updateEntries(entries => [
    ...entries.filter(({ id }) => id !== entry.id),
    entry,
  ]);
}

/** The caller holds the entry's lock. */
export async function removeEntry(entryId: string): Promise<void> {
  await updateEntries(entries => entries.filter(({ id }) => id !== entryId));
  await getStoredRequest(entryId).remove();
}
