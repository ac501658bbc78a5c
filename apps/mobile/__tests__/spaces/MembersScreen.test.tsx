import { screen } from '@testing-library/react-native';
import { getDisplayName } from '@tuckaway/contract';
import {
  createInvite,
  createSharedSpace,
} from '../../../../test/support/sharing';
import { createUser, pressButton, serverApi, waitUntilGone } from '../support';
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
    await screen.findByRole('button', {
      name: 'Create invite link',
      busy: false,
    });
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
    await pressButton('Revoke');
    await pressButton('Revoke invite');

    await screen.findByText('Invite revoked');
    expect((await serverApi.get(`/invite/${token}`)).status).toBe(410);
  });
});

test('the owner removes a member', async () => {
  const { owner, editor, space } = await createSpaceWithEditor();
  await openSpace(owner, space);

  await pressButton('2 members');
  await pressButton(`Remove ${getDisplayName(editor.email)}`);
  await pressButton('Remove member');

  await screen.findByText(/ removed$/);
  await waitUntilGone(editor.email);
  expect(await listSharedSpaces(editor)).toEqual([]);
});

test("an editor is told how to leave, in place of the owner's controls", async () => {
  const { editor, space } = await createSpaceWithEditor();
  await openSpace(editor, space);

  await pressButton('2 members');

  expect(await screen.findByText(/ask the owner to remove you/)).toBeVisible();
  expect(screen.queryByLabelText(/Remove|invite|Revoke/)).toBeNull();
});
