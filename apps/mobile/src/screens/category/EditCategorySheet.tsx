import type { Category } from '@tuckaway/contract';
import { useUpdateCategoryMutation } from '../../api/categories';
import { toRequestError } from '../../api/requestError';
import CategoryFormSheet from '../../categories/CategoryFormSheet';
import {
  useCategoryForm,
  type CategoryValues,
} from '../../categories/useCategoryForm';
import type { ModalController } from '../../components/useModal';

interface Props {
  modal: ModalController;
  category: Category;
}

export default function EditCategorySheet({ modal, category }: Props) {
  const form = useCategoryForm(category);
  const [updateCategory] = useUpdateCategoryMutation();

  async function saveChanges(values: CategoryValues) {
    const { error } = await updateCategory({ id: category.id, ...values });
    if (error) {
      form.setError('name', { message: toRequestError(error).message });
      modal.open();
    } else {
      modal.close();
    }
  }

  return (
    <CategoryFormSheet
      modal={modal}
      form={form}
      title="Edit category"
      submitLabel="Save"
      onSubmit={saveChanges}
    />
  );
}
