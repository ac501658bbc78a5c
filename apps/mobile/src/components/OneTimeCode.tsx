import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useStyles, type Palette } from '../theme';
import IconButton from './IconButton';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useCopyText } from './useCopyText';

interface Props {
  instruction: string;
  code: string;
  remainingSeconds: number;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export default function OneTimeCode({
  instruction,
  code,
  remainingSeconds,
}: Props) {
  const styles = useStyles(createStyles);
  const copyText = useCopyText();
  // A screen reader would pronounce the code as two words.
  const spelledCode = code.split('').join(' ');
  useAnnouncement(`${instruction}: ${spelledCode}`);

  return (
    <View style={styles.panel}>
      <Text variant="secondary" color="textMuted" align="center">
        {instruction}
      </Text>
      <View style={styles.codeRow}>
        <Text
          aria-label={spelledCode}
          variant="title"
          align="center"
          style={styles.code}
        >
          {code}
        </Text>
        <IconButton
          icon={Copy}
          size={20}
          color="primary"
          label="Copy code"
          onPress={() => copyText(code)}
        />
      </View>
      <Text
        role="timer"
        variant="caption"
        color="textMuted"
        style={styles.countdown}
      >
        Expires in {formatCountdown(remainingSeconds)}
      </Text>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    panel: {
      alignItems: 'center',
      paddingVertical: spacing.lg,
      borderRadius: radii.field,
      backgroundColor: colors.background,
    },
    codeRow: {
      flexDirection: 'row',
      alignItems: 'center',
      maxWidth: '100%',
      paddingLeft: spacing.md,
    },
    code: { flexShrink: 1, fontSize: 28, lineHeight: 36, letterSpacing: 2 },
    countdown: { fontVariant: ['tabular-nums'] },
  });
