import type { Item } from '@tuckaway/contract';
import FolderInput from 'lucide-react-native/icons/folder-input';
import MoveSheet from '../../categories/MoveSheet';
import { useModal } from '../../components/useModal';
import ActionTile from '../../components/ActionTile';

export default function MoveAction({ item }: { item: Item }) {
  const moveSheet = useModal();
  return (
    <>
      <ActionTile icon={FolderInput} label="Move" onPress={moveSheet.open} />
      <MoveSheet modal={moveSheet} spaceId={item.spaceId} items={[item]} />
    </>
  );
}
