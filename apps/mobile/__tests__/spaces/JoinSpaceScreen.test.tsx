import { screen } from '@testing-library/react-native';
import {
  createInvite,
  createSharedSpace,
} from '../../../../test/support/sharing';
import { createUser, pressButton, renderApp, signInByEmail } from '../support';
import { listSharedSpaces } from './support';

let owner, invitee, space, invite;

beforeEach(async () => {
  owner = await createUser();
  invitee = await createUser();
  space = await createSharedSpace(owner);
  invite = await createInvite(owner, space);
});

const openInvite = user => renderApp({ user, initialUrl: invite.url });
const revokeInvite = () =>
  owner.api.delete(`/v1/spaces/${space.id}/invites/${invite.id}`);

test('opening an invite does not join the Space', async () => {
  await openInvite(invitee);

  await screen.findByText('Join Flat');
  expect(await listSharedSpaces(invitee)).toEqual([]);
});

test('joining opens the Space with its items', async () => {
  await owner.createItem({ title: 'Bin days', spaceId: space.id });
  await openInvite(invitee);

  await pressButton('Join Space');

  await screen.findByRole('heading', { name: 'Flat' });
  expect(await screen.findByText('Bin days')).toBeVisible();
});

test('an invite waits for sign-in', async () => {
  await openInvite(undefined);

  await signInByEmail(invitee.email);

  expect(await screen.findByText('Join Flat')).toBeVisible();
});

test('a member goes straight to the Space', async () => {
  await openInvite(owner);

  expect(await screen.findByRole('heading', { name: 'Flat' })).toBeVisible();
});

test('a revoked invite says so', async () => {
  await revokeInvite();

  await openInvite(invitee);

  expect(await screen.findByText(/This invite was revoked/)).toBeVisible();
});

test('an invite revoked while it is open says so on Join', async () => {
  await openInvite(invitee);
  await screen.findByText('Join Flat');
  await revokeInvite();

  await pressButton('Join Space');

  expect(await screen.findByText(/This invite was revoked/)).toBeVisible();
});
