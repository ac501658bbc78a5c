import { zodResolver } from '@hookform/resolvers/zod';
import {
  createItemRequestSchema,
  linkUrlSchema,
  splitTextIntoSaves,
} from '@tuckaway/contract';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import DiscardChangesDialog from '../../components/DiscardChangesDialog';
import FormTextField from '../../components/FormTextField';
import { useDeviceServices } from '../../device/deviceServices';
import { useFormDraft } from '../../drafts/useFormDraft';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import AddScreenFrame from './AddScreenFrame';
import { useSubmission } from './useSubmission';

const formSchema = createItemRequestSchema
  .pick({ body: true })
  .extend({ url: linkUrlSchema });

export default function AddLinkScreen({ route }: RootScreenProps<'AddLink'>) {
  const { clipboard } = useDeviceServices();
  const submission = useSubmission(route.params.spaceId);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { url: '', body: '' },
  });
  const {
    control,
    formState: { isDirty },
    getValues,
    handleSubmit,
    setError,
    setValue,
  } = form;
  const { deleteDraft } = useFormDraft(form, 'link');

  const saveLink = handleSubmit(async ({ url, body }) => {
    const isSaved = await submission.submitContent({
      kind: 'link',
      url,
      body: body?.trim() || undefined,
    });
    if (isSaved) deleteDraft();
  });

  /** The words around a copied link fill an empty note. */
  async function pasteLink() {
    const [save] = splitTextIntoSaves(await clipboard.readText());
    if (!save) {
      setError('url', { message: 'Nothing to paste. Copy a link first.' });
      return;
    }
    const isLink = save.kind === 'link';
    setValue('url', isLink ? save.url : save.body, {
      shouldDirty: true,
      shouldValidate: true,
    });
    if (isLink && save.body && !getValues('body')) setValue('body', save.body);
  }

  return (
    <AddScreenFrame
      title="Link"
      submission={submission}
      footer={
        <Button
          label="Save"
          isLoading={!submission.isEditing}
          onPress={() => void saveLink()}
        />
      }
    >
      <View style={styles.fields}>
        <FormTextField
          control={control}
          name="url"
          label="Web address"
          placeholder="example.com/page"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={() => void saveLink()}
          trailing={
            <Button
              variant="text"
              label="Paste"
              onPress={() => void pasteLink()}
              style={styles.paste}
            />
          }
        />
        <FormTextField
          control={control}
          name="body"
          label="Note (optional)"
          placeholder="Why is this worth keeping?"
          hint="You can search for these words later."
          isTextArea
        />
      </View>
      <DiscardChangesDialog
        hasChanges={isDirty && submission.isEditing}
        onDiscard={deleteDraft}
      />
    </AddScreenFrame>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingTop: spacing.sm },
  paste: { marginRight: spacing.sm },
});
