import type { Invite } from '@tuckaway/contract';
import { StyleSheet, View } from 'react-native';
import { useRevokeInviteMutation } from '../../api/spaceMembers';
import ConfirmButton from '../../components/ConfirmButton';
import HeaderCard from '../../components/HeaderCard';
import Text from '../../components/Text';
import { useCopyText } from '../../components/useCopyText';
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
  const copyText = useCopyText();
  const shareLink = useShareLink();
  const [revokeInvite, { isLoading }] = useRevokeInviteMutation();
  const reportOutcome = useReportOutcome();
  const { url } = invite;

  return (
    <HeaderCard
      title="Invite link"
      subtitle={`Works until ${formatDay(invite.expiresAt)}`}
      action={
        <ConfirmButton
          label="Revoke"
          target="this invite"
          message="Nobody else can join with the link. Those who already joined stay."
          isLoading={isLoading}
          onConfirm={() =>
            reportOutcome(revokeInvite(invite), 'Invite revoked')
          }
        />
      }
    >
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
    </HeaderCard>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    url: {
      padding: spacing.md,
      borderRadius: radii.chip,
      backgroundColor: colors.background,
    },
  });
