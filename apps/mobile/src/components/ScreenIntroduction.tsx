import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import Text from './Text';

interface Props {
  children: ReactNode;
}

/** The sentence between a screen's header and its first card. */
export default function ScreenIntroduction({ children }: Props) {
  return (
    <Text color="textMuted" style={styles.introduction}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
