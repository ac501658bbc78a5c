import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import IconTile, { type TileAppearance } from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { spacing } from '../../theme';

interface Props {
  fileName: string;
  status: string;
  tile: TileAppearance;
  action?: ReactNode;
  children: ReactNode;
}

export default function FileCard({
  fileName,
  status,
  tile,
  action,
  children,
}: Props) {
  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        accessible
        leading={<IconTile {...tile} />}
        title={fileName}
        subtitle={status}
        action={action}
      />
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
