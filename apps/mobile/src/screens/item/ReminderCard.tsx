import BellRing from 'lucide-react-native/icons/bell-ring';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import NotificationNotice from '../../reminders/notifications/NotificationNotice';
import { describeChannel } from '../../reminders/reminderChannels';
import { formatReminderTime } from '../../reminders/reminderTimes';
import EditReminderSheet from '../../reminders/sheet/EditReminderSheet';
import { useReminderEditor } from '../../reminders/sheet/useReminderEditor';
import { useItemReminders } from '../../reminders/useReminderList';

export default function ReminderCard({ itemId }: { itemId: string }) {
  const reminders = useItemReminders(itemId);
  const editor = useReminderEditor();

  return (
    <>
      {reminders.length > 0 && (
        <Card isPadded={false}>
          {reminders.map(reminder => (
            <ListRow
              key={reminder.id}
              leading={<IconTile icon={BellRing} />}
              title={formatReminderTime(reminder.fireAt)}
              subtitle={`Reminder · ${describeChannel(reminder)}`}
              onPress={() => editor.editReminder(reminder)}
            />
          ))}
        </Card>
      )}
      <NotificationNotice reminders={reminders} />
      <EditReminderSheet editor={editor} />
    </>
  );
}
