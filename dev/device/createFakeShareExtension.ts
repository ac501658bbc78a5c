import type {
  PendingShare,
  ShareExtension,
  ShareExtensionAccount,
} from '../../apps/mobile/src/device/shareExtension';

interface FakeShareExtension extends ShareExtension {
  addPendingShare: (share: PendingShare) => void;
  getAccount: () => ShareExtensionAccount | null;
}

export function createFakeShareExtension(): FakeShareExtension {
  const sharesById = new Map<string, PendingShare>();
  let account: ShareExtensionAccount | null = null;

  return {
    addPendingShare: share => sharesById.set(share.id, share),
    getAccount: () => account,
    publishAccount(nextAccount) {
      account = nextAccount;
      return Promise.resolve();
    },
    listPendingShares: () => Promise.resolve([...sharesById.values()]),
    deletePendingShare(id) {
      sharesById.delete(id);
      return Promise.resolve();
    },
  };
}
