import {
  normalizeTag,
  updateItemRequestSchema,
  type Item,
} from '@tuckaway/contract';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import TagButton from '../../components/TagButton';
import TextField from '../../components/TextField';
import type { ModalController } from '../../components/useModal';
import { editItem } from '../../items/itemActions';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme';

interface Props {
  modal: ModalController;
  item: Item;
}

/** Each change is saved at once. */
export default function TagSheet({ modal, item }: Props) {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState('');
  const draftTags = draft.split(',').map(normalizeTag).filter(Boolean);
  const update = updateItemRequestSchema.safeParse({
    tags: [...item.tags, ...draftTags],
  });

  function saveDraft() {
    if (!update.success) return;
    if (draftTags.length > 0) dispatch(editItem(item, update.data));
    setDraft('');
  }

  function removeTag(removedTag: string) {
    dispatch(
      editItem(item, { tags: item.tags.filter(tag => tag !== removedTag) }),
    );
  }

  function saveDraftAndClose() {
    saveDraft();
    modal.close();
  }

  return (
    <BottomSheet
      modal={modal}
      title="Tags"
      onRequestClose={saveDraftAndClose}
      headerAction={
        <Button variant="text" label="Done" onPress={saveDraftAndClose} />
      }
      footer={
        <TextField
          label="New tag"
          hint="Separate several tags with commas."
          value={draft}
          error={update.error?.issues[0]?.message}
          autoCapitalize="none"
          enterKeyHint="done"
          submitBehavior="submit"
          onChangeText={setDraft}
          onSubmitEditing={saveDraft}
          trailing={
            <IconButton
              icon={Plus}
              label="Add tag"
              color="primary"
              isDisabled={draft.trim() === ''}
              onPress={saveDraft}
            />
          }
        />
      }
    >
      <View style={styles.tags}>
        {item.tags.map(tag => (
          <TagButton
            key={tag}
            label={tag}
            trailingIcon={X}
            accessibilityLabel={`Remove tag ${tag}`}
            onPress={() => removeTag(tag)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
