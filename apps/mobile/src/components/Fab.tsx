import { StyleSheet } from 'react-native';
import { radii, spacing, useStyles, type Palette } from '../theme';
import type { ButtonAction } from './Button';
import Icon, { type Glyph } from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { useSnackbarClearance } from './useSnackbarClearance';

const FAB_HEIGHT = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FAB_CLEARANCE = FAB_HEIGHT + 2 * spacing.lg;

interface Props extends ButtonAction {
  icon: Glyph;
}

export default function Fab({ icon, label, onPress }: Props) {
  const styles = useStyles(createStyles);
  useSnackbarClearance(FAB_HEIGHT + spacing.lg);

  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.fab}>
      <Icon icon={icon} color="onPrimaryContainer" />
      <Text variant="bodyStrong" color="onPrimaryContainer">
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    fab: {
      position: 'absolute',
      right: spacing.lg,
      bottom: spacing.lg,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: FAB_HEIGHT,
      paddingLeft: spacing.lg,
      paddingRight: spacing.xl,
      borderRadius: radii.fab,
      backgroundColor: colors.primaryContainer,
      boxShadow: `0 2px 6px ${colors.shadow}`,
    },
  });
