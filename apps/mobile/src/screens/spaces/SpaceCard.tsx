import type { Space } from '@tuckaway/contract';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { describeAudience, getSpaceTile } from './describeSpace';

interface Props {
  space: Space;
  onPress: () => void;
}

export default function SpaceCard({ space, onPress }: Props) {
  return (
    <Card isPadded={false}>
      <ListRow
        leading={
          <IconTile
            {...getSpaceTile(space)}
            size={56}
            iconSize={24}
            style={styles.tile}
          />
        }
        title={space.name}
        subtitle={`${describeAudience(space)} · ${formatCount(space.itemCount, 'item')}`}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { marginVertical: spacing.xs },
});
