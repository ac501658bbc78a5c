import { formatReminderTitle } from '@tuckaway/contract';
import { useListChannelsQuery } from '../../api/channels';
import {
  useCancelReminderMutation,
  useDeleteReminderMutation,
} from '../../api/reminders';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useModal } from '../../components/useModal';
import { useReportOutcome } from '../../components/useReportOutcome';
import ReminderSheet from './ReminderSheet';
import type { ReminderEditor } from './useReminderEditor';

const UPCOMING_TEXTS = {
  sheetTitle: 'Edit reminder',
  action: 'Cancel reminder',
  question: 'Cancel this reminder?',
  outcome: 'Reminder cancelled',
};

const PAST_TEXTS = {
  sheetTitle: 'Remind me again',
  action: 'Remove',
  question: 'Remove this reminder?',
  outcome: 'Reminder removed',
};

export default function EditReminderSheet({
  editor: { modal, reminder },
}: {
  editor: ReminderEditor;
}) {
  const dialog = useModal();
  const reportOutcome = useReportOutcome();
  const [cancelReminder] = useCancelReminderMutation();
  const [deleteReminder] = useDeleteReminderMutation();
  // Preloaded, so that a chat reminder's sheet opens with its channel selected.
  useListChannelsQuery(undefined);
  if (!reminder) return null;

  const isUpcoming = reminder.state === 'scheduled';
  const texts = isUpcoming ? UPCOMING_TEXTS : PAST_TEXTS;
  const discardReminder = isUpcoming ? cancelReminder : deleteReminder;

  return (
    <>
      <ReminderSheet
        modal={modal}
        title={texts.sheetTitle}
        item={reminder.item}
        reminder={reminder}
        headerAction={
          <Button
            variant="text"
            labelColor="error"
            label={texts.action}
            onPress={() => modal.closeThen(dialog.open)}
          />
        }
      />
      <ConfirmDialog
        modal={dialog}
        title={texts.question}
        message={`“${formatReminderTitle(reminder.item.title)}” stays saved.`}
        confirmLabel={texts.action}
        cancelLabel="Keep it"
        isDestructive
        onConfirm={() =>
          reportOutcome(discardReminder(reminder.id), texts.outcome)
        }
      />
    </>
  );
}
