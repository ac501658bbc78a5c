import type { Invite } from '@tuckaway/contract';
import { StyleSheet, View } from 'react-native';
import { useRevokeInviteMutation } from '../../api/spaceMembers';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { useCopyText } from '../../components/useCopyText';
import { useModal } from '../../components/useModal';
import { useReportOutcome } from '../../components/useReportOutcome';
import { useShareLink } from '../../components/useShareLink';
import { radii, spacing, useStyles, type Palette } from '../../theme';
import { formatDay } from '../../utils/formatDate';
import CopyShareButtons from '../sharing/CopyShareButtons';

interface Props {
  invite: Invite;
  spaceName: string;
}

export default function InviteCard({ invite, spaceName }: Props) {
  const styles = useStyles(createStyles);
  const dialog = useModal();
  const copyText = useCopyText();
  const shareLink = useShareLink();
  const [revokeInvite, { isLoading }] = useRevokeInviteMutation();
  const reportOutcome = useReportOutcome();
  const { url } = invite;

  return (
    <Card isPadded={false}>
      <ListRow
        title="Invite link"
        subtitle={`Works until ${formatDay(invite.expiresAt)}`}
        action={
          <Button
            variant="text"
            label="Revoke"
            labelColor="error"
            isLoading={isLoading}
            onPress={dialog.open}
          />
        }
      />
      <View style={styles.content}>
        <View style={styles.url}>
          <Text variant="secondary" color="textMuted" numberOfLines={1}>
            {url}
          </Text>
        </View>
        <CopyShareButtons
          onCopy={() => copyText(url)}
          onShare={() =>
            shareLink({ url, title: `Join ${spaceName} on Tuckaway` })
          }
        />
      </View>
      <ConfirmDialog
        modal={dialog}
        title="Revoke this invite?"
        message="Nobody else can join with the link. Those who already joined stay."
        confirmLabel="Revoke invite"
        isDestructive
        onConfirm={() => reportOutcome(revokeInvite(invite), 'Invite revoked')}
      />
    </Card>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
    url: {
      padding: spacing.md,
      borderRadius: radii.chip,
      backgroundColor: colors.background,
    },
  });
