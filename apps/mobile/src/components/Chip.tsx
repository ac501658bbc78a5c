import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useStyles,
  type Palette,
} from '../theme';
import Icon, { type Glyph } from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const MAX_SCREEN_FRACTION = 0.85;

interface Props {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: Glyph;
  isIconFilled?: boolean;
  trailingIcon?: Glyph;
  accessibilityLabel?: string;
}

export default function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  isIconFilled,
  trailingIcon,
  accessibilityLabel = label,
}: Props) {
  const styles = useStyles(createStyles);
  const maxWidth = useWindowDimensions().width * MAX_SCREEN_FRACTION;
  const color = isSelected ? 'onPrimaryContainer' : 'text';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.touchTarget, { maxWidth }]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && (
          <Icon icon={icon} size={16} color={color} isFilled={isIconFilled} />
        )}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    touchTarget: {
      justifyContent: 'center',
      minHeight: MIN_TOUCH_TARGET,
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: 40,
      paddingHorizontal: spacing.md,
      borderRadius: radii.chip,
      borderWidth: 1,
      borderColor: colors.surfaceVariant,
      backgroundColor: colors.surface,
    },
    selected: {
      borderColor: colors.primaryContainer,
      backgroundColor: colors.primaryContainer,
    },
    label: { flexShrink: 1 },
  });
