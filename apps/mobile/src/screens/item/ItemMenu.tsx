import { useNavigation } from '@react-navigation/native';
import type { Item } from '@tuckaway/contract';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import IconButton from '../../components/IconButton';
import OptionSheet from '../../components/OptionSheet';
import { useCopyText } from '../../components/useCopyText';
import { useModal } from '../../components/useModal';
import { deleteItem } from '../../items/itemActions';
import { useAppDispatch } from '../../store/hooks';
import MoveToSpaceSheet from '../spaces/MoveToSpaceSheet';
import { useTargetSpaces } from '../spaces/useTargetSpaces';
import { useFileActions } from './itemFile';

export default function ItemMenu({ item }: { item: Item }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const menu = useModal();
  const spaceSheet = useModal();
  const targetSpaces = useTargetSpaces(item);
  const copyText = useCopyText();
  const { shareFile, isDownloading } = useFileActions(item);
  const { url } = item;
  const text = item.kind === 'note' ? item.body : item.ocrText;

  function deleteAndGoBack() {
    navigation.goBack();
    dispatch(deleteItem(item));
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label="More options"
        isLoading={isDownloading}
        onPress={menu.open}
      />
      <OptionSheet
        modal={menu}
        title={item.title}
        options={[
          url !== null && {
            icon: Link,
            label: 'Copy original link',
            onPress: () => copyText(url),
          },
          text !== null && {
            icon: Copy,
            label: 'Copy text',
            onPress: () => copyText(text),
          },
          item.fileRef !== null && {
            icon: FileUp,
            label: 'Share file',
            onPress: shareFile,
          },
          targetSpaces.length > 0 && {
            icon: Users,
            label: 'Move to another Space',
            onPress: spaceSheet.open,
          },
          (item.canEdit || item.status === 'queued') && {
            icon: Trash2,
            label: 'Delete',
            isDestructive: true,
            onPress: deleteAndGoBack,
          },
        ]}
      />
      <MoveToSpaceSheet modal={spaceSheet} item={item} spaces={targetSpaces} />
    </>
  );
}
