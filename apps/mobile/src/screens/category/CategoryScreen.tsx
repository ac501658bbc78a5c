import { useCategory } from '../../api/categories';
import EmptyState from '../../components/EmptyState';
import FallbackScreen from '../../components/FallbackScreen';
import ItemList from '../../components/ItemList';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import { categoryTiles } from '../../components/tileAppearances';
import { useItemList } from '../../items/useItemList';
import type { RootScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/formatCount';
import { getOriginLabel } from '../../utils/getOriginLabel';
import AddButton from '../add/AddButton';
import CategoryHeader from './CategoryHeader';
import SelectionActions from './SelectionActions';
import SelectionHeader from './SelectionHeader';
import SubcategoryChips from './SubcategoryChips';
import SuggestionBanner from './SuggestionBanner';
import { useSelection } from './useSelection';

export default function CategoryScreen({
  navigation,
  route,
}: RootScreenProps<'Category'>) {
  const { categoryId } = route.params;
  const categoryQuery = useCategory(categoryId);
  const itemsQuery = useItemList({ categoryId });
  const items = itemsQuery.data ?? [];
  const selection = useSelection(itemsQuery);
  const category = categoryQuery.data;

  if (!category) return <FallbackScreen query={categoryQuery} />;

  return (
    <Screen
      isScrollable={false}
      header={
        selection.isActive ? (
          <SelectionHeader selection={selection} />
        ) : (
          <CategoryHeader category={category} />
        )
      }
      footer={
        selection.isActive && (
          <SelectionActions selection={selection} spaceId={category.spaceId} />
        )
      }
    >
      <ItemList
        query={itemsQuery}
        onRefresh={() =>
          Promise.all([categoryQuery.refetch(), itemsQuery.refetch()])
        }
        getCaption={getOriginLabel}
        selectedIds={selection.selectedIds}
        onToggleSelected={selection.isActive ? selection.toggleItem : undefined}
        header={
          <>
            <SubcategoryChips
              parent={category}
              onSelect={({ id }) =>
                navigation.push('Category', { categoryId: id })
              }
            />
            <SuggestionBanner categoryId={categoryId} />
            {items.length > 0 && (
              <SectionHeader
                title={formatCount(category.itemCount, 'item')}
                action={
                  selection.isActive
                    ? { label: 'Select all', onPress: selection.selectAllItems }
                    : { label: 'Select', onPress: selection.startSelection }
                }
              />
            )}
          </>
        }
        empty={
          <EmptyState
            {...categoryTiles[category.icon]}
            title="Nothing here yet"
            message="Saves that belong here arrive by themselves. Move a few in to show Tuckaway what you mean."
            action={{
              label: 'See recent saves',
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        }
      />
      {!selection.isActive && <AddButton spaceId={category.spaceId} />}
    </Screen>
  );
}
