import Button from './Button';
import ConfirmDialog from './ConfirmDialog';
import { useModal } from './useModal';

interface Props {
  label: string;
  /** What the action applies to. It follows `label` in the question. */
  target: string;
  message: string;
  isLoading: boolean;
  onConfirm: () => void;
}

/** A text button that asks before its destructive action. */
export default function ConfirmButton({
  label,
  target,
  message,
  isLoading,
  onConfirm,
}: Props) {
  const dialog = useModal();

  return (
    <>
      <Button
        variant="text"
        label={label}
        accessibilityLabel={`${label} ${target}`}
        isLoading={isLoading}
        onPress={dialog.open}
      />
      <ConfirmDialog
        modal={dialog}
        title={`${label} ${target}?`}
        message={message}
        confirmLabel={label}
        isDestructive
        onConfirm={onConfirm}
      />
    </>
  );
}
