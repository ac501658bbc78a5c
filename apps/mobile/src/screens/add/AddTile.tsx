import { StyleSheet, useWindowDimensions } from 'react-native';
import type { ButtonAction } from '../../components/Button';
import IconTile, { type TileAppearance } from '../../components/IconTile';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { radii, spacing, useStyles, type Palette } from '../../theme';

// Below this width, in units of the user's text size, "Document" does not fit in a half.
const TWO_COLUMN_MIN_WIDTH = 220;

interface Props extends ButtonAction, TileAppearance {
  description: string;
}

export default function AddTile({
  icon,
  tint,
  label,
  description,
  onPress,
}: Props) {
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale >= TWO_COLUMN_MIN_WIDTH ? '40%' : '100%';

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={[styles.tile, { flexBasis }]}
    >
      <IconTile icon={icon} tint={tint} size={44} style={styles.icon} />
      <Text variant="bodyStrong">{label}</Text>
      <Text variant="secondary" color="textMuted">
        {description}
      </Text>
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      padding: spacing.lg,
      paddingRight: spacing.sm,
      borderRadius: radii.card,
      backgroundColor: colors.background,
    },
    icon: { marginBottom: spacing.md },
  });
