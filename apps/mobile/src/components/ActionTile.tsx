import { StyleSheet, useWindowDimensions } from 'react-native';
import type { ButtonAction } from './Button';
import Icon, { type Glyph } from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { radii, spacing, useStyles, type Palette } from '../theme';

// Fits "Calendar". It scales with the text, so a wrapping row breaks before a label does.
const BASE_WIDTH = 64;

interface Props extends ButtonAction {
  icon: Glyph;
  isDisabled?: boolean;
}

export default function ActionTile({
  icon,
  label,
  onPress,
  isDisabled,
}: Props) {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, { flexBasis: BASE_WIDTH * fontScale }]}
    >
      <Icon icon={icon} size={20} color="primary" />
      <Text variant="captionStrong" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      flexShrink: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
  });
