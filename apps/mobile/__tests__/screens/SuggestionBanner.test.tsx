import { screen } from '@testing-library/react-native';
import { createUser, pressButton } from '../support';
import { createNoteInCategory, openCategory } from './support/interactions';

const QUESTION = "Create sub-category 'Marathon' from 5 items?";

let user;

beforeEach(async () => {
  user = await createUser();
  for (const title of ['Hills', 'Intervals', 'Taper', 'Shoes', 'Stretches']) {
    await createNoteInCategory(user, 'Fitness', { title, tags: ['marathon'] });
  }
  await openCategory(user, 'Fitness');
  await screen.findByText(QUESTION);
});

test('Accept creates the sub-category with the suggested items', async () => {
  await pressButton('Accept');

  expect(await screen.findByLabelText('Marathon, 5 items')).toBeVisible();
});

test('Dismiss removes the banner and creates nothing', async () => {
  await pressButton('Dismiss');

  await screen.findByText(/be suggested again/);
  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(await user.getCategory('Marathon')).toBeUndefined();
});
