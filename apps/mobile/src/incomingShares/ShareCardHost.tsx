import { useNavigation } from '@react-navigation/native';
import { selectSession } from '../session/session';
import { useAppSelector } from '../store/hooks';
import KeptShareCard from './KeptShareCard';
import ShareCard from './ShareCard';
import { useShareInbox } from './useShareInbox';

/** Shows the card of each share that opened the app, one at a time. */
export default function ShareCardHost() {
  const navigation = useNavigation();
  const session = useAppSelector(selectSession);
  const inbox = useShareInbox();

  const entry = session
    ? inbox.entries[0]
    : inbox.entries.find(({ hasWaitingSender }) => hasWaitingSender);
  if (!entry) return null;

  const { share } = entry;
  const closeShare = () => inbox.closeShare(share);

  function openUpgrade() {
    inbox.removeShare(share);
    inbox.cancelReturnToSender();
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
      onSignIn={inbox.cancelReturnToSender}
      onPostpone={inbox.returnToSender}
      onDiscard={closeShare}
    />
  );
}
