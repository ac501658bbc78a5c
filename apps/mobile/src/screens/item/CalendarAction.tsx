import type { Item } from '@tuckaway/contract';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import ActionTile from '../../components/ActionTile';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useModal } from '../../components/useModal';
import { useDeviceServices } from '../../device/deviceServices';
import { buildCalendarEvent } from '../../reminders/buildCalendarEvent';
import { formatReminderTime } from '../../reminders/reminderTimes';
import { useItemReminders } from '../../reminders/useReminderList';
import { useAppDispatch } from '../../store/hooks';
import { showSnackbar } from '../../store/snackbar';

export default function CalendarAction({ item }: { item: Item }) {
  const { appInfo, calendar, systemSettings } = useDeviceServices();
  const dispatch = useAppDispatch();
  const permissionDialog = useModal();
  const [nextReminder] = useItemReminders(item.id);
  const [isAdding, setIsAdding] = useState(false);

  async function addEvent() {
    const event = buildCalendarEvent(item, {
      nextReminder,
      apiUrl: appInfo.apiUrl,
      now: new Date(),
    });
    const textsByOutcome = {
      added: `Added to your calendar: ${formatReminderTime(event.startsAt)}`,
      unavailable: 'Set up a calendar on this phone first, then try again.',
      failed: "Couldn't add this to your calendar. Try again.",
    };

    setIsAdding(true);
    const outcome = await calendar
      .addEvent(event)
      .catch(() => 'failed' as const);
    setIsAdding(false);
    if (outcome === 'denied') permissionDialog.open();
    else dispatch(showSnackbar({ text: textsByOutcome[outcome] }));
  }

  return (
    <>
      <ActionTile
        icon={CalendarPlus}
        label="Calendar"
        isDisabled={isAdding}
        onPress={() => void addEvent()}
      />
      <ConfirmDialog
        modal={permissionDialog}
        title="Calendar access is off"
        message="To add this as an event, allow Tuckaway to use your calendar. It never reads your other events."
        confirmLabel="Open settings"
        cancelLabel="Not now"
        onConfirm={() => void systemSettings.openAppSettings()}
      />
    </>
  );
}
