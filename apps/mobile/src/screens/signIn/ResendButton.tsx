import { useEffect, useState } from 'react';
import Button from '../../components/Button';

/** A new code replaces the previous one, which may still be on its way. */
const RESEND_DELAY_SECONDS = 30;

interface Props {
  isLoading: boolean;
  onPress: () => void;
}

/** Stays disabled for `RESEND_DELAY_SECONDS` after it mounts. */
export default function ResendButton({ isLoading, onPress }: Props) {
  const [remainingSeconds, setRemainingSeconds] =
    useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    // Timers pause while the user is in their mail app; the clock does not.
    const enabledAt = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(
      () =>
        setRemainingSeconds(
          Math.max(0, Math.round((enabledAt - Date.now()) / 1000)),
        ),
      1000,
    );
    return () => clearInterval(timer);
  }, []);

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
