import { StyleSheet, View } from 'react-native';
import { radii, spacing, useStyles, type Palette } from '../theme';
import Card from './Card';

interface Props {
  rowCount?: number;
}

export default function Skeleton({ rowCount = 4 }: Props) {
  const styles = useStyles(createStyles);

  return (
    <View accessible aria-busy aria-label="Loading" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card
          key={index}
          style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}
        >
          <View style={styles.thumbnail} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    list: { gap: spacing.sm },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
    },
    thumbnail: {
      width: 64,
      height: 64,
      borderRadius: radii.thumbnail,
      backgroundColor: colors.surfaceVariant,
    },
    lines: { flex: 1, gap: spacing.md },
    line: {
      width: '80%',
      height: spacing.md,
      borderRadius: radii.full,
      backgroundColor: colors.surfaceVariant,
    },
    shortLine: { width: '45%' },
  });
