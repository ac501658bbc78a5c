import type { ReminderChannel } from '@tuckaway/contract';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import Text from '../../components/Text';
import { spacing } from '../../theme';
import { CHANNEL_APPEARANCES } from '../reminderChannels';
import type { ChannelOption } from './useChannelOptions';

interface Props {
  options: ChannelOption[];
  value: ReminderChannel;
  onChange: (channel: ReminderChannel) => void;
  onUpgrade: () => void;
}

export default function ChannelChoices({
  options,
  value,
  onChange,
  onUpgrade,
}: Props) {
  return (
    <View>
      <Text variant="label" color="textMuted" style={styles.label}>
        Send by
      </Text>
      <View style={styles.chips}>
        {options.map(({ channel, requiresUpgrade }) => {
          const { label, icon } = CHANNEL_APPEARANCES[channel];
          return (
            <Chip
              key={channel}
              icon={icon}
              label={requiresUpgrade ? `${label} · Pro` : label}
              trailingIcon={requiresUpgrade ? Lock : undefined}
              isSelected={channel === value}
              onPress={requiresUpgrade ? onUpgrade : () => onChange(channel)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { padding: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
