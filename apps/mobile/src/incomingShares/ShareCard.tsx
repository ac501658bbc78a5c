import { useMemo, useState } from 'react';
import { toRequestError } from '../api/requestError';
import QuotaNotice from '../capture/QuotaNotice';
import { saveItems } from '../capture/saveItems';
import {
  selectIsQuotaExhausted,
  waitForSaveOutcome,
  type SaveOutcome,
} from '../capture/saveOutcome';
import SpacePicker from '../capture/SpacePicker';
import UploadProgress from '../capture/UploadProgress';
import Banner from '../components/Banner';
import BottomSheet from '../components/BottomSheet';
import Button from '../components/Button';
import Text from '../components/Text';
import { useAppSelector, useAppStore } from '../store/hooks';
import { formatCount } from '../utils/formatCount';
import { listShareSaves, type ReceivedShare } from './receivedShare';
import ShareOutcome from './ShareOutcome';
import SharePreview from './SharePreview';
import { useOpenedModal } from './useOpenedModal';

interface Props {
  share: ReceivedShare;
  /** The number of shares after this one. */
  remainingCount: number;
  /** Called once the outbox has the saves and copies of their files. */
  onQueued: () => void;
  onUpgrade: () => void;
  onClose: () => void;
}

export default function ShareCard({
  share,
  remainingCount,
  onQueued,
  onUpgrade,
  onClose,
}: Props) {
  const store = useAppStore();
  const modal = useOpenedModal();
  const isQuotaExhausted = useAppSelector(selectIsQuotaExhausted);
  const saves = useMemo(() => listShareSaves(share), [share]);
  const [spaceId, setSpaceId] = useState<string>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [outcome, setOutcome] = useState<SaveOutcome>();
  const isEditing = saves.length > 0 && !isSubmitted;

  const closeCard = () => modal.closeThen(onClose);
  const openUpgrade = () => modal.closeThen(onUpgrade);

  /** Resolves to the item ids, or to `null` after showing an error. */
  async function queueSaves() {
    setIsSubmitted(true);
    setErrorMessage(undefined);
    try {
      const itemIds = await store.dispatch(
        saveItems(saves.map(save => ({ ...save, spaceId }))),
      );
      onQueued();
      return itemIds;
    } catch (error) {
      setIsSubmitted(false);
      setErrorMessage(toRequestError(error).message);
      return null;
    }
  }

  async function saveShare() {
    const itemIds = await queueSaves();
    if (itemIds) setOutcome(await waitForSaveOutcome(store, itemIds));
  }

  async function saveShareAndUpgrade() {
    if (await queueSaves()) openUpgrade();
  }

  // Closing deletes the share's files, which must wait until they are copied.
  function requestClose() {
    if (!isSubmitted || outcome) closeCard();
  }

  const mainButton =
    saves.length > 0 ? (
      <Button
        label={isQuotaExhausted && isEditing ? 'Keep for later' : 'Save'}
        isLoading={isSubmitted}
        onPress={() => void saveShare()}
      />
    ) : (
      <Button variant="tonal" label="Done" onPress={closeCard} />
    );

  return (
    <BottomSheet
      modal={modal}
      title={isEditing ? 'Save to' : 'Save to Tuckaway'}
      headerAction={
        isEditing && <SpacePicker spaceId={spaceId} onChange={setSpaceId} />
      }
      footer={!outcome && mainButton}
      onRequestClose={requestClose}
    >
      {outcome ? (
        <ShareOutcome
          outcome={outcome}
          onUpgrade={openUpgrade}
          onClose={closeCard}
        />
      ) : (
        <SharePreview saves={saves} rejectedFiles={share.rejectedFiles} />
      )}
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      {isEditing && isQuotaExhausted && (
        <QuotaNotice onUpgrade={() => void saveShareAndUpgrade()} />
      )}
      {isSubmitted && !outcome && <UploadProgress />}
      {remainingCount > 0 && (
        <Text variant="caption" color="textMuted" align="center">
          {formatCount(remainingCount, 'more share')} after this
        </Text>
      )}
    </BottomSheet>
  );
}
