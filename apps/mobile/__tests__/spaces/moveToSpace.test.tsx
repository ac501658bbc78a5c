import { screen } from '@testing-library/react-native';
import { buildAppLink } from '@tuckaway/contract';
import { pressButton, renderApp } from '../support';
import { createSpaceWithEditor } from './support';

let owner, editor, space;

beforeEach(async () => {
  ({ owner, editor, space } = await createSpaceWithEditor());
});

async function openItemMenu(user, item) {
  await renderApp({ user, initialUrl: buildAppLink('item', item.id) });
  await pressButton('More options');
}

test('a moved item shows its new Space', async () => {
  await openItemMenu(editor, await editor.createItem({ title: 'Bin days' }));

  await pressButton('Move to another Space');
  await pressButton(/Flat/);

  expect(await screen.findByText('Added by you')).toBeVisible();
  expect(await owner.listItems()).toMatchObject([{ title: 'Bin days' }]);
});

test('a duplicate is refused with the reason', async () => {
  const file = { name: 'lease.txt', mimeType: 'text/plain', content: 'Lease' };
  await owner.createItem({ file, spaceId: space.id });
  await openItemMenu(editor, await editor.createItem({ file }));

  await pressButton('Move to another Space');
  await pressButton(/Flat/);

  expect(
    await screen.findByText('This is already saved in that Space.'),
  ).toBeVisible();
});

test("the owner cannot move another member's item", async () => {
  const item = await editor.createItem({
    title: 'Bin days',
    spaceId: space.id,
  });

  await openItemMenu(owner, item);

  await screen.findByText('Flat', { includeHiddenElements: true });
  expect(screen.queryByText('Move to another Space')).toBeNull();
});
