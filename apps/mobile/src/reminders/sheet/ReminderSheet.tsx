import type { ItemSummary, Reminder } from '@tuckaway/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import BottomSheet from '../../components/BottomSheet';
import Text from '../../components/Text';
import type { ModalController } from '../../components/useModal';
import { spacing } from '../../theme';
import ReminderForm from './ReminderForm';
import { useChannelOptions } from './useChannelOptions';

interface Props {
  modal: ModalController;
  title: string;
  item: ItemSummary;
  /** The reminder to edit. Without it, the sheet creates one. */
  reminder?: Reminder;
  headerAction?: ReactNode;
}

export default function ReminderSheet({
  modal,
  title,
  item,
  reminder,
  headerAction,
}: Props) {
  // Loaded here, so that the options are known before the sheet opens.
  const channelOptions = useChannelOptions();

  return (
    <BottomSheet modal={modal} title={title} headerAction={headerAction}>
      <Text color="textMuted" numberOfLines={1} style={styles.itemTitle}>
        {item.title}
      </Text>
      <ReminderForm
        modal={modal}
        itemId={item.id}
        reminder={reminder}
        channelOptions={channelOptions}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  itemTitle: { marginTop: -spacing.sm, paddingHorizontal: spacing.xs },
});
