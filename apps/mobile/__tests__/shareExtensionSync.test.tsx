import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { signOut } from '../src/session/sessionActions';
import { createUser, renderApp, signInByEmail } from './support';

function createShare(fields) {
  return {
    id: randomUUID(),
    userId: null,
    spaceId: null,
    savedAt: '2026-03-01T09:30:00Z',
    text: null,
    subject: null,
    file: null,
    ...fields,
  };
}

/** Saves `shares` in the extension while the app is in the background. */
function shareFromAnotherApp(app, ...shares) {
  app.setAppState('background');
  shares.forEach(app.services.shareExtension.addPendingShare);
  app.setAppState('active');
}

function waitForItem(user, title) {
  return waitFor(async () => {
    const item = (await user.listItems()).find(item => item.title === title);
    expect(item).toBeDefined();
    return item;
  });
}

describe('the account that the share extension reads', () => {
  it('holds the session, the Spaces and the remaining saves', async () => {
    const user = await createUser();
    await user.saveItem({ title: 'First note' });

    const { services } = await renderApp({ user });

    await waitFor(() =>
      expect(services.shareExtension.getAccount()).toMatchObject({
        userId: user.id,
        token: user.token,
        spaces: [{ id: user.personalSpaceId, name: 'Personal' }],
        remainingSaveCount: 39,
      }),
    );
  });

  it('is removed at sign-out', async () => {
    const app = await renderApp({ user: await createUser() });
    const { getAccount } = app.services.shareExtension;
    await waitFor(() => expect(getAccount()).not.toBeNull());

    await app.dispatch(signOut());

    await waitFor(() => expect(getAccount()).toBeNull());
  });
});

describe('a share that remains in the extension’s queue', () => {
  it('is saved with its file and its original time', async () => {
    const user = await createUser();
    const app = await renderApp({ user });
    const file = app.services.files.addFile({
      name: 'menu.txt',
      mimeType: 'text/plain',
      content: 'Soup',
    });

    shareFromAnotherApp(app, createShare({ userId: user.id, file }));

    const { id } = await waitForItem(user, 'menu.txt');
    expect(await user.getItem(id)).toMatchObject({
      fileSize: 4,
      savedAt: '2026-03-01T09:30:00.000Z',
    });
    expect(await app.services.shareExtension.listPendingShares()).toEqual([]);
  });

  it('is not saved twice when the extension’s upload had arrived', async () => {
    const user = await createUser();
    const app = await renderApp({ user });
    const uploadedShare = createShare({ text: 'Uploaded note' });
    await user.api.post('/v1/incoming-shares', uploadedShare);
    await waitForItem(user, 'Uploaded note');

    shareFromAnotherApp(
      app,
      uploadedShare,
      createShare({ text: 'Later note' }),
    );

    await waitForItem(user, 'Later note');
    expect(await user.listItems()).toHaveLength(2);
  });

  it('is saved after sign-in when it was made signed out', async () => {
    const app = await renderApp();
    shareFromAnotherApp(app, createShare({ text: 'Kept until sign-in' }));

    await signInByEmail(`${randomUUID()}@users.example`);

    expect(await screen.findByText('Kept until sign-in')).toBeOnTheScreen();
  });

  it('stays there when it belongs to another account', async () => {
    const user = await createUser();
    const app = await renderApp({ user });
    const otherShare = createShare({ userId: randomUUID(), text: 'Private' });

    shareFromAnotherApp(app, otherShare, createShare({ text: 'Own note' }));

    await waitForItem(user, 'Own note');
    expect(await user.listItems()).toHaveLength(1);
    expect(await app.services.shareExtension.listPendingShares()).toEqual([
      otherShare,
    ]);
  });

  it('stays there when the phone cannot store it', async () => {
    const app = await renderApp({ user: await createUser() });
    const { files, shareExtension } = app.services;
    const share = createShare({
      file: files.addFile({
        name: 'a.txt',
        mimeType: 'text/plain',
        content: 'a',
      }),
    });
    jest.spyOn(files, 'copyToQueue').mockRejectedValue(new Error('ENOSPC'));

    shareFromAnotherApp(app, share);

    expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
    expect(await shareExtension.listPendingShares()).toEqual([share]);
  });
});
