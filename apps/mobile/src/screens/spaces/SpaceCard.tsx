import type { Space } from '@tuckaway/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Touchable from '../../components/Touchable';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { describeAudience, getSpaceTile } from './describeSpace';
import RecentThumbnails from './RecentThumbnails';

interface Props {
  space: Space;
  onPress: () => void;
}

export default function SpaceCard({ space, onPress }: Props) {
  return (
    <Touchable onPress={onPress}>
      <Card isPadded={false} style={styles.card}>
        <ListRow
          leading={<IconTile {...getSpaceTile(space)} size={44} />}
          title={space.name}
          subtitle={`${describeAudience(space)} · ${formatCount(space.itemCount, 'item')}`}
          numberOfLines={2}
          trailing={<Icon icon={ChevronRight} size={20} color="outline" />}
        />
        <RecentThumbnails spaceId={space.id} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
