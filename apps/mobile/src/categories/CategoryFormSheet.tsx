import { Controller, useFormState } from 'react-hook-form';
import BottomSheet from '../components/BottomSheet';
import Button from '../components/Button';
import FormTextField from '../components/FormTextField';
import type { ModalController } from '../components/useModal';
import IconPicker from './IconPicker';
import type { CategoryForm, CategoryValues } from './useCategoryForm';

interface Props {
  modal: ModalController;
  form: CategoryForm;
  title: string;
  submitLabel: string;
  onSubmit: (values: CategoryValues) => Promise<void>;
}

export default function CategoryFormSheet({
  modal,
  form: { control, handleSubmit },
  title,
  submitLabel,
  onSubmit,
}: Props) {
  const { isSubmitting } = useFormState({ control });
  const submitForm = () => void handleSubmit(values => onSubmit(values))();

  return (
    <BottomSheet
      modal={modal}
      title={title}
      footer={
        <Button
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="icon"
        render={({ field }) => (
          <IconPicker selectedIcon={field.value} onSelect={field.onChange} />
        )}
      />
    </BottomSheet>
  );
}
