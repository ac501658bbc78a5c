import { StyleSheet } from 'react-native';
import type { ButtonAction } from '../../components/Button';
import IconTile, { type TileAppearance } from '../../components/IconTile';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { radii, spacing, useStyles, type Palette } from '../../theme';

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
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={styles.tile}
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
    // Two tiles fit in a wrapping row.
    tile: {
      flexGrow: 1,
      flexBasis: '40%',
      padding: spacing.lg,
      paddingRight: spacing.sm,
      borderRadius: radii.card,
      backgroundColor: colors.background,
    },
    icon: { marginBottom: spacing.md },
  });
