import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { addTextFile, openAddOption, readItemFile } from '../capture/support';
import { createUser, renderApp, waitUntilOutboxEmpty } from '../support';
import { createAsyncStorage } from '../support/fakeAsyncStorage';
// AsyncStorage as release 1.0.0 wrote it, less nine empty categories. Do not regenerate it.
import releasedStorage from './fixtures/storage-1.0.0.json';

let user, app, itemIds;

/** Writes the fixture with the ids and the token suffix of this test's account. */
async function writeReleasedStorage() {
  const json = JSON.stringify(releasedStorage)
    .replaceAll('_QVVNe0E', user.token.slice(-8))
    .replaceAll('4a5ada36-3228-4f01-98ba-eb1dbc1a4023', user.id)
    .replaceAll('8eb6dc0c-a6c3-44ed-81f7-f4cb2736d449', user.personalSpaceId)
    .replaceAll('7ce07a92-47cf-4411-ab2b-9d3042b22dfb', itemIds.cachedNote)
    .replaceAll('bd80badf-b867-443d-a5d2-8c619d97d5d6', itemIds.queuedNote)
    .replaceAll('1103eac9-24cb-42d9-a29e-b57923055ee8', itemIds.queuedFile);
  for (const [databaseName, entries] of Object.entries(JSON.parse(json))) {
    await createAsyncStorage(databaseName).setMany(entries);
  }
}

describe('after an offline upgrade from release 1.0.0', () => {
  beforeEach(async () => {
    user = await createUser();
    itemIds = {
      cachedNote: (await user.saveItem({ title: 'Lentil soup' })).id,
      queuedNote: randomUUID(),
      queuedFile: randomUUID(),
    };
    app = await renderApp({
      user,
      async beforeLaunch(device) {
        device.network.disconnect();
        await writeReleasedStorage();
        await device.services.files.copyToQueue(
          itemIds.queuedFile,
          addTextFile(device, 'packing.txt', 'Passport and charger'),
        );
      },
    });
  });

  test('a cached item opens with its text', async () => {
    fireEvent.press(await screen.findByText('Lentil soup'));

    expect(await screen.findByText('Simmer for an hour')).toBeOnTheScreen();
  });

  test('the draft is restored', async () => {
    await openAddOption('Note');

    expect(await screen.findByDisplayValue('Porto')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Book the ferry')).toBeOnTheScreen();
  });

  test('the queued note, file and like are sent', async () => {
    app.network.connect();

    await waitUntilOutboxEmpty(app);
    expect((await user.getItem(itemIds.queuedNote)).body).toBe('A red kite');
    expect(await readItemFile(user, { id: itemIds.queuedFile })).toBe(
      'Passport and charger',
    );
    expect((await user.getItem(itemIds.cachedNote)).liked).toBe(true);
  });
});
