import type { ItemSummary, ShareLink } from '@tuckaway/contract';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useListShareLinksQuery,
  useRevokeShareLinkMutation,
} from '../../api/shareLinks';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import Footnote from '../../components/Footnote';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import QueryFallback from '../../components/QueryFallback';
import Skeleton from '../../components/Skeleton';
import { useModal, type ModalController } from '../../components/useModal';
import { useReportOutcome } from '../../components/useReportOutcome';
import { spacing, useStyles, type Palette } from '../../theme';
import { formatDay } from '../../utils/formatDate';
import { useMemberNames } from '../spaces/useMemberNames';
import SendLinkButtons from './SendLinkButtons';
import SharePreviewCard from './SharePreviewCard';

interface Props {
  modal: ModalController;
  item: ItemSummary;
}

export default function ShareLinkSheet({ modal, item }: Props) {
  const styles = useStyles(createStyles);
  const query = useListShareLinksQuery(item.id);
  const getMemberName = useMemberNames(item.spaceId);
  const revokeDialog = useModal();
  const [linkToRevoke, setLinkToRevoke] = useState<ShareLink>();
  const [revokeShareLink] = useRevokeShareLinkMutation();
  const reportOutcome = useReportOutcome();
  const preview = query.currentData?.preview;

  function confirmRevocation(link: ShareLink) {
    setLinkToRevoke(link);
    modal.closeThen(revokeDialog.open);
  }

  return (
    <>
      <BottomSheet
        modal={modal}
        title="Share link"
        isPadded={false}
        footer={
          preview && (
            <SendLinkButtons
              modal={modal}
              itemId={item.id}
              title={preview.title}
            />
          )
        }
      >
        {query.currentData?.shareLinks.map(link => (
          <ListRow
            key={link.id}
            accessible
            leading={<IconTile icon={Link} />}
            title={`Shared by ${getMemberName(link.userId) ?? 'a member'}`}
            subtitle={`Link made ${formatDay(link.createdAt)}`}
            action={
              <Button
                variant="text"
                label="Revoke"
                onPress={() => confirmRevocation(link)}
              />
            }
          />
        ))}
        <View style={styles.content}>
          {preview ? (
            <>
              <Footnote>Anyone with the link sees only this.</Footnote>
              <SharePreviewCard preview={preview} style={styles.preview} />
            </>
          ) : (
            <QueryFallback query={query} skeleton={<Skeleton rowCount={1} />} />
          )}
        </View>
      </BottomSheet>
      {linkToRevoke && (
        <ConfirmDialog
          modal={revokeDialog}
          title="Revoke this link?"
          message="It stops working for everyone who has it. Sharing again makes a new link."
          confirmLabel="Revoke link"
          isDestructive
          onConfirm={() =>
            reportOutcome(revokeShareLink(linkToRevoke), 'Link revoked')
          }
        />
      )}
    </>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    content: { gap: spacing.xs, paddingHorizontal: spacing.md },
    preview: { backgroundColor: colors.background },
  });
