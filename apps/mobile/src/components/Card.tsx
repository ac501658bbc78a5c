import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing, useStyles, type Palette } from '../theme';

interface Props extends ViewProps {
  /** False for a group of `ListRow`s, which have their own padding. */
  isPadded?: boolean;
}

export default function Card({ isPadded = true, style, ...viewProps }: Props) {
  const styles = useStyles(createStyles);
  return (
    <View
      style={[styles.card, isPadded && styles.padded, style]}
      {...viewProps}
    />
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    padded: { gap: spacing.sm, padding: spacing.lg },
  });
