import { Directory, File, Paths } from 'expo-file-system';
import {
  ACCESSIBLE,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { z } from 'zod';
import type { PendingShare, ShareExtension } from '../shareExtension';
import { deleteDirectory, describeLocalFile } from './localFiles';

// These names and the two JSON formats are shared with ios/ShareExtension.
const APP_GROUP = 'group.app.tuckaway';
const KEYCHAIN_SERVICE = 'app.tuckaway.share-account';
const QUEUE_DIRECTORY_NAME = 'PendingShares';
const RECORD_FILE_NAME = 'share.json';
const CONTENT_FILE_NAME = 'content';

// Swift's JSONEncoder omits nil values.
const optionalString = z.string().nullable().default(null);

const recordSchema = z.object({
  id: z.string(),
  userId: optionalString,
  spaceId: optionalString,
  savedAt: z.string(),
  text: optionalString,
  subject: optionalString,
  file: z.object({ name: z.string(), mimeType: z.string() }).optional(),
});

function getQueueDirectory(): Directory {
  const container = Paths.appleSharedContainers[APP_GROUP];
  if (!container) {
    throw new Error(`The app has no entitlement for App Group ${APP_GROUP}.`);
  }
  return new Directory(container, QUEUE_DIRECTORY_NAME);
}

async function readPendingShare(directoryUri: string): Promise<PendingShare> {
  const { file, ...record } = recordSchema.parse(
    await new File(directoryUri, RECORD_FILE_NAME).json(),
  );
  const { uri } = new File(directoryUri, CONTENT_FILE_NAME);
  return { ...record, file: file ? describeLocalFile({ uri, ...file }) : null };
}

export function createShareExtension(apiUrl: string): ShareExtension {
  const keychainItem = { service: KEYCHAIN_SERVICE, accessGroup: APP_GROUP };

  return {
    async publishAccount(account) {
      if (!account) {
        await resetGenericPassword(keychainItem);
        return;
      }
      await setGenericPassword(
        account.userId,
        JSON.stringify({ ...account, apiUrl }),
        {
          ...keychainItem,
          accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        },
      );
    },

    async listPendingShares() {
      const directory = getQueueDirectory();
      if (!directory.exists) return [];

      // The extension deletes a share once it is uploaded, possibly mid-read.
      const results = await Promise.allSettled(
        directory.list().map(entry => readPendingShare(entry.uri)),
      );
      return results
        .flatMap(result => (result.status === 'fulfilled' ? result.value : []))
        .sort((a, b) => Date.parse(a.savedAt) - Date.parse(b.savedAt));
    },

    deletePendingShare: id =>
      deleteDirectory(new Directory(getQueueDirectory(), id)),
  };
}
