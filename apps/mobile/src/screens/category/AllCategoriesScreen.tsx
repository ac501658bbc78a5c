import type { Category } from '@tuckaway/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useCategories } from '../../api/categories';
import { getChildCategories } from '../../categories/categoryTree';
import CreateCategorySheet from '../../categories/CreateCategorySheet';
import { useIsSpaceOwner } from '../../categories/useIsSpaceOwner';
import Card from '../../components/Card';
import CardList from '../../components/CardList';
import Fab from '../../components/Fab';
import FallbackScreen from '../../components/FallbackScreen';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useModal } from '../../components/useModal';
import type { RootScreenProps } from '../../navigation/types';
import ConnectionBanner from '../../offline/ConnectionBanner';
import CategoryRow from './CategoryRow';

const TITLE = 'All categories';

export default function AllCategoriesScreen({
  navigation,
  route,
}: RootScreenProps<'AllCategories'>) {
  const { spaceId } = route.params;
  const query = useCategories(spaceId);
  const isOwner = useIsSpaceOwner(spaceId);
  const createSheet = useModal();
  const categories = query.data;

  if (!categories) return <FallbackScreen title={TITLE} query={query} />;

  function openCategory({ id }: Category) {
    navigation.navigate('Category', { categoryId: id });
  }

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={TITLE} />}>
      <CardList
        data={getChildCategories(categories, null)}
        keyExtractor={category => category.id}
        renderItem={({ item: parent }) => (
          <Card isPadded={false}>
            {[parent, ...getChildCategories(categories, parent.id)].map(
              category => (
                <CategoryRow
                  key={category.id}
                  category={category}
                  isEditable={isOwner}
                  onPress={() => openCategory(category)}
                />
              ),
            )}
          </Card>
        )}
        header={<ConnectionBanner error={query.error} />}
        onRefresh={query.refetch}
      />
      {isOwner && (
        <Fab icon={Plus} label="New category" onPress={createSheet.open} />
      )}
      <CreateCategorySheet
        modal={createSheet}
        spaceId={spaceId}
        onCreated={openCategory}
      />
    </Screen>
  );
}
