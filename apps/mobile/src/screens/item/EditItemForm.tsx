import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { updateItemRequestSchema, type Item } from '@tuckaway/contract';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import DiscardChangesDialog from '../../components/DiscardChangesDialog';
import FormTextField from '../../components/FormTextField';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useFormDraft } from '../../drafts/useFormDraft';
import { editItem } from '../../items/itemActions';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme';

const formSchema = updateItemRequestSchema.pick({ title: true, body: true });

export default function EditItemForm({ item }: { item: Item }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title: item.title, body: item.body ?? '' },
  });
  const {
    control,
    handleSubmit,
    formState: { dirtyFields, isDirty, isSubmitSuccessful },
  } = form;
  const { isRestored, deleteDraft } = useFormDraft(form, `edit/${item.id}`);

  // Leaving in an effect lets the discard guard switch off first.
  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  // An unchanged title is not sent, because the pipeline never replaces an edited one.
  const saveChanges = handleSubmit(({ title, body }) => {
    dispatch(
      editItem(item, {
        ...(dirtyFields.title && { title }),
        ...(dirtyFields.body && { body }),
      }),
    );
    deleteDraft();
  });

  const saveButton = (
    <Button
      variant="text"
      label="Save"
      isDisabled={!isDirty}
      onPress={() => void saveChanges()}
    />
  );

  return (
    <Screen header={<ScreenHeader title="Edit" actions={saveButton} />}>
      {isRestored && <Banner message="Your unsaved changes were restored." />}
      <View style={styles.fields}>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          multiline
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          style={styles.title}
        />
        <FormTextField
          control={control}
          name="body"
          label="Note"
          placeholder="Why is this worth keeping?"
          hint="You can use Markdown, like **bold** or # Heading."
          isTextArea
        />
      </View>
      <DiscardChangesDialog
        hasChanges={isDirty && !isSubmitSuccessful}
        onDiscard={deleteDraft}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.sm },
  title: { maxHeight: 120 },
});
