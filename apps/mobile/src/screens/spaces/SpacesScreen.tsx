import { useNavigation } from '@react-navigation/native';
import type { Space } from '@tuckaway/contract';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useCreateSpaceMutation, useSpaces } from '../../api/spaces';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Fab from '../../components/Fab';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useModal } from '../../components/useModal';
import ConnectionBanner from '../../offline/ConnectionBanner';
import SpaceCard from './SpaceCard';
import SpaceNameSheet from './SpaceNameSheet';

export default function SpacesScreen() {
  const navigation = useNavigation();
  const spaces = useSpaces();
  const createSheet = useModal();
  const [createSpace] = useCreateSpaceMutation();
  const openSpace = (space: Space) =>
    navigation.navigate('Space', { spaceId: space.id });

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader variant="tab" title="Spaces" />}
    >
      <CardList
        data={spaces.data}
        keyExtractor={space => space.id}
        renderItem={({ item: space }) => (
          <SpaceCard space={space} onPress={() => openSpace(space)} />
        )}
        header={spaces.data && <ConnectionBanner error={spaces.error} />}
        empty={<QueryFallback query={spaces} />}
        ListFooterComponent={
          spaces.data?.length === 1 ? (
            <EmptyState
              icon={Users}
              tint="purple"
              title="Save things together"
              message="Make a Space for a trip, a home or a team. Everyone you invite can add to it and search it."
            />
          ) : null
        }
        onRefresh={spaces.refetch}
      />
      <Fab icon={Plus} label="New Space" onPress={createSheet.open} />
      <SpaceNameSheet
        modal={createSheet}
        title="New Space"
        submitLabel="Create Space"
        onSubmit={request => createSpace(request).unwrap()}
        onSaved={openSpace}
      />
    </Screen>
  );
}
