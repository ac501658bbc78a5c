import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import Text from './Text';

/** A note about the card above it. */
export default function Footnote({ children }: { children: ReactNode }) {
  return (
    <Text variant="secondary" color="textMuted" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { padding: spacing.xs },
});
