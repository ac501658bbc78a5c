import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { useRemainingSeconds } from '../../components/useRemainingSeconds';
import { spacing } from '../../theme';

/** A new code replaces the previous one, which may still be on its way. */
const RESEND_DELAY_MS = 30_000;

interface Props {
  isLoading: boolean;
  onPress: () => void;
}

/** Shows a countdown for `RESEND_DELAY_MS` after it mounts. */
export default function ResendButton({ isLoading, onPress }: Props) {
  const [mountedAt] = useState(Date.now);
  const remainingSeconds = useRemainingSeconds(mountedAt + RESEND_DELAY_MS);

  if (remainingSeconds > 0) {
    return (
      <Text
        variant="secondary"
        color="textMuted"
        align="center"
        style={styles.countdown}
      >
        You can ask for a new code in {remainingSeconds} s
      </Text>
    );
  }
  return (
    <Button
      variant="text"
      label="Send a new code"
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md },
});
