import { screen } from '@testing-library/react-native';
import { writeNote } from '../capture/support';
import {
  createUser,
  pressButton,
  renderApp,
  waitUntilRemoved,
} from '../support';

test('acceptance check 11: Offline queue', async () => {
  const user = await createUser();
  const app = await renderApp({ user });
  await screen.findByText('Save your first thing');
  app.network.disconnect();

  await writeNote({ title: 'Lentil soup', body: 'Simmer for 20 minutes.' });
  await pressButton('Save');

  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  expect(await user.listItems()).toEqual([]);

  app.network.connect();

  await waitUntilRemoved(/Queued|Sorting/);
  expect(screen.getByText('Lentil soup')).toBeOnTheScreen();
  expect(await user.listItems()).toMatchObject([
    { title: 'Lentil soup', status: 'ready' },
  ]);
});
