import FolderInput from 'lucide-react-native/icons/folder-input';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import MoveSheet from '../../categories/MoveSheet';
import ActionTile from '../../components/ActionTile';
import Text from '../../components/Text';
import { useModal } from '../../components/useModal';
import { deleteItems, updateItems } from '../../items/itemActions';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme';
import type { Selection } from './useSelection';

interface Props {
  selection: Selection;
  spaceId: string;
}

export default function SelectionActions({
  selection: { selectedItems, endSelection },
  spaceId,
}: Props) {
  const dispatch = useAppDispatch();
  const moveSheet = useModal();
  const isEmpty = selectedItems.length === 0;
  const hasReadOnlyItem = selectedItems.some(item => !item.canEdit);
  const areAllLiked = !isEmpty && selectedItems.every(item => item.liked);

  function toggleLikes() {
    dispatch(updateItems(selectedItems, { liked: !areAllLiked }));
    endSelection();
  }

  function deleteSelectedItems() {
    dispatch(deleteItems(selectedItems));
    endSelection();
  }

  return (
    <>
      {hasReadOnlyItem && (
        <Text variant="caption" color="textMuted" align="center">
          You can move or delete only your own saves.
        </Text>
      )}
      <View style={styles.actions}>
        <ActionTile
          icon={FolderInput}
          label="Move"
          isDisabled={isEmpty || hasReadOnlyItem}
          onPress={moveSheet.open}
        />
        <ActionTile
          icon={areAllLiked ? HeartOff : Heart}
          label={areAllLiked ? 'Unlike' : 'Like'}
          isDisabled={isEmpty}
          onPress={toggleLikes}
        />
        <ActionTile
          icon={Trash2}
          label="Delete"
          isDisabled={isEmpty || hasReadOnlyItem}
          onPress={deleteSelectedItems}
        />
      </View>
      <MoveSheet
        modal={moveSheet}
        spaceId={spaceId}
        items={selectedItems}
        onMoved={endSelection}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
