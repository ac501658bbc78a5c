import { useNavigation } from '@react-navigation/native';
import type { Space } from '@tuckaway/contract';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMembers } from '../../api/spaceMembers';
import {
  useDeleteSpaceMutation,
  useLeaveSpaceMutation,
  useRenameSpaceMutation,
} from '../../api/spaces';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import OptionSheet from '../../components/OptionSheet';
import { useModal } from '../../components/useModal';
import { useReportOutcome } from '../../components/useReportOutcome';
import SpaceNameSheet from './SpaceNameSheet';

/** The owner's commands for a shared Space. */
export default function SpaceMenu({ space }: { space: Space }) {
  const navigation = useNavigation();
  const menu = useModal();
  const renameSheet = useModal();
  const leaveDialog = useModal();
  const deleteDialog = useModal();
  const [renameSpace] = useRenameSpaceMutation();
  const [leaveSpace] = useLeaveSpaceMutation();
  const [deleteSpace] = useDeleteSpaceMutation();
  const reportOutcome = useReportOutcome();
  const members = useMembers(space.id).data;
  const oldestEditor = members?.find(member => member.role === 'editor');

  function leaveAndGoBack() {
    navigation.goBack();
    reportOutcome(leaveSpace(space.id), `You left ${space.name}`);
  }

  function deleteAndGoBack() {
    navigation.goBack();
    reportOutcome(deleteSpace(space.id), `${space.name} deleted`);
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label="Space options"
        onPress={menu.open}
      />
      <OptionSheet
        modal={menu}
        title={space.name}
        options={[
          { icon: Pencil, label: 'Rename', onPress: renameSheet.open },
          space.memberCount > 1 && {
            icon: LogOut,
            label: 'Leave',
            onPress: leaveDialog.open,
          },
          {
            icon: Trash2,
            label: 'Delete',
            isDestructive: true,
            onPress: deleteDialog.open,
          },
        ]}
      />
      <SpaceNameSheet
        modal={renameSheet}
        title="Rename Space"
        submitLabel="Save"
        name={space.name}
        onSubmit={request => renameSpace({ id: space.id, ...request }).unwrap()}
      />
      <ConfirmDialog
        modal={leaveDialog}
        title={`Leave ${space.name}?`}
        message={`${oldestEditor?.email ?? 'The member who joined first'} becomes the owner. What you saved stays in the Space, and you lose access to it.`}
        confirmLabel="Leave Space"
        isDestructive
        onConfirm={leaveAndGoBack}
      />
      <ConfirmDialog
        modal={deleteDialog}
        title={`Delete ${space.name}?`}
        message="Everything saved in it is deleted for every member. This can't be undone."
        confirmLabel="Delete Space"
        isDestructive
        onConfirm={deleteAndGoBack}
      />
    </>
  );
}
