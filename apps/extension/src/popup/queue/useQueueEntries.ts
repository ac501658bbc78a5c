import { storedQueue, type QueueEntry } from '../../shared/storage';
import { useSession } from '../SessionProvider';
import { useStoredValue } from '../useStoredValue';

/** Returns the unsent entries of the paired account. */
export function useQueueEntries(): QueueEntry[] {
  const { userId } = useSession();
  const entries = useStoredValue(storedQueue) ?? [];
  return entries.filter(entry => entry.userId === userId);
}
