import { useNavigation } from '@react-navigation/native';
import type { ItemSummary } from '@tuckaway/contract';
import { useSpaces } from '../../api/spaces';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { getSpaceTile } from './describeSpace';
import { useMemberNames } from './useMemberNames';

/** Names the shared Space that an item is in, and who added it. */
export default function ItemSpaceCard({ item }: { item: ItemSummary }) {
  const navigation = useNavigation();
  const space = useSpaces().data?.find(({ id }) => id === item.spaceId);
  const getMemberName = useMemberNames(item.spaceId);

  if (!space || space.isPersonal) return null;

  const creatorName = getMemberName(item.creatorId);

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile {...getSpaceTile(space)} />}
        title={space.name}
        subtitle={creatorName && `Added by ${creatorName}`}
        onPress={() => navigation.navigate('Space', { spaceId: space.id })}
      />
    </Card>
  );
}
