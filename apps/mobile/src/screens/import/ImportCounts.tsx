import type { Import } from '@tuckaway/contract';
import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import { radii, spacing, useStyles, type Palette } from '../../theme';

export default function ImportCounts({
  storedImport,
}: {
  storedImport: Import;
}) {
  const styles = useStyles(createStyles);
  const counts = [
    { label: 'added', count: storedImport.createdCount },
    { label: 'already saved', count: storedImport.duplicateCount },
    { label: 'failed', count: storedImport.failedCount },
  ];

  return (
    <View style={styles.counts}>
      {counts.map(({ label, count }) => (
        <View
          key={label}
          accessible
          aria-label={`${count} ${label}`}
          style={styles.count}
        >
          <Text variant="heading">{count.toLocaleString('en-US')}</Text>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    counts: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      rowGap: spacing.md,
      paddingVertical: spacing.md,
      borderRadius: radii.field,
      backgroundColor: colors.background,
    },
    // With large text, a count that no longer fits wraps to its own line.
    count: { flexGrow: 1, minWidth: '33%', alignItems: 'center' },
  });
