import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDisplayName } from '@tuckaway/contract';
import {
  createInvite,
  createSharedSpace,
} from '../../../../test/support/sharing';
import {
  createUser,
  pressButton,
  serverApi,
  waitUntilRemoved,
  waitUntilStored,
} from '../support';
import { createSpaceWithEditor, listSharedSpaces, openSpace } from './support';

describe('invites', () => {
  let owner, space, app;

  beforeEach(async () => {
    owner = await createUser();
    space = await createSharedSpace(owner);
    app = await openSpace(owner, space);
  });

  test('a new invite link can be copied', async () => {
    await pressButton('Invite');

    await pressButton('Create invite link');
    await pressButton('Copy');

    const { data } = await owner.api.get(`/v1/spaces/${space.id}/invites`);
    expect(await app.services.clipboard.readText()).toBe(data.invites[0].url);
  });

  test('an earlier invite link can be shared', async () => {
    const { url } = await createInvite(owner, space);

    await pressButton('Invite');
    await pressButton('Share');

    expect(app.services.shareSheet.sharedLinks).toEqual([
      { url, title: 'Join Flat on Tuckaway' },
    ]);
  });

  test('a revoked invite link stops working', async () => {
    const { token } = await createInvite(owner, space);

    await pressButton('Invite');
    await pressButton('Revoke this invite');
    fireEvent.press(await screen.findByLabelText('Revoke'));

    await screen.findByText('Invite revoked');
    expect((await serverApi.get(`/invite/${token}`)).status).toBe(410);
  });
});

test('members are listed under their roles', async () => {
  const { owner, editor, space } = await createSpaceWithEditor();
  await openSpace(editor, space);

  await pressButton('2 members');

  await screen.findByText(editor.email);
  const texts = screen.getAllByText(/^Owner$|^Editors$|@/);
  expect(texts.map(text => text.props.children)).toEqual([
    'Owner',
    owner.email,
    'Editors',
    editor.email,
  ]);
});

test('offline, the owner sees the members without an offline screen above them', async () => {
  const { owner, editor, space } = await createSpaceWithEditor();
  const app = await openSpace(owner, space);
  await waitUntilStored(app, editor.email);
  app.network.disconnect();

  await pressButton('2 members');

  await screen.findByText(editor.email);
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  expect(screen.queryByText("You're offline")).toBeNull();
});

test('the owner removes a member', async () => {
  const { owner, editor, space } = await createSpaceWithEditor();
  await openSpace(owner, space);

  await pressButton('2 members');
  await pressButton(`Remove ${getDisplayName(editor.email)}`);
  await pressButton('Remove member');

  await screen.findByText(/ removed$/);
  await waitUntilRemoved(editor.email);
  expect(await listSharedSpaces(editor)).toEqual([]);
});

test("an editor is told how to leave, in place of the owner's controls", async () => {
  const { editor, space } = await createSpaceWithEditor();
  await openSpace(editor, space);

  await pressButton('2 members');

  expect(await screen.findByText(/ask the owner to remove you/)).toBeVisible();
  expect(screen.queryByLabelText(/Remove|invite|Revoke/)).toBeNull();
});
