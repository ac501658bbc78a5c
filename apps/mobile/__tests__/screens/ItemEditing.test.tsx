import { screen } from '@testing-library/react-native';
import { pressButton } from '../support';
import {
  enterText,
  expectStoredItem,
  openNewItem,
  pressControl,
} from './support/interactions';

const NOTE = { title: 'Lemon pasta', body: 'Spaghetti with garlic and basil.' };

test('Like stores the like', async () => {
  const { user, item } = await openNewItem(NOTE);

  await pressButton('Like Lemon pasta');

  await expectStoredItem(user, item, { liked: true });
});

test('Move stores the chosen category', async () => {
  const { user, item } = await openNewItem(NOTE);

  await pressButton('Move');
  await pressControl('Travel', 'radio');

  await expectStoredItem(user, item, { categoryName: 'Travel' });
});

test('an item can be moved to a category created in the Move sheet', async () => {
  const { user, item } = await openNewItem(NOTE);

  await pressButton('Move');
  await pressButton('New category');
  await enterText('Name', 'Weeknights');
  await pressButton('Create');

  await expectStoredItem(user, item, { categoryName: 'Weeknights' });
});

test('comma-separated tags are added in their stored form', async () => {
  const { user, item } = await openNewItem(NOTE);

  await pressButton('Edit tags');
  await enterText('New tag', '#Date Night, Quick');
  await pressButton('Add tag');

  await expectStoredItem(user, item, {
    tags: [...item.tags, 'date night', 'quick'],
  });
});

test('closing the tag sheet saves the tag that was being typed', async () => {
  const { user, item } = await openNewItem(NOTE);

  await pressButton('Edit tags');
  await enterText('New tag', 'quick');
  await pressButton('Close');

  await expectStoredItem(user, item, { tags: [...item.tags, 'quick'] });
});

test('a tag can be removed', async () => {
  const { user, item } = await openNewItem(NOTE);
  const [firstTag, ...otherTags] = item.tags;

  await pressButton('Edit tags');
  await pressButton(`Remove tag ${firstTag}`);

  await expectStoredItem(user, item, { tags: otherTags });
});

test('a tag that is too long shows the limit', async () => {
  await openNewItem(NOTE);

  await pressButton('Edit tags');
  await enterText('New tag', 'a'.repeat(41));

  expect(
    await screen.findByText('Use at most 40 characters.'),
  ).toBeOnTheScreen();
});

test('an edited title and note are stored', async () => {
  const { user, item } = await openNewItem(NOTE);

  await pressButton('Edit');
  await enterText('Title', 'Friday pasta');
  await enterText('Note', 'Double the garlic.');
  await pressButton('Save');

  await screen.findByRole('heading', { name: 'Friday pasta' });
  await expectStoredItem(user, item, {
    title: 'Friday pasta',
    body: 'Double the garlic.',
  });
});

test('a blank title is refused beside its field', async () => {
  await openNewItem(NOTE);

  await pressButton('Edit');
  await enterText('Title', '  ');
  await pressButton('Save');

  expect(await screen.findByText('Enter a title.')).toBeVisible();
});

test('Keep editing preserves the typed text after Back', async () => {
  await openNewItem(NOTE);
  await pressButton('Edit');
  await enterText('Note', 'Double the garlic.');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(
    'Double the garlic.',
  );
});

test('Discard returns to the unchanged item', async () => {
  await openNewItem(NOTE);
  await pressButton('Edit');
  await enterText('Note', 'Double the garlic.');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText(NOTE.body)).toBeVisible();
});

test('Undo restores a deleted item', async () => {
  await openNewItem(NOTE);
  await pressButton('More options');
  await pressButton('Delete');
  await screen.findByText('Save your first thing');

  await pressButton('Undo');

  expect(await screen.findByText(NOTE.title)).toBeVisible();
});
