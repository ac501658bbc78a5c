import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import ListRow from '../../../components/ListRow';
import { useDeviceServices } from '../../../device/deviceServices';
import { radii, useStyles, type Palette } from '../../../theme';
import type { DayRange } from './dateFilter';

/** The API refuses instants before 1970, which 1 January has east of Greenwich. */
const MIN_DAY = new Date(1970, 0, 2);

interface DayFieldProps {
  label: string;
  day: Date;
  onChange: (day: Date) => void;
}

function DayField({ label, day, onChange }: DayFieldProps) {
  const { DateTimePicker } = useDeviceServices();
  const styles = useStyles(createStyles);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const formattedDay = format(day, 'EEE d MMM yyyy');

  function confirmDay(pickedDay: Date) {
    setIsPickerVisible(false);
    onChange(pickedDay);
  }

  return (
    <View style={styles.field}>
      <ListRow
        aria-label={`${label} ${formattedDay}`}
        icon={CalendarDays}
        title={label}
        subtitle={formattedDay}
        onPress={() => setIsPickerVisible(true)}
      />
      <DateTimePicker
        isVisible={isPickerVisible}
        mode="date"
        value={day}
        minimumDate={MIN_DAY}
        maximumDate={new Date()}
        onConfirm={confirmDay}
        onCancel={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

interface Props {
  initialRange: DayRange;
  onSubmit: (range: DayRange) => void;
}

/** A day picked beyond the other end moves that end too, so the range is never reversed. */
export default function DayRangeForm({ initialRange, onSubmit }: Props) {
  const [range, setRange] = useState(initialRange);
  const { firstDay, lastDay } = range;

  return (
    <>
      <DayField
        label="From"
        day={firstDay}
        onChange={day =>
          setRange({ firstDay: day, lastDay: max([day, lastDay]) })
        }
      />
      <DayField
        label="To"
        day={lastDay}
        onChange={day =>
          setRange({ firstDay: min([firstDay, day]), lastDay: day })
        }
      />
      <Button label="Apply" onPress={() => onSubmit(range)} />
    </>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    field: { borderRadius: radii.field, backgroundColor: colors.background },
  });
