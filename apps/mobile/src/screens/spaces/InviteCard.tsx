import type { Invite } from '@tuckaway/contract';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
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
        subtitle={`Anyone with it can join until ${formatDay(invite.expiresAt)}`}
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
        <View style={styles.buttons}>
          <Button
            variant="tonal"
            icon={Copy}
            label="Copy"
            onPress={() => copyText(url)}
            style={styles.button}
          />
          <Button
            icon={Share2}
            label="Share"
            onPress={() =>
              shareLink({ url, title: `Join ${spaceName} on Tuckaway` })
            }
            style={styles.button}
          />
        </View>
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
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1, paddingHorizontal: spacing.lg },
  });
