import { screen } from '@testing-library/react-native';
import { createUser, renderApp } from '../support';

test('acceptance check 1: New account starts empty', async () => {
  const user = await createUser();

  await renderApp({ user });

  expect(await screen.findByText('Save your first thing')).toBeVisible();
  expect(await screen.findByText('0 / 40 saves this month')).toBeVisible();
  expect(await user.listItems()).toEqual([]);
});
