import {
  INVITE_LIFETIME_DAYS,
  type Invite,
  type Space,
} from '@tuckaway/contract';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useCreateInviteMutation } from '../../api/spaceMembers';
import Button from '../../components/Button';
import HeaderCard from '../../components/HeaderCard';
import IconTile from '../../components/IconTile';
import SectionHeader from '../../components/SectionHeader';
import { useReportOutcome } from '../../components/useReportOutcome';
import { getSpaceTile } from './describeSpace';
import InviteCard from './InviteCard';

interface Props {
  space: Space;
  invites: Invite[];
}

export default function InviteSection({ space, invites }: Props) {
  const [createInvite, { isLoading }] = useCreateInviteMutation();
  const reportOutcome = useReportOutcome();
  const addInvite = () =>
    reportOutcome(createInvite(space.id), 'Invite link created');

  if (invites.length === 0) {
    return (
      <HeaderCard
        leading={<IconTile {...getSpaceTile(space)} />}
        title="Invite people"
        subtitle={`Anyone with the link can join for ${INVITE_LIFETIME_DAYS} days, then add to this Space and search it.`}
      >
        <Button
          icon={UserPlus}
          label="Create invite link"
          isLoading={isLoading}
          onPress={addInvite}
        />
      </HeaderCard>
    );
  }

  return (
    <>
      <SectionHeader
        title="Invite people"
        action={
          isLoading ? undefined : { label: 'New link', onPress: addInvite }
        }
      />
      {invites.map(invite => (
        <InviteCard key={invite.id} invite={invite} spaceName={space.name} />
      ))}
    </>
  );
}
