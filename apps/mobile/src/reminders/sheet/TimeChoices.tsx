import { isEqual } from 'date-fns/isEqual';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../../device/deviceServices';
import { spacing } from '../../theme';
import { formatDayAndTime, type QuickChoice } from '../reminderTimes';
import TimeTile from './TimeTile';

interface Props {
  quickChoices: QuickChoice[];
  value: Date;
  onChange: (time: Date) => void;
}

export default function TimeChoices({ quickChoices, value, onChange }: Props) {
  const { DateTimePicker } = useDeviceServices();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isCustomTime = !quickChoices.some(({ time }) => isEqual(time, value));

  function confirmTime(time: Date) {
    setIsPickerVisible(false);
    onChange(time);
  }

  return (
    <View role="radiogroup" aria-label="When" style={styles.grid}>
      {quickChoices.map(({ label, time }) => (
        <TimeTile
          key={label}
          label={label}
          description={formatDayAndTime(time)}
          isSelected={isEqual(time, value)}
          onPress={() => onChange(time)}
        />
      ))}
      <TimeTile
        label="Pick a time"
        description={
          isCustomTime ? formatDayAndTime(value) : 'Any day and time'
        }
        isSelected={isCustomTime}
        onPress={() => setIsPickerVisible(true)}
      />
      <DateTimePicker
        isVisible={isPickerVisible}
        mode="datetime"
        value={value}
        minimumDate={new Date()}
        onConfirm={confirmTime}
        onCancel={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
