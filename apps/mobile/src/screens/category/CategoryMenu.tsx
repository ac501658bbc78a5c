import type { Category } from '@tuckaway/contract';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import CreateCategorySheet from '../../categories/CreateCategorySheet';
import IconButton from '../../components/IconButton';
import OptionSheet from '../../components/OptionSheet';
import { useModal } from '../../components/useModal';
import DeleteCategoryDialog from './DeleteCategoryDialog';
import EditCategorySheet from './EditCategorySheet';

interface Props {
  category: Category;
  /** Called when the deletion is confirmed. */
  onDelete?: () => void;
}

export default function CategoryMenu({ category, onDelete }: Props) {
  const menu = useModal();
  const editSheet = useModal();
  const createSheet = useModal();
  const deleteDialog = useModal();

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={`Options for ${category.name}`}
        onPress={menu.open}
      />
      <OptionSheet
        modal={menu}
        title={category.name}
        options={[
          !category.isFallback && {
            icon: Pencil,
            label: 'Edit name and icon',
            onPress: editSheet.open,
          },
          category.parentId === null && {
            icon: FolderPlus,
            label: 'New sub-category',
            onPress: createSheet.open,
          },
          !category.isFallback && {
            icon: Trash2,
            label: 'Delete',
            isDestructive: true,
            onPress: deleteDialog.open,
          },
        ]}
      />
      <EditCategorySheet modal={editSheet} category={category} />
      <CreateCategorySheet
        modal={createSheet}
        spaceId={category.spaceId}
        parent={category}
      />
      <DeleteCategoryDialog
        modal={deleteDialog}
        category={category}
        onDelete={onDelete}
      />
    </>
  );
}
