import type { Category } from '@tuckaway/contract';
import { useDeleteCategoryMutation } from '../../api/categories';
import ConfirmDialog from '../../components/ConfirmDialog';
import type { ModalController } from '../../components/useModal';
import { useReportOutcome } from '../../components/useReportOutcome';

interface Props {
  modal: ModalController;
  category: Category;
  onDelete?: () => void;
}

export default function DeleteCategoryDialog({
  modal,
  category,
  onDelete,
}: Props) {
  const [deleteCategory] = useDeleteCategoryMutation();
  const reportOutcome = useReportOutcome();

  function handleConfirm() {
    reportOutcome(deleteCategory(category.id), `${category.name} deleted`);
    onDelete?.();
  }

  return (
    <ConfirmDialog
      modal={modal}
      title={`Delete ${category.name}?`}
      message={
        category.parentId
          ? 'Its saves are kept, and move up to the main category.'
          : 'Its saves are kept, and move to Other. Any sub-categories are deleted with it.'
      }
      confirmLabel="Delete category"
      isDestructive
      onConfirm={handleConfirm}
    />
  );
}
