import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDeviceServices } from '../device/deviceServices';
import type { IncomingShare } from '../device/incomingShares';
import { createReceivedShare, type ReceivedShare } from './receivedShare';
import { createShareStorage } from './shareStorage';

export interface InboxEntry {
  share: ReceivedShare;
  /** False when the share could not be written to disk. */
  isStored: boolean;
  /** The user has just come from the sending app, and expects to return to it. */
  hasWaitingSender: boolean;
}

function clearWaitingSenders(entries: InboxEntry[]): InboxEntry[] {
  return entries.map(entry => ({ ...entry, hasWaitingSender: false }));
}

/** Lists the shares that await the user's decision, including those of earlier launches. */
export function useShareInbox() {
  const { files, incomingShares, randomIds } = useDeviceServices();
  const [storage] = useState(() => createShareStorage(files));
  const [entries, setEntries] = useState<InboxEntry[]>([]);

  // A card calls back after its closing animation, during which the entries can change.
  const entriesRef = useRef(entries);
  useEffect(() => {
    entriesRef.current = entries;
  }, [entries]);

  useEffect(() => {
    if (!incomingShares) return;
    const addEntry = (entry: InboxEntry) =>
      setEntries(current => [...current, entry]);

    async function restoreShares() {
      for (const share of await storage.readShares()) {
        addEntry({ share, isStored: true, hasWaitingSender: false });
      }
    }

    async function receiveShare(incomingShare: IncomingShare) {
      const share = createReceivedShare(incomingShare, randomIds.createId);
      const isStored = await storage.writeShare(share).then(
        () => true,
        () => false,
      );
      addEntry({ share, isStored, hasWaitingSender: true });
    }

    void restoreShares();
    return incomingShares.subscribe(share => void receiveShare(share));
  }, [incomingShares, randomIds, storage]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') setEntries(clearWaitingSenders);
    });
    return () => subscription.remove();
  }, []);

  function removeShare(share: ReceivedShare) {
    void storage.deleteShare(share);
    setEntries(current => current.filter(entry => entry.share !== share));
  }

  const cancelReturnToSender = () => setEntries(clearWaitingSenders);

  function returnToSender() {
    cancelReturnToSender();
    incomingShares?.returnToSender();
  }

  /** Removes `share`, and returns to the sending app unless a newer share waits. */
  function closeShare(share: ReceivedShare) {
    const lastEntry = entriesRef.current
      .filter(entry => entry.hasWaitingSender)
      .at(-1);
    removeShare(share);
    if (lastEntry?.share === share) returnToSender();
  }

  return {
    entries,
    closeShare,
    removeShare,
    deleteStoredShare: storage.deleteShare,
    cancelReturnToSender,
    returnToSender,
  };
}
