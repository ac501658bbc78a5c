import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useStyles, type Palette } from '../theme';
import ScreenFooter from './ScreenFooter';

interface Props {
  children: ReactNode;
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls and pads itself. */
  isScrollable?: boolean;
}

export default function Screen({
  children,
  header,
  footer,
  isScrollable = true,
}: Props) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const hasTabBar = use(TabBarLayoutContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {/* An edge-to-edge Android window is not resized for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    content: {
      flexGrow: 1,
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.xl,
    },
  });
