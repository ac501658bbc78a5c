import type { Reminder } from '@tuckaway/contract';
import { useState } from 'react';
import { useModal } from '../../components/useModal';

/** Holds its own copy of the reminder, which can leave a list while the sheet is open. */
export function useReminderEditor() {
  const modal = useModal();
  const [reminder, setReminder] = useState<Reminder>();

  function editReminder(nextReminder: Reminder) {
    setReminder(nextReminder);
    modal.open();
  }

  return { modal, reminder, editReminder };
}

export type ReminderEditor = ReturnType<typeof useReminderEditor>;
