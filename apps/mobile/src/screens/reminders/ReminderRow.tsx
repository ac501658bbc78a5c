import { useNavigation } from '@react-navigation/native';
import type { Reminder } from '@tuckaway/contract';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import ItemThumbnail from '../../components/ItemThumbnail';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {
  CHANNEL_APPEARANCES,
  describeChannel,
} from '../../reminders/reminderChannels';
import { formatReminderTime } from '../../reminders/reminderTimes';
import { radii, spacing } from '../../theme';

const OUTCOMES = {
  sent: { label: 'Sent', icon: Check },
  failed: { label: "Couldn't be sent", icon: CircleAlert },
  cancelled: { label: 'Cancelled', icon: BellOff },
};

interface Props {
  reminder: Reminder;
  onEdit: (reminder: Reminder) => void;
}

function describeStatus(reminder: Reminder) {
  const channelText = describeChannel(reminder);
  if (reminder.state === 'scheduled') {
    const { icon } = CHANNEL_APPEARANCES[reminder.deliveryChannel];
    return { icon, text: channelText };
  }
  const { icon, label } = OUTCOMES[reminder.state];
  return { icon, text: `${label} · ${channelText}` };
}

export default function ReminderRow({ reminder, onEdit }: Props) {
  const navigation = useNavigation();
  const { item, state } = reminder;
  const status = describeStatus(reminder);
  const statusColor = state === 'failed' ? 'error' : 'textMuted';

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Item', { itemId: item.id })}
        style={styles.content}
      >
        <ItemThumbnail item={item} iconSize={24} style={styles.thumbnail} />
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {item.title}
          </Text>
          <Text
            variant="label"
            color={state === 'scheduled' ? 'primary' : 'textMuted'}
          >
            {formatReminderTime(reminder.fireAt)}
          </Text>
          <View style={styles.status}>
            <Icon icon={status.icon} size={14} color={statusColor} />
            <Text variant="caption" color={statusColor} style={styles.text}>
              {status.text}
            </Text>
          </View>
        </View>
      </Touchable>
      <IconButton
        icon={Pencil}
        size={20}
        color="textMuted"
        label={`Edit reminder for ${item.title}`}
        onPress={() => onEdit(reminder)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  thumbnail: { width: 64, height: 64, borderRadius: radii.thumbnail },
  text: { flex: 1 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
