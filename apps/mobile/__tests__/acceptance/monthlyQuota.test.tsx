import { screen } from '@testing-library/react-native';
import { exhaustQuota, writeNote } from '../capture/support';
import { createUser, pressButton, renderApp } from '../support';

test('acceptance check 3: Monthly quota', async () => {
  const user = await createUser();
  await renderApp({ user });
  // The editor opens first, because Add itself opens Upgrade after the 40th save.
  await writeNote({ body: 'One more idea' });
  await exhaustQuota(user);

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Upgrade' })).toBeVisible();
  expect(screen.getByText('Monthly limit reached')).toBeVisible();
  expect(await user.listItems()).toEqual([]);
});
