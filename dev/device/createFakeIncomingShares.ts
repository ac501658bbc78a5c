import type {
  IncomingShare,
  IncomingShares,
} from '../../apps/mobile/src/device/incomingShares';

interface FakeIncomingShares extends IncomingShares {
  /** A share that is delivered before the app subscribes acts as a cold start. */
  deliverShare: (share: Partial<IncomingShare>) => void;
  getReturnCount: () => number;
}

const EMPTY_SHARE = { text: null, subject: null, files: [], rejectedFiles: [] };

export function createFakeIncomingShares(): FakeIncomingShares {
  const undeliveredShares: IncomingShare[] = [];
  let listener: ((share: IncomingShare) => void) | undefined;
  let returnCount = 0;

  function flushShares() {
    if (!listener) return;
    for (const share of undeliveredShares.splice(0)) listener(share);
  }

  return {
    subscribe(nextListener) {
      listener = nextListener;
      flushShares();
      return () => {
        listener = undefined;
      };
    },
    deliverShare(share) {
      undeliveredShares.push({ ...EMPTY_SHARE, ...share });
      flushShares();
    },
    returnToSender() {
      returnCount += 1;
    },
    getReturnCount: () => returnCount,
  };
}
