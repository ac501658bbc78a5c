import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { useSnackbarClearance } from './useSnackbarClearance';

export default function ScreenFooter({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(0);
  useSnackbarClearance(height);

  return (
    <View
      style={styles.footer}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
