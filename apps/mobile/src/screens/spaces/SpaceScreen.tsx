import type { ItemSummary } from '@tuckaway/contract';
import Search from 'lucide-react-native/icons/search';
import { useCategories } from '../../api/categories';
import { useSpace } from '../../api/spaces';
import EmptyState from '../../components/EmptyState';
import FallbackScreen from '../../components/FallbackScreen';
import IconButton from '../../components/IconButton';
import ItemList from '../../components/ItemList';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import { useItemList } from '../../items/useItemList';
import type { RootScreenProps } from '../../navigation/types';
import AddButton from '../add/AddButton';
import { getSpaceTile } from './describeSpace';
import MembersCard from './MembersCard';
import SpaceCategories from './SpaceCategories';
import SpaceMenu from './SpaceMenu';
import { useMemberNames } from './useMemberNames';

export default function SpaceScreen({
  navigation,
  route,
}: RootScreenProps<'Space'>) {
  const { spaceId } = route.params;
  const query = useSpace(spaceId);
  const categories = useCategories(spaceId);
  const items = useItemList({ spaceId });
  const getMemberName = useMemberNames(spaceId);
  const space = query.data;

  if (!space) return <FallbackScreen query={query} />;

  function describeCreator(item: ItemSummary) {
    const name = getMemberName(item.creatorId);
    return name ? `Added by ${name}` : '';
  }

  const headerActions = (
    <>
      <IconButton
        icon={Search}
        label="Search this Space"
        onPress={() =>
          navigation.popTo('Tabs', { screen: 'Search', params: { spaceId } })
        }
      />
      {!space.isPersonal && space.role === 'owner' && (
        <SpaceMenu space={space} />
      )}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={space.name} actions={headerActions} />}
    >
      <ItemList
        query={items}
        getCaption={space.isPersonal ? undefined : describeCreator}
        onRefresh={() =>
          Promise.all([query.refetch(), categories.refetch(), items.refetch()])
        }
        header={
          <>
            {!space.isPersonal && <MembersCard space={space} />}
            {categories.data && (
              <SpaceCategories spaceId={spaceId} categories={categories.data} />
            )}
            {items.data?.length ? <SectionHeader title="Recent" /> : null}
          </>
        }
        empty={
          <EmptyState
            {...getSpaceTile(space)}
            title="Nothing here yet"
            message="Tap Add, or choose this Space when you share from another app."
          />
        }
      />
      <AddButton spaceId={spaceId} />
    </Screen>
  );
}
