import type { Reminder } from '@tuckaway/contract';
import type { ReactNode } from 'react';
import BottomSheet from '../../components/BottomSheet';
import type { ModalController } from '../../components/useModal';
import ReminderForm from './ReminderForm';
import { useChannelOptions } from './useChannelOptions';

interface Props {
  modal: ModalController;
  title: string;
  itemId: string;
  /** The reminder to edit. Without it, the sheet creates one. */
  reminder?: Reminder;
  headerAction?: ReactNode;
}

export default function ReminderSheet({
  modal,
  title,
  itemId,
  reminder,
  headerAction,
}: Props) {
  // Loaded here, so that the options are known before the sheet opens.
  const channelOptions = useChannelOptions();

  return (
    <BottomSheet modal={modal} title={title} headerAction={headerAction}>
      <ReminderForm
        modal={modal}
        itemId={itemId}
        reminder={reminder}
        channelOptions={channelOptions}
      />
    </BottomSheet>
  );
}
