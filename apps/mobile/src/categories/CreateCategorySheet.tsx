import type { Category } from '@tuckaway/contract';
import { useState } from 'react';
import { useCreateCategoryMutation } from '../api/categories';
import { toRequestError } from '../api/requestError';
import { useModal, type ModalController } from '../components/useModal';
import CategoryFormSheet from './CategoryFormSheet';
import CategoryLimitSheet from './CategoryLimitSheet';
import { useCategoryForm, type CategoryValues } from './useCategoryForm';

interface Props {
  modal: ModalController;
  spaceId: string;
  /** Set to create a sub-category. */
  parent?: Category;
  onCreated?: (category: Category) => void;
}

export default function CreateCategorySheet({
  modal,
  spaceId,
  parent,
  onCreated,
}: Props) {
  const form = useCategoryForm({ name: '', icon: parent?.icon ?? 'folder' });
  const [createCategory] = useCreateCategoryMutation();
  const limitSheet = useModal();
  const [limitMessage, setLimitMessage] = useState('');
  const parentId = parent?.id ?? null;

  function showFailure(error: unknown) {
    const { code, message } = toRequestError(error);
    if (code === 'category_limit_reached') {
      setLimitMessage(message);
      modal.closeThen(limitSheet.open);
    } else {
      form.setError('name', { message });
      modal.open();
    }
  }

  async function submitCategory(
    values: CategoryValues,
    replacesCategoryId?: string,
  ) {
    const { data: category, error } = await createCategory({
      ...values,
      spaceId,
      parentId,
      replacesCategoryId,
    });
    if (!category) {
      showFailure(error);
      return;
    }
    modal.closeThen(() => {
      form.reset();
      onCreated?.(category);
    });
  }

  return (
    <>
      <CategoryFormSheet
        modal={modal}
        form={form}
        title={parent ? 'New sub-category' : 'New category'}
        submitLabel="Create"
        onSubmit={submitCategory}
      />
      <CategoryLimitSheet
        modal={limitSheet}
        message={limitMessage}
        spaceId={spaceId}
        parentId={parentId}
        onReplace={({ id }) =>
          void form.handleSubmit(values => submitCategory(values, id))()
        }
      />
    </>
  );
}
