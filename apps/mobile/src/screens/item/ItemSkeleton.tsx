import { StyleSheet, View } from 'react-native';
import Skeleton from '../../components/Skeleton';
import { radii, spacing, useStyles, type Palette } from '../../theme';

export default function ItemSkeleton() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.page}>
      <View style={[styles.shape, styles.preview]} />
      <View style={[styles.shape, styles.title]} />
      <View style={[styles.shape, styles.origin]} />
      <View style={[styles.shape, styles.button]} />
      <Skeleton rowCount={1} />
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    page: { gap: spacing.lg },
    shape: { borderRadius: radii.full, backgroundColor: colors.surfaceVariant },
    preview: { aspectRatio: 2, borderRadius: radii.card },
    title: { width: '75%', height: spacing.xl },
    origin: { width: '45%', height: spacing.md },
    button: { height: 52 },
  });
