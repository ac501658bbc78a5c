import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { DateTimePickerProps } from '../../../apps/mobile/src/device/dateTimePicker';

const INPUT_BY_MODE = {
  date: { type: 'date', pattern: 'yyyy-MM-dd', label: 'Date' },
  time: { type: 'time', pattern: 'HH:mm', label: 'Time' },
  datetime: {
    type: 'datetime-local',
    pattern: "yyyy-MM-dd'T'HH:mm",
    label: 'Date and time',
  },
};

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export default function BrowserDateTimePicker({
  isVisible,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  if (!isVisible) return null;

  const { type, pattern, label } = INPUT_BY_MODE[mode];

  function submitDate(form: FormData) {
    const text = form.get('date');
    if (typeof text === 'string') onConfirm(parse(text, pattern, value));
  }

  return (
    <dialog
      ref={showDialog}
      onCancel={onCancel}
      style={{ colorScheme: 'light dark', border: 0, borderRadius: 20 }}
    >
      <form action={submitDate} style={{ display: 'grid', gap: 8 }}>
        <input
          name="date"
          aria-label={label}
          type={type}
          required
          defaultValue={format(value, pattern)}
          min={minimumDate && format(minimumDate, pattern)}
          max={maximumDate && format(maximumDate, pattern)}
          style={controlStyle}
        />
        <button style={controlStyle}>Confirm</button>
        <button type="button" onClick={onCancel} style={controlStyle}>
          Cancel
        </button>
      </form>
    </dialog>
  );
}

const controlStyle = { minHeight: 48, font: '16px Roboto, system-ui' };
