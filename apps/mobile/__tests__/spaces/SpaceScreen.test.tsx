import { screen, waitFor } from '@testing-library/react-native';
import { getDisplayName } from '@tuckaway/contract';
import { removeMember } from '../../../../test/support/sharing';
import { writeNote } from '../capture/support';
import { enterText } from '../screens/support/interactions';
import { pressButton, waitForServerTitles, waitUntilStored } from '../support';
import { createSpaceWithEditor, listSharedSpaces, openSpace } from './support';

let owner, editor, space;

beforeEach(async () => {
  ({ owner, editor, space } = await createSpaceWithEditor());
});

const saveSharedNote = user =>
  user.createItem({ title: 'Bin days', spaceId: space.id });
const findCreatorCaption = user =>
  screen.findByText(`Added by ${getDisplayName(user.email)}`, { exact: false });

test('an item names the member who added it', async () => {
  await saveSharedNote(editor);

  await openSpace(owner, space);

  expect(await findCreatorCaption(editor)).toBeVisible();
});

test("a removed member's item is credited to a former member", async () => {
  await saveSharedNote(editor);
  await removeMember(owner, space, editor);

  await openSpace(owner, space);

  expect(await screen.findByText(/Added by a former member/)).toBeVisible();
});

test('only categories with items are listed', async () => {
  await saveSharedNote(editor);

  await openSpace(owner, space);

  await screen.findByLabelText(/, 1 item$/);
  expect(screen.queryByLabelText(/, 0 items$/)).toBeNull();
});

test('Add saves into the Space', async () => {
  await openSpace(editor, space);

  await writeNote({ title: 'Bin days', body: 'Tuesday' });
  await pressButton('Save');

  await waitFor(async () =>
    expect(await owner.listItems()).toMatchObject([{ title: 'Bin days' }]),
  );
});

test('Search this Space lists only its items', async () => {
  await saveSharedNote(editor);
  await editor.createItem({ title: 'Diary' });
  await openSpace(editor, space);

  await pressButton('Search this Space');

  expect(await screen.findByText('1 result')).toBeVisible();
  expect(screen.getByText('Bin days')).toBeVisible();
});

test('the Space stays readable offline after a restart', async () => {
  await saveSharedNote(owner);
  const app = await openSpace(editor, space);
  await waitUntilStored(app, 'Bin days');
  await waitUntilStored(app, 'Flat');

  app.network.disconnect();
  await app.restart({ initialUrl: `tuckaway://space/${space.id}` });

  expect(await screen.findByRole('heading', { name: 'Flat' })).toBeVisible();
  expect(await screen.findByText('Bin days')).toBeVisible();
});

test('an item names the member who added it offline after a restart', async () => {
  await saveSharedNote(owner);
  const app = await openSpace(editor, space);
  for (const text of ['Bin days', 'Flat', owner.email])
    await waitUntilStored(app, text);

  app.network.disconnect();
  await app.restart({ initialUrl: `tuckaway://space/${space.id}` });

  expect(await findCreatorCaption(owner)).toBeVisible();
});

test('an open Space shows "Not found" once the member is removed', async () => {
  await openSpace(editor, space);

  await removeMember(owner, space, editor);

  expect(await screen.findByText('Not found')).toBeVisible();
});

test('a save queued before the member was removed can go to Personal', async () => {
  const app = await openSpace(editor, space);
  await writeNote({ title: 'Bin days', body: 'Tuesday' });
  app.network.disconnect();
  await pressButton('Save');
  await screen.findByText('Queued');
  await pressButton('Back');
  await removeMember(owner, space, editor);
  app.network.connect();

  await pressButton('Save to Personal');

  await waitForServerTitles(editor, ['Bin days']);
});

test('an editor has no Space options', async () => {
  await openSpace(editor, space);

  expect(screen.queryByLabelText('Space options')).toBeNull();
});

test('the Personal Space has no options and no Invite', async () => {
  await openSpace(owner, { id: owner.personalSpaceId, name: 'Personal' });

  expect(screen.queryByLabelText(/Space options|Invite/)).toBeNull();
});

test('a Space without editors offers Delete but not Leave', async () => {
  await removeMember(owner, space, editor);
  await openSpace(owner, space);

  await pressButton('Space options');

  expect(await screen.findByText('Delete')).toBeOnTheScreen();
  expect(screen.queryByText('Leave')).toBeNull();
});

describe("the owner's options", () => {
  beforeEach(async () => {
    await openSpace(owner, space);
    await pressButton('Space options');
  });

  test('Rename changes the title', async () => {
    await pressButton('Rename');
    await enterText('Name', 'New flat');
    await pressButton('Save');

    expect(
      await screen.findByRole('heading', { name: 'New flat' }),
    ).toBeVisible();
  });

  test('Leave transfers the Space to the editor that the dialog names', async () => {
    await pressButton('Leave');
    await screen.findByText(`${editor.email} becomes the owner`, {
      exact: false,
    });
    await pressButton('Leave Space');

    await screen.findByText('You left Flat');
    expect(await listSharedSpaces(editor)).toMatchObject([{ role: 'owner' }]);
  });

  test('Delete removes the Space for every member', async () => {
    await pressButton('Delete');
    await pressButton('Delete Space');

    await screen.findByText('Flat deleted');
    expect(await listSharedSpaces(editor)).toEqual([]);
  });
});
