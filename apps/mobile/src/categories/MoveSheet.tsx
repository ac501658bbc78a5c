import type { Category, ItemSummary } from '@tuckaway/contract';
import Plus from 'lucide-react-native/icons/plus';
import BottomSheet from '../components/BottomSheet';
import Button from '../components/Button';
import { useModal, type ModalController } from '../components/useModal';
import { updateItems } from '../items/itemActions';
import { useAppDispatch } from '../store/hooks';
import { showSnackbar } from '../store/snackbar';
import { formatCount } from '../utils/formatCount';
import CategoryOptions from './CategoryOptions';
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
        <CategoryOptions
          spaceId={spaceId}
          isSelected={({ id }) => items.every(item => item.categoryId === id)}
          onSelect={category => modal.closeThen(() => moveItems(category))}
        />
      </BottomSheet>
      <CreateCategorySheet
        modal={createSheet}
        spaceId={spaceId}
        onCreated={moveItems}
      />
    </>
  );
}
