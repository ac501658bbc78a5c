import { screen } from '@testing-library/react-native';
import { createSharedSpace } from '../../../../test/support/sharing';
import { enterText, openCategory } from '../screens/support/interactions';
import {
  createUser,
  faults,
  isSaveRequest,
  pressButton,
  renderApp,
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

test('a refusal for a quota that the app did not know was used up opens Upgrade', async () => {
  const app = await renderApp({ user: await createUser() });
  const refusal = faults.respondWithError(
    'save_limit_reached',
    'No saves left.',
  );
  app.network.intercept(request => isSaveRequest(request) && refusal);
  await writeNote({ body: 'One more idea' });

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Upgrade' })).toBeVisible();
});

describe('with the quota used up', () => {
  let user;

  beforeAll(async () => {
    user = await createUser();
    await exhaustQuota(user);
  });
  beforeEach(() => renderApp({ user }));

  async function saveAndLeaveUpgrade() {
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Upgrade' });
    await pressButton('Back');
  }

  test('Document opens Upgrade instead of the picker', async () => {
    await openAddOption('Document');

    expect(await screen.findByText('Monthly limit reached')).toBeVisible();
  });

  test('a note is still there after Upgrade', async () => {
    await writeNote({ body: 'One more idea' });

    await saveAndLeaveUpgrade();

    expect(await screen.findByDisplayValue('One more idea')).toBeVisible();
  });

  test('a link is still there after Upgrade', async () => {
    await openAddOption('Link');
    await enterText('Web address', 'soup.example/leek');

    await saveAndLeaveUpgrade();

    expect(await screen.findByDisplayValue('soup.example/leek')).toBeVisible();
  });
});
