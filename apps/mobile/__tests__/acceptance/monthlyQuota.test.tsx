import { screen } from '@testing-library/react-native';
import { exhaustQuota, writeNote } from '../capture/support';
import { createUser, pressButton, renderApp } from '../support';

test('acceptance check 3: Monthly quota', async () => {
  const user = await createUser();
  await exhaustQuota(user);
  await renderApp({ user });
  await screen.findByText('40 / 40 saves this month');

  await writeNote({ body: 'One more idea' });
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Upgrade' })).toBeVisible();
  expect(screen.getByText('Monthly limit reached')).toBeVisible();
  expect(await user.listItems()).toEqual([]);
});
