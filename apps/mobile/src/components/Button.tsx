import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useColors,
  useStyles,
  type ColorName,
  type Palette,
} from '../theme';
import Icon, { type Glyph } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const LABEL_COLORS = {
  filled: 'onPrimary',
  tonal: 'onPrimaryContainer',
  outlined: 'text',
  text: 'primary',
  destructive: 'onError',
  monochrome: 'onMonochrome',
} satisfies Record<string, ColorName>;

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface Props extends ButtonAction {
  variant?: keyof typeof LABEL_COLORS;
  icon?: Glyph;
  labelColor?: ColorName;
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  labelColor = LABEL_COLORS[variant],
  accessibilityLabel = label,
  isLoading = false,
  isDisabled = false,
  style,
}: Props) {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const isCompact = variant === 'text';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {!isLoading && icon && (
        <Icon icon={icon} size={isCompact ? 16 : 20} color={labelColor} />
      )}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: 52,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.sm,
      borderRadius: radii.full,
    },
    label: { flexShrink: 1 },
    filled: { backgroundColor: colors.primary },
    tonal: { backgroundColor: colors.primaryContainer },
    outlined: {
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    text: {
      gap: spacing.xs,
      minWidth: MIN_TOUCH_TARGET,
      minHeight: MIN_TOUCH_TARGET,
      paddingHorizontal: spacing.sm,
    },
    destructive: { backgroundColor: colors.error },
    monochrome: { backgroundColor: colors.monochrome },
  });
