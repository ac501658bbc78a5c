import type { Category, ItemSummary } from '@tuckaway/contract';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useCategories } from '../api/categories';
import BottomSheet from '../components/BottomSheet';
import Button from '../components/Button';
import CategoryIcon from '../components/CategoryIcon';
import OptionRow from '../components/OptionRow';
import QueryFallback from '../components/QueryFallback';
import { useModal, type ModalController } from '../components/useModal';
import { updateItems } from '../items/itemActions';
import { useAppDispatch } from '../store/hooks';
import { showSnackbar } from '../store/snackbar';
import { spacing } from '../theme';
import { formatCount } from '../utils/formatCount';
import { sortCategoriesDepthFirst } from './categoryTree';
import CreateCategorySheet from './CreateCategorySheet';
import { useIsSpaceOwner } from './useIsSpaceOwner';

interface Props {
  modal: ModalController;
  spaceId: string;
  items: ItemSummary[];
  onMoved?: () => void;
}

export default function MoveSheet({ modal, spaceId, items, onMoved }: Props) {
  const dispatch = useAppDispatch();
  const categories = useCategories(spaceId);
  const isOwner = useIsSpaceOwner(spaceId);
  const createSheet = useModal();

  function moveItems(category: Category) {
    const movedItems = items.filter(item => item.categoryId !== category.id);
    if (movedItems.length > 0) {
      dispatch(updateItems(movedItems, { categoryId: category.id }));
      dispatch(showSnackbar({ text: `Moved to ${category.name}` }));
    }
    onMoved?.();
  }

  return (
    <>
      <BottomSheet
        modal={modal}
        title={
          items.length > 1
            ? `Move ${formatCount(items.length, 'item')} to`
            : 'Move to'
        }
        headerAction={
          isOwner && (
            <Button
              variant="text"
              icon={Plus}
              label="New category"
              onPress={() => modal.closeThen(createSheet.open)}
            />
          )
        }
        isPadded={false}
      >
        {!categories.data && <QueryFallback query={categories} />}
        {sortCategoriesDepthFirst(categories.data ?? []).map(category => (
          <View
            key={category.id}
            style={category.parentId ? styles.subcategory : null}
          >
            <OptionRow
              label={category.name}
              leading={<CategoryIcon icon={category.icon} size={36} />}
              isSelected={items.every(item => item.categoryId === category.id)}
              onPress={() => modal.closeThen(() => moveItems(category))}
            />
          </View>
        ))}
      </BottomSheet>
      <CreateCategorySheet
        modal={createSheet}
        spaceId={spaceId}
        onCreated={moveItems}
      />
    </>
  );
}

const styles = StyleSheet.create({
  subcategory: { paddingLeft: spacing.xl },
});
