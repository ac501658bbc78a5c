import type { FileMetadata, Files } from '../device/files';
import { createChunkedStorage } from '../store/chunkedStorage';
import type { ReceivedShare } from './receivedShare';

interface ShareRecord extends Omit<ReceivedShare, 'files'> {
  files: (FileMetadata & { id: string })[];
}

/** Differs from the save's id, under which the outbox keeps its own copy. */
function getFileKey(file: { id: string }): string {
  return `share-${file.id}`;
}

/** Holds each share, with its files, from its arrival until it is saved or discarded. */
export function createShareStorage(deviceFiles: Files) {
  const storage = createChunkedStorage('incomingShares');

  function restoreShare(record: ShareRecord): ReceivedShare {
    const share: ReceivedShare = { ...record, files: [] };
    for (const file of record.files) {
      const uri = deviceFiles.getQueuedFileUri(getFileKey(file));
      if (uri) share.files.push({ ...file, uri });
      else share.rejectedFiles.push({ name: file.name, reason: 'unreadable' });
    }
    return share;
  }

  async function readShare(id: string): Promise<ReceivedShare[]> {
    const json = await storage.getItem(id);
    return json ? [restoreShare(JSON.parse(json) as ShareRecord)] : [];
  }

  /** Oldest first. A record that cannot be read is omitted and stays on disk. */
  async function readShares(): Promise<ReceivedShare[]> {
    const ids = await storage.getAllKeys();
    const results = await Promise.allSettled(ids.map(readShare));
    return results
      .flatMap(result => (result.status === 'fulfilled' ? result.value : []))
      .sort((first, second) =>
        first.receivedAt.localeCompare(second.receivedAt),
      );
  }

  async function writeShare(share: ReceivedShare): Promise<void> {
    for (const file of share.files) {
      await deviceFiles.copyToQueue(getFileKey(file), file);
    }
    const record: ShareRecord = {
      ...share,
      files: share.files.map(({ id, name, mimeType, size }) => ({
        id,
        name,
        mimeType,
        size,
      })),
    };
    await storage.setItem(share.id, JSON.stringify(record));
  }

  async function deleteShare(share: ReceivedShare): Promise<void> {
    await storage.removeItem(share.id);
    for (const file of share.files) {
      await deviceFiles.deleteQueuedFile(getFileKey(file));
    }
  }

  return { readShares, writeShare, deleteShare };
}
