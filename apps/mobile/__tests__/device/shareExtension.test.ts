import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as Keychain from 'react-native-keychain';
import { createShareExtension } from '../../src/device/native/shareExtension';
import { readSwiftConstants } from '../nativeProjects/readProjectFile';

jest.mock('react-native-keychain', () => require('./keychainMock'));

// The names come from the Swift source, so the two sides cannot diverge.
const {
  appGroup,
  keychainService,
  queueDirectoryName,
  recordFileName,
  contentFileName,
} = readSwiftConstants();
const shareExtension = createShareExtension('https://api.example');
let container;

beforeEach(() => {
  container = new Directory(Paths.document, randomUUID());
  jest
    .spyOn(Paths, 'appleSharedContainers', 'get')
    .mockReturnValue({ [appGroup]: container });
});

function writeQueueFile(shareId, fileName, content) {
  const file = new File(container, queueDirectoryName, shareId, fileName);
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}

function writeRecord(id, fields) {
  const record = { id, savedAt: '2027-01-08T09:00:00Z', ...fields };
  writeQueueFile(id, recordFileName, JSON.stringify(record));
}

async function listShareIds() {
  return (await shareExtension.listPendingShares()).map(share => share.id);
}

describe('publishAccount', () => {
  const account = { userId: 'user-1', token: 'token-1' };

  it('writes the account and the API URL to the App Group’s keychain', async () => {
    await shareExtension.publishAccount(account);

    expect(Keychain.setGenericPassword).toHaveBeenLastCalledWith(
      'user-1',
      JSON.stringify({ ...account, apiUrl: 'https://api.example' }),
      expect.objectContaining({
        service: keychainService,
        accessGroup: appGroup,
      }),
    );
  });

  it('removes the account for null', async () => {
    await shareExtension.publishAccount(account);

    await shareExtension.publishAccount(null);

    expect(
      await Keychain.getGenericPassword({ service: keychainService }),
    ).toBe(false);
  });
});

describe('pending shares', () => {
  it('are empty before the extension has run', async () => {
    expect(await listShareIds()).toEqual([]);
  });

  it('have their file, and null for the fields that Swift omits', async () => {
    const file = { name: 'Shared file.jpeg', mimeType: 'image/jpeg' };
    const uri = writeQueueFile('share-1', contentFileName, 'pixels');
    writeRecord('share-1', { file });

    expect(await shareExtension.listPendingShares()).toMatchObject([
      {
        userId: null,
        spaceId: null,
        text: null,
        subject: null,
        file: { ...file, uri, size: 6 },
      },
    ]);
  });

  it('are listed oldest first', async () => {
    writeRecord('newer', { savedAt: '2027-01-09T09:00:00Z' });
    writeRecord('older', { savedAt: '2027-01-07T09:00:00Z' });

    expect(await listShareIds()).toEqual(['older', 'newer']);
  });

  it('exclude a share that the extension is still writing', async () => {
    writeQueueFile('incomplete', contentFileName, 'pixels');
    writeRecord('complete', { text: 'A note' });

    expect(await listShareIds()).toEqual(['complete']);
  });

  it('are deleted one at a time', async () => {
    writeRecord('share-1', { text: 'First' });
    writeRecord('share-2', { text: 'Second' });

    await shareExtension.deletePendingShare('share-1');

    expect(await listShareIds()).toEqual(['share-2']);
  });
});
