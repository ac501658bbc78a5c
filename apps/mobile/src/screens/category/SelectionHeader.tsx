import X from 'lucide-react-native/icons/x';
import IconButton from '../../components/IconButton';
import ScreenHeader from '../../components/ScreenHeader';
import type { Selection } from './useSelection';

export default function SelectionHeader({
  selection,
}: {
  selection: Selection;
}) {
  return (
    <ScreenHeader
      title={
        selection.isSelectingAll
          ? 'Selecting…'
          : `${selection.selectedItems.length} selected`
      }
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
