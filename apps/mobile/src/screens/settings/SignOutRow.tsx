import LogOut from 'lucide-react-native/icons/log-out';
import ConfirmDialog from '../../components/ConfirmDialog';
import ListRow from '../../components/ListRow';
import { useModal } from '../../components/useModal';
import { selectQueuedSaveCount } from '../../offline/outbox';
import { signOut } from '../../session/sessionActions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formatCount } from '../../utils/formatCount';

export default function SignOutRow() {
  const dispatch = useAppDispatch();
  const dialog = useModal();
  const queuedSaveCount = useAppSelector(selectQueuedSaveCount);
  const hasQueuedSaves = queuedSaveCount > 0;

  return (
    <>
      <ListRow
        icon={LogOut}
        title="Sign out"
        trailing={null}
        onPress={dialog.open}
      />
      <ConfirmDialog
        modal={dialog}
        title="Sign out?"
        message={
          hasQueuedSaves
            ? `You have ${formatCount(queuedSaveCount, 'save')} still waiting to be sent. Waiting saves stay only on this phone until you sign in to this account again.`
            : 'Your saves stay in your account, ready for when you sign in again.'
        }
        confirmLabel={hasQueuedSaves ? 'Sign out anyway' : 'Yes, sign out'}
        isDestructive={hasQueuedSaves}
        onConfirm={() => void dispatch(signOut())}
      />
    </>
  );
}
