import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useColors, useStyles, type Palette } from '../theme';
import Text from './Text';
import Touchable from './Touchable';
import { useSnackbarClearance } from './useSnackbarClearance';

/** Excludes the bottom safe-area inset. */
const TAB_BAR_HEIGHT = 72;

// Four labels at this scale still fit on a 320 dp screen.
const MAX_LABEL_SCALE = 1.4;

/** Reads each screen's `title` and `tabBarIcon` options. */
export default function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const colors = useColors();
  const styles = useStyles(createStyles);
  useSnackbarClearance(TAB_BAR_HEIGHT);

  function selectTab(route: { key: string; name: string }) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIcon } =
          descriptors[route.key]?.options ?? {};
        const isFocused = index === state.index;
        const iconColor = isFocused
          ? colors.onPrimaryContainer
          : colors.textMuted;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isFocused}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View style={[styles.pill, isFocused && styles.focusedPill]}>
              {tabBarIcon?.({ focused: isFocused, color: iconColor, size: 24 })}
            </View>
            <Text
              variant="captionStrong"
              color={isFocused ? 'text' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', backgroundColor: colors.surface },
    tab: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minHeight: TAB_BAR_HEIGHT,
    },
    pill: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 64,
      height: 32,
      borderRadius: radii.full,
      backgroundColor: colors.surface,
    },
    focusedPill: { backgroundColor: colors.primaryContainer },
  });
