import { hasSaveQuota } from '../offline/hasSaveQuota';
import { selectOperations, type SaveOperation } from '../offline/outbox';
import { selectSession } from '../session/session';
import { selectUser } from '../store/accountCache';
import { selectIsOffline } from '../store/connection';
import type { AppStore, RootState } from '../store/types';
import { waitForState } from '../store/waitForState';

/** The saves are already on disk, so a slow server need not hold the user longer. */
const OUTCOME_TIMEOUT_MS = 4_000;

export type SaveOutcome =
  | { status: 'saved' | 'duplicate' | 'sending' | 'offline' | 'limitReached' }
  | { status: 'refused'; message: string };

export function selectIsQuotaExhausted(state: RootState): boolean {
  const user = selectUser(state);
  return user !== undefined && !hasSaveQuota(user.usage);
}

function selectSaveOutcome(
  state: RootState,
  itemIds: Set<string>,
): SaveOutcome {
  // A 401 empties the state, and the saves stay on disk until the next sign-in.
  if (!selectSession(state)) return { status: 'sending' };

  const unsentSaves = selectOperations(state).filter(
    (operation): operation is SaveOperation =>
      operation.type === 'save' && itemIds.has(operation.itemId),
  );
  if (unsentSaves.length === 0) {
    const { adoptedIds } = state.itemCache;
    const isDuplicate = [...itemIds].every(id => id in adoptedIds);
    return { status: isDuplicate ? 'duplicate' : 'saved' };
  }

  const failure = unsentSaves.find(save => save.failure)?.failure;
  if (failure?.code === 'save_limit_reached') return { status: 'limitReached' };
  if (failure) return { status: 'refused', message: failure.message };
  return { status: selectIsOffline(state) ? 'offline' : 'sending' };
}

/** Waits briefly for the server's answer to queued saves. Without one, the cached usage predicts a refusal. */
export async function waitForSaveOutcome(
  store: AppStore,
  itemIds: Set<string>,
): Promise<SaveOutcome> {
  await waitForState(store, {
    until: state => selectSaveOutcome(state, itemIds).status !== 'sending',
    timeoutMs: OUTCOME_TIMEOUT_MS,
  });

  const state = store.getState();
  const outcome = selectSaveOutcome(state, itemIds);
  const isUnanswered =
    outcome.status === 'sending' || outcome.status === 'offline';
  return isUnanswered && selectIsQuotaExhausted(state)
    ? { status: 'limitReached' }
    : outcome;
}
