import {
  normalizeTag,
  updateItemRequestSchema,
  type Item,
} from '@tuckaway/contract';
import { useState } from 'react';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import TagInput from '../../components/TagInput';
import type { ModalController } from '../../components/useModal';
import { editItem } from '../../items/itemActions';
import { useAppDispatch } from '../../store/hooks';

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
    >
      <TagInput
        tags={item.tags}
        draft={draft}
        error={update.error?.issues[0]?.message}
        onChangeDraft={setDraft}
        onSubmitDraft={saveDraft}
        onRemoveTag={removeTag}
      />
    </BottomSheet>
  );
}
