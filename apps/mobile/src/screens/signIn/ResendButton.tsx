import { useState } from 'react';
import Button from '../../components/Button';
import { useRemainingSeconds } from '../../components/useRemainingSeconds';

/** A new code replaces the previous one, which may still be on its way. */
const RESEND_DELAY_MS = 30_000;

interface Props {
  isLoading: boolean;
  onPress: () => void;
}

/** Stays disabled for `RESEND_DELAY_MS` after it mounts. */
export default function ResendButton({ isLoading, onPress }: Props) {
  const [mountedAt] = useState(Date.now);
  const remainingSeconds = useRemainingSeconds(mountedAt + RESEND_DELAY_MS);

  return (
    <Button
      variant="text"
      label={
        remainingSeconds > 0
          ? `Send a new code in ${remainingSeconds} s`
          : 'Send a new code'
      }
      isDisabled={remainingSeconds > 0}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
