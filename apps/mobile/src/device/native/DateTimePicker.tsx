import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DateTimePickerProps } from '../dateTimePicker';

export default function DateTimePicker({
  value,
  ...props
}: DateTimePickerProps) {
  return <DateTimePickerModal date={value} {...props} />;
}
