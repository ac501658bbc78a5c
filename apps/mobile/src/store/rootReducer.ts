import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { api } from '../api/baseApi';
import { purchaseSlice } from '../billing/purchaseState';
import { outboxSlice } from '../offline/outbox';
import { notificationSlice } from '../reminders/notifications/notificationState';
import { clearSession, sessionSlice } from '../session/session';
import { accountCacheSlice } from './accountCache';
import { connectionSlice } from './connection';
import { importUploadSlice } from './importUpload';
import { itemCacheSlice } from './itemCache';
import { recentSearchesSlice } from './recentSearches';
import { reminderCacheSlice } from './reminderCache';
import { snackbarSlice } from './snackbar';

/** The slices that survive a restart. The session and the outbox have their own storage. */
export const PERSISTED_SLICES = [
  accountCacheSlice,
  itemCacheSlice,
  notificationSlice,
  recentSearchesSlice,
  reminderCacheSlice,
] as const;

const combinedReducer = combineSlices(
  ...PERSISTED_SLICES,
  api,
  connectionSlice,
  importUploadSlice,
  outboxSlice,
  purchaseSlice,
  sessionSlice,
  snackbarSlice,
);

/** Resets every slice when the session ends. */
export function rootReducer(
  state: ReturnType<typeof combinedReducer> | undefined,
  action: UnknownAction,
) {
  return combinedReducer(
    clearSession.match(action) ? undefined : state,
    action,
  );
}
