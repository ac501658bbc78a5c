import { screen } from '@testing-library/react-native';
import { enterText } from '../screens/support/interactions';
import { createUser, pressButton, renderApp } from '../support';
import { openAddOption, waitForItems } from './support';

let user, app;

beforeEach(async () => {
  user = await createUser();
  app = await renderApp({ user });
  await openAddOption('Link');
});

test('an address without a scheme is saved with https', async () => {
  await enterText('Web address', 'kitchen.example/soup');

  await pressButton('Save');

  expect(await waitForItems(user, 1)).toMatchObject([
    { kind: 'link', url: 'https://kitchen.example/soup', savedVia: 'manual' },
  ]);
});

test('text that is not an address shows an error and uses no quota', async () => {
  await enterText('Web address', 'not a link');

  await pressButton('Save');

  expect(await screen.findByText(/^Enter a web address/)).toBeVisible();
  expect((await user.getAccount()).usage.saveCount).toBe(0);
});

test('a link is saved with its note', async () => {
  await enterText('Web address', 'https://shop.example/lamp');
  await enterText('Note (optional)', 'For the hallway');

  await pressButton('Save');

  expect(await waitForItems(user, 1)).toMatchObject([
    { body: 'For the hallway' },
  ]);
});

test('Paste separates a copied link from the words around it', async () => {
  app.services.clipboard.writeText('Good tips https://news.example/pain');

  await pressButton('Paste');

  expect(
    await screen.findByDisplayValue('https://news.example/pain'),
  ).toBeVisible();
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(
    'Good tips',
  );
});

test('Paste says so when the clipboard is empty', async () => {
  await pressButton('Paste');

  expect(await screen.findByText(/^Nothing to paste/)).toBeVisible();
});

test('a link that was saved before shows "Already saved"', async () => {
  await user.saveItem({ url: 'https://blog.example/post' });
  await enterText('Web address', 'blog.example/post/');

  await pressButton('Save');

  expect(await screen.findByText('Already saved')).toBeOnTheScreen();
  expect(await user.listItems()).toHaveLength(1);
});

test('closing asks before it discards a typed address', async () => {
  await enterText('Web address', 'blog.example');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
