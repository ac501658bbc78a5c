import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '../components/Banner';
import BottomSheet from '../components/BottomSheet';
import Button from '../components/Button';
import { spacing } from '../theme';
import { listShareSaves } from './receivedShare';
import SharePreview from './SharePreview';
import { useOpenedModal } from './useOpenedModal';
import type { InboxEntry } from './useShareInbox';

interface Props {
  entry: InboxEntry;
  onSignIn: () => void;
  onPostpone: () => void;
  onDiscard: () => void;
}

/** The card of a share that arrives while nobody is signed in. */
export default function KeptShareCard({
  entry: { share, isStored },
  onSignIn,
  onPostpone,
  onDiscard,
}: Props) {
  const modal = useOpenedModal();
  const saves = useMemo(() => listShareSaves(share), [share]);
  const preview = (
    <SharePreview saves={saves} rejectedFiles={share.rejectedFiles} />
  );

  const postponeShare = () => modal.closeThen(onPostpone);
  const discardShare = () => modal.closeThen(onDiscard);

  if (saves.length === 0) {
    return (
      <BottomSheet
        modal={modal}
        title="Save to Tuckaway"
        footer={<Button variant="tonal" label="Done" onPress={discardShare} />}
        onRequestClose={discardShare}
      >
        {preview}
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      modal={modal}
      title="Sign in to save this"
      headerAction={
        <Button variant="text" label="Discard" onPress={discardShare} />
      }
      footer={
        <View style={styles.actions}>
          <Button
            variant="tonal"
            label="Later"
            onPress={postponeShare}
            style={styles.action}
          />
          <Button
            label="Sign in"
            onPress={() => modal.closeThen(onSignIn)}
            style={styles.action}
          />
        </View>
      }
      onRequestClose={postponeShare}
    >
      {preview}
      {isStored ? (
        <Banner message="Kept on this phone until you sign in." />
      ) : (
        <Banner
          tone="warning"
          message="This couldn't be kept on your phone. Free up some space, and sign in before you close Tuckaway."
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
