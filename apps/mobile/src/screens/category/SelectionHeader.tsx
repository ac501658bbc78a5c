import X from 'lucide-react-native/icons/x';
import IconButton from '../../components/IconButton';
import ScreenHeader from '../../components/ScreenHeader';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Selection } from './useSelection';

export default function SelectionHeader({
  selection,
}: {
  selection: Selection;
}) {
  const title = selection.isSelectingAll
    ? 'Selecting…'
    : `${selection.selectedItems.length} selected`;
  useAnnouncement(title);

  return (
    <ScreenHeader
      title={title}
      leading={
        <IconButton
          icon={X}
          label="Cancel selection"
          onPress={selection.endSelection}
        />
      }
    />
  );
}
