import {
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { buildAppLink } from '@tuckaway/contract';
import { createSharedSpace } from '../../../../test/support/sharing';
import { enterText, openCategory } from '../screens/support/interactions';
import {
  createUser,
  faults,
  isSaveRequest,
  pressButton,
  renderApp,
  waitUntilStored,
} from '../support';
import {
  exhaustQuota,
  openAddOption,
  selectSpace,
  waitForItems,
  writeNote,
} from './support';

test('saving from a category returns to that category', async () => {
  await openCategory(await createUser(), 'Travel');
  await writeNote({ body: 'Book the ferry' });

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Travel' })).toBeVisible();
  expect(screen.queryByLabelText('Note text')).toBeNull();
});

test('a save goes to the Space chosen in the sheet', async () => {
  const user = await createUser();
  const space = await createSharedSpace(user);
  await renderApp({ user });
  await pressButton('Add');

  await selectSpace(space.name);
  await pressButton('Note');
  await enterText('Note text', 'Read chapter 3');
  await pressButton('Save');

  expect(await waitForItems(user, 1)).toMatchObject([{ spaceId: space.id }]);
});

test('with the quota used up, Add opens Upgrade instead of the sheet', async () => {
  const user = await createUser();
  await exhaustQuota(user);
  await renderApp({ user });
  await screen.findByText('40 / 40 saves this month');

  await pressButton('Add');

  expect(await screen.findByText('Monthly limit reached')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Note' })).toBeNull();
});

test('a link that opens another screen closes the sheet', async () => {
  const user = await createUser();
  const item = await user.createItem({ title: 'Lemon pasta' });
  const app = await renderApp({ user });
  await pressButton('Add');
  await screen.findByText('Write it down');

  app.openUrl(buildAppLink('item', item.id));

  await waitForElementToBeRemoved(() =>
    screen.queryByText('Write it down', { includeHiddenElements: true }),
  );
});

async function saveAndLeaveUpgrade() {
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Upgrade' });
  await pressButton('Back');
}

test('a note that the server refuses for the quota is still there after Upgrade', async () => {
  const app = await renderApp({ user: await createUser() });
  const refusal = faults.respondWithError(
    'save_limit_reached',
    'No saves left.',
  );
  app.network.intercept(request => isSaveRequest(request) && refusal);
  await writeNote({ title: 'One more idea', body: 'A shelf above the door' });

  await saveAndLeaveUpgrade();
  await pressButton(/^One more idea/);

  expect(await screen.findByText('A shelf above the door')).toBeVisible();
});

test.each([
  ['Note', 'Note text', 'One more idea'],
  ['Link', 'Web address', 'soup.example/leek'],
])(
  '%s keeps its text when the quota runs out during typing',
  async (option, label, text) => {
    const user = await createUser();
    await renderApp({ user });
    await openAddOption(option);
    await enterText(label, text);
    await exhaustQuota(user);
    await screen.findByText('40 / 40 saves this month', {
      includeHiddenElements: true,
    });

    await saveAndLeaveUpgrade();

    expect(await screen.findByDisplayValue(text)).toBeVisible();
  },
);

test.each([
  ['Note', 'Note text', 'One more idea'],
  ['Link', 'Web address', 'soup.example/leek'],
])(
  'with the quota used up, a %s draft opens from Upgrade',
  async (option, label, text) => {
    const user = await createUser();
    const app = await renderApp({ user });
    await openAddOption(option);
    await enterText(label, text);
    await waitUntilStored(app, text);
    await exhaustQuota(user);
    await app.restart();
    await screen.findByText('40 / 40 saves this month');
    await pressButton('Add');

    await pressButton(/^Your unsaved/);

    expect(await screen.findByDisplayValue(text)).toBeVisible();
  },
);
