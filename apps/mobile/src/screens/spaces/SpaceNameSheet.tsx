import { zodResolver } from '@hookform/resolvers/zod';
import {
  spaceRequestSchema,
  type Space,
  type SpaceRequest,
} from '@tuckaway/contract';
import { useForm } from 'react-hook-form';
import { toRequestError } from '../../api/requestError';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import FormTextField from '../../components/FormTextField';
import type { ModalController } from '../../components/useModal';

interface Props {
  modal: ModalController;
  title: string;
  submitLabel: string;
  name?: string;
  /** A rejection is shown at the field. */
  onSubmit: (request: SpaceRequest) => Promise<Space>;
  /** Runs after the sheet has closed. */
  onSaved?: (space: Space) => void;
}

/** The form outlives its sheet, so closing the sheet keeps what was typed. */
export default function SpaceNameSheet({
  modal,
  title,
  submitLabel,
  name = '',
  onSubmit,
  onSaved,
}: Props) {
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(spaceRequestSchema),
    values: { name },
  });

  async function saveName(request: SpaceRequest) {
    try {
      const space = await onSubmit(request);
      modal.closeThen(() => {
        reset();
        onSaved?.(space);
      });
    } catch (error) {
      setError('name', { message: toRequestError(error).message });
      modal.open();
    }
  }

  const isBusy = formState.isSubmitting || formState.isSubmitSuccessful;
  function submitForm() {
    if (!isBusy) void handleSubmit(saveName)();
  }

  return (
    <BottomSheet
      modal={modal}
      title={title}
      footer={
        <Button label={submitLabel} isLoading={isBusy} onPress={submitForm} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Lisbon trip, Book club…"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </BottomSheet>
  );
}
