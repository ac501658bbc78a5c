import { useNavigation } from '@react-navigation/native';
import { useDeviceServices } from '../device/deviceServices';
import { selectSession } from '../session/session';
import { useAppSelector } from '../store/hooks';
import KeptShareCard from './KeptShareCard';
import ShareCard from './ShareCard';
import { useShareInbox } from './useShareInbox';

/** Shows the card of each share that opened the app, one at a time. */
export default function ShareCardHost() {
  const navigation = useNavigation();
  const { incomingShares } = useDeviceServices();
  const session = useAppSelector(selectSession);
  const inbox = useShareInbox();

  const newEntries = inbox.entries.filter(
    ({ hasWaitingSender }) => hasWaitingSender,
  );
  const [entry] = session ? inbox.entries : newEntries;
  if (!entry) return null;

  const { share } = entry;
  const isLastNewEntry = entry === newEntries.at(-1);

  function returnToSender() {
    inbox.dismissSenders();
    incomingShares?.returnToSender();
  }

  function closeShare() {
    inbox.removeShare(share);
    if (isLastNewEntry) returnToSender();
  }

  function openUpgrade() {
    inbox.removeShare(share);
    inbox.dismissSenders();
    navigation.navigate('Upgrade', { reason: 'saveLimit' });
  }

  return session ? (
    <ShareCard
      key={share.id}
      share={share}
      remainingCount={inbox.entries.length - 1}
      onQueued={() => void inbox.deleteStoredShare(share)}
      onUpgrade={openUpgrade}
      onClose={closeShare}
    />
  ) : (
    <KeptShareCard
      key={share.id}
      entry={entry}
      onSignIn={inbox.dismissSenders}
      onPostpone={returnToSender}
      onDiscard={closeShare}
    />
  );
}
