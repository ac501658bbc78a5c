import { screen } from '@testing-library/react-native';
import { createUser, pressButton } from '../support';
import { openCategory } from './support/interactions';

// One more than a page of the list.
const ITEM_COUNT = 51;

test('Select all includes the items of pages that were not loaded', async () => {
  const user = await createUser({ plan: 'pro' });
  const { id: categoryId } = await user.getCategory('Work');
  for (let index = 0; index < ITEM_COUNT; index++) {
    const { id } = await user.saveItem({ title: `Note ${index}` });
    await user.api.patch(`/v1/items/${id}`, { categoryId });
  }
  await openCategory(user, 'Work');

  await pressButton('Select');
  await pressButton('Select all');

  expect(await screen.findByText(`${ITEM_COUNT} selected`)).toBeVisible();
});
