import { screen, waitFor } from '@testing-library/react-native';
import { createUser, renderApp, waitUntilRemoved } from '../support';

test('an item saved elsewhere appears and becomes ready by itself', async () => {
  const user = await createUser();
  await renderApp({ user });
  await screen.findByText(/0 \/ 40/);

  const item = await user.createItem({ body: 'Lentil soup' });

  expect(
    await screen.findByText(new RegExp(`^${item.categoryName} ·`)),
  ).toBeOnTheScreen();
  expect(await screen.findByText(/1 \/ 40/)).toBeOnTheScreen();
});

test('an item deleted elsewhere disappears by itself', async () => {
  const user = await createUser();
  const item = await user.createItem({ body: 'Lentil soup' });
  await renderApp({ user });
  await screen.findByText('Lentil soup');

  await user.api.delete(`/v1/items/${item.id}`);

  await waitUntilRemoved('Lentil soup');
});

test('changes made while the app is in the background appear on its return', async () => {
  const user = await createUser();
  const app = await renderApp({ user });
  await screen.findByText(/0 \/ 40/);
  app.setAppState('background');
  await user.createItem({ body: 'Lentil soup' });

  app.setAppState('active');

  expect(await screen.findByText('Lentil soup')).toBeOnTheScreen();
});

test("the device's time zone replaces a different one on the account", async () => {
  const user = await createUser({ timezone: 'Asia/Tokyo' });

  await renderApp({ user });

  await waitFor(async () =>
    expect((await user.getAccount()).timezone).toBe('America/Los_Angeles'),
  );
});
