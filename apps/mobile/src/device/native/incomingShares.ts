import ShareMenu from 'react-native-share-menu';
import type { IncomingShare, IncomingShares } from '../incomingShares';

export const incomingShares: IncomingShares = {
  subscribe(listener) {
    function handleDelivery(share: IncomingShare | null) {
      if (share) listener(share);
    }

    // Subscribing first leaves no interval in which a share has no receiver.
    const subscription = ShareMenu.addNewShareListener(handleDelivery);
    ShareMenu.getInitialShare(handleDelivery);
    return () => subscription.remove();
  },

  returnToSender: () => ShareMenu.returnToSender(),
};
