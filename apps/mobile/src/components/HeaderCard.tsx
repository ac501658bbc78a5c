import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import Card from './Card';
import ListRow from './ListRow';

interface Props extends ComponentProps<typeof ListRow> {
  children: ReactNode;
}

/** A card with a `ListRow` above its content. */
export default function HeaderCard({ children, ...rowProps }: Props) {
  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow accessible {...rowProps} />
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
