import { screen } from '@testing-library/react-native';
import { createUser, pressButton, renderApp } from '../support';
import {
  createNoteInCategory,
  longPressItem,
  pressControl,
} from './support/interactions';

const RULE_DESCRIPTION = 'Notes tagged “offsite” go to Work';

/** Makes the first of the two moves that activate a rule, and returns the item for the second. */
async function prepareRule(user) {
  await createNoteInCategory(user, 'Work', {
    title: 'Lemon pasta recipe',
    tags: ['offsite'],
  });
  const item = await user.createItem({ body: 'Onion soup recipe' });
  await user.api.patch(`/v1/items/${item.id}`, { tags: ['offsite'] });
  return item;
}

test('the second similar move announces the learned rule', async () => {
  const user = await createUser();
  const item = await prepareRule(user);
  await renderApp({ user });

  await longPressItem(item);
  await pressControl('Work', 'radio');

  expect(await screen.findByText(`Got it. ${RULE_DESCRIPTION}.`)).toBeVisible();
});

test('a rule listed in Settings can be removed', async () => {
  const user = await createUser();
  const item = await prepareRule(user);
  const workCategory = await user.getCategory('Work');
  await user.api.patch(`/v1/items/${item.id}`, { categoryId: workCategory.id });
  await renderApp({ user });
  await pressControl('Settings', 'tab');
  await pressButton('Sorting rules');

  await pressButton(`Remove: ${RULE_DESCRIPTION}`);
  await pressButton('Remove rule');

  expect(await screen.findByText('No rules yet')).toBeVisible();
});
