import type { Item } from '@tuckaway/contract';
import Bell from 'lucide-react-native/icons/bell';
import ActionTile from '../../components/ActionTile';
import { useModal } from '../../components/useModal';
import ReminderSheet from '../../reminders/sheet/ReminderSheet';

export default function RemindAction({ item }: { item: Item }) {
  const sheet = useModal();
  return (
    <>
      <ActionTile icon={Bell} label="Remind" onPress={sheet.open} />
      <ReminderSheet modal={sheet} title="Remind me" item={item} />
    </>
  );
}
