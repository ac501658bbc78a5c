import { createSelector } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useDeviceServices } from '../device/deviceServices';
import type { ShareExtensionAccount } from '../device/shareExtension';
import { selectSession } from '../session/session';
import { selectSpaces, selectUser } from '../store/accountCache';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useIsForeground } from '../sync/useIsForeground';
import { importPendingShares } from './importPendingShares';

const selectExtensionAccount = createSelector(
  [selectSession, selectUser, selectSpaces],
  (session, user, spaces): ShareExtensionAccount | null => {
    if (!session || !user || !spaces) return null;
    const { saveCount, saveLimit, savesResetAt } = user.usage;
    return {
      userId: session.userId,
      token: session.token,
      spaces: spaces.map(({ id, name }) => ({ id, name })),
      remainingSaveCount:
        saveLimit === null ? null : Math.max(saveLimit - saveCount, 0),
      savesResetAt,
    };
  },
);

/** Gives the iOS share extension the account and collects its unsent shares. It draws nothing. */
export default function ShareExtensionSync() {
  const { shareExtension } = useDeviceServices();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectExtensionAccount);
  const isForeground = useIsForeground();
  const userId = account?.userId;

  useEffect(() => {
    void shareExtension?.publishAccount(account);
  }, [shareExtension, account]);

  useEffect(() => {
    if (shareExtension && userId && isForeground) {
      void dispatch(importPendingShares(shareExtension));
    }
  }, [dispatch, shareExtension, userId, isForeground]);

  return null;
}
