import { screen, waitFor } from '@testing-library/react-native';
import { buildAppLink } from '@tuckaway/contract';
import { openAddOption } from '../capture/support';
import {
  enterText,
  expectStoredItem,
  openNewItem,
} from '../screens/support/interactions';
import {
  createUser,
  pressButton,
  renderApp,
  waitUntilStored,
} from '../support';
import { createAsyncStorage } from '../support/fakeAsyncStorage';

const TYPED_TEXT = 'Double the garlic.';

function waitUntilNoDraft() {
  return waitFor(async () =>
    expect(await createAsyncStorage('drafts').getAllKeys()).toEqual([]),
  );
}

describe('an unsaved edit', () => {
  let user, item, app;

  beforeEach(async () => {
    ({ user, item, app } = await openNewItem({
      title: 'Pasta',
      body: 'Basil',
    }));
    await pressButton('Edit');
    await enterText('Note', TYPED_TEXT);
    await waitUntilStored(app, TYPED_TEXT);
  });

  test('can be saved after a restart', async () => {
    await app.restart({ initialUrl: buildAppLink('item', item.id) });
    await pressButton('Edit');
    await screen.findByDisplayValue(TYPED_TEXT);

    await pressButton('Save');

    await expectStoredItem(user, item, { body: TYPED_TEXT });
  });

  test('leaves no draft after Save', async () => {
    await pressButton('Save');

    await waitUntilNoDraft();
  });

  test('leaves no draft after Discard', async () => {
    await pressButton('Back');
    await pressButton('Discard');

    await waitUntilNoDraft();
  });
});

describe('an unsaved link', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ user: await createUser() });
    await openAddOption('Link');
    await enterText('Web address', 'kitchen.example/pasta');
    await enterText('Note (optional)', TYPED_TEXT);
    await waitUntilStored(app, TYPED_TEXT);
  });

  test('is restored after a restart', async () => {
    await app.restart();

    await openAddOption('Link');

    expect(await screen.findByDisplayValue(TYPED_TEXT)).toBeVisible();
  });

  test('leaves no draft after Save', async () => {
    await pressButton('Save');

    await waitUntilNoDraft();
  });
});
