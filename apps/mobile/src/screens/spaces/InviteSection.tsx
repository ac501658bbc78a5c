import { INVITE_LIFETIME_DAYS, type Space } from '@tuckaway/contract';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet } from 'react-native';
import {
  useCreateInviteMutation,
  useListInvitesQuery,
} from '../../api/spaceMembers';
import Button from '../../components/Button';
import Card from '../../components/Card';
import QueryFallback from '../../components/QueryFallback';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import { useReportOutcome } from '../../components/useReportOutcome';
import { spacing } from '../../theme';
import InviteCard from './InviteCard';

export default function InviteSection({ space }: { space: Space }) {
  const query = useListInvitesQuery(space.id);
  const [createInvite, creation] = useCreateInviteMutation();
  const reportOutcome = useReportOutcome();
  const invites = query.currentData?.invites;
  const addInvite = () =>
    reportOutcome(createInvite(space.id), 'Invite link created');

  if (!invites && query.error) return <QueryFallback query={query} />;

  if (!invites?.length) {
    return (
      <Card style={styles.card}>
        <Text role="heading" variant="bodyStrong">
          Invite people
        </Text>
        <Text variant="secondary" color="textMuted">
          Anyone with the link can join for {INVITE_LIFETIME_DAYS} days, then
          add to this Space and search it.
        </Text>
        <Button
          icon={UserPlus}
          label="Create invite link"
          isLoading={creation.isLoading || query.isLoading}
          onPress={addInvite}
          style={styles.button}
        />
      </Card>
    );
  }

  return (
    <>
      <SectionHeader
        title="Invite people"
        action={
          creation.isLoading
            ? undefined
            : { label: 'New link', onPress: addInvite }
        }
      />
      {invites.map(invite => (
        <InviteCard key={invite.id} invite={invite} spaceName={space.name} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  button: { marginTop: spacing.md },
});
