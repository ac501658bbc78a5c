import type { Reminder } from '@tuckaway/contract';
import { useEffect, useEffectEvent } from 'react';
import { useLazyGetReminderQuery } from '../../api/reminders';
import { toRequestError } from '../../api/requestError';
import { useAppDispatch } from '../../store/hooks';
import { showSnackbar } from '../../store/snackbar';

/** Loads the reminder that a deep link names, which may be on no loaded page. */
export function useLinkedReminder(
  reminderId: string | undefined,
  onLoad: (reminder: Reminder) => void,
): void {
  const dispatch = useAppDispatch();
  const [getReminder] = useLazyGetReminderQuery();

  const loadReminder = useEffectEvent(async (id: string) => {
    try {
      onLoad(await getReminder(id).unwrap());
    } catch (error) {
      dispatch(showSnackbar({ text: toRequestError(error).message }));
    }
  });

  useEffect(() => {
    if (reminderId) void loadReminder(reminderId);
  }, [reminderId]);
}
