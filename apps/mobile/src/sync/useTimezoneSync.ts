import { useEffect, useEffectEvent } from 'react';
import { useAccount, useUpdateAccountMutation } from '../api/account';
import { selectIsOffline } from '../store/connection';
import { useAppSelector } from '../store/hooks';
import { getDeviceTimezone } from '../utils/getDeviceTimezone';
import { useIsForeground } from './useIsForeground';

/** Sends the device's time zone, if it has changed, whenever the app comes online. */
export function useTimezoneSync(): void {
  const { data: user } = useAccount();
  const [updateAccount] = useUpdateAccountMutation();
  const isForeground = useIsForeground();
  const isOffline = useAppSelector(selectIsOffline);

  // Reacting to `user` would make two devices in different zones overwrite
  // each other's value without end.
  const sendTimezone = useEffectEvent(() => {
    const timezone = getDeviceTimezone();
    if (user?.timezone !== timezone) void updateAccount({ timezone });
  });

  useEffect(() => {
    if (isForeground && !isOffline) sendTimezone();
  }, [isForeground, isOffline]);
}
