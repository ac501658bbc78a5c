import { getDisplayName, type SpaceMember } from '@tuckaway/contract';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useRemoveMemberMutation } from '../../api/spaceMembers';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import { useModal } from '../../components/useModal';
import { useReportOutcome } from '../../components/useReportOutcome';
import { selectSession } from '../../session/session';
import { useAppSelector } from '../../store/hooks';
import MemberAvatar from './MemberAvatar';

interface Props {
  member: SpaceMember;
  canRemove: boolean;
}

export default function MemberRow({ member, canRemove }: Props) {
  const dialog = useModal();
  const [removeMember, { isLoading }] = useRemoveMemberMutation();
  const reportOutcome = useReportOutcome();
  const isSelf = useAppSelector(selectSession)?.userId === member.userId;
  const name = getDisplayName(member.email);

  return (
    <Card isPadded={false}>
      <ListRow
        accessible
        leading={<MemberAvatar member={member} />}
        title={isSelf ? 'You' : name}
        subtitle={member.email ?? undefined}
        numberOfLines={1}
        action={
          canRemove && (
            <IconButton
              icon={UserMinus}
              color="textMuted"
              label={`Remove ${name}`}
              isLoading={isLoading}
              onPress={dialog.open}
            />
          )
        }
      />
      <ConfirmDialog
        modal={dialog}
        title="Remove this member?"
        message={`${member.email ?? name} loses access at once, and what they saved stays. Invite links are revoked, so that they can't rejoin.`}
        confirmLabel="Remove member"
        isDestructive
        onConfirm={() => reportOutcome(removeMember(member), `${name} removed`)}
      />
    </Card>
  );
}
