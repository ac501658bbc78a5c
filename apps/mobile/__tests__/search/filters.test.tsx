import { fireEvent, screen } from '@testing-library/react-native';
import { createSharedSpace } from '../../../../test/support/sharing';
import { createUser } from '../support';
import {
  createPastaLibrary,
  INSTAGRAM_TITLE,
  NOTE_TITLE,
  TIKTOK_TITLE,
} from './createPastaLibrary';
import {
  enterQuery,
  getSearchField,
  openSearch,
  pressSearchControl,
  selectOption,
  waitForResults,
} from './searchScreen';

const ALL_TITLES = [TIKTOK_TITLE, INSTAGRAM_TITLE, NOTE_TITLE];

let user;

beforeAll(async () => {
  ({ user } = await createPastaLibrary());
});

async function pickDay(fieldLabel, day) {
  await pressSearchControl(fieldLabel);
  fireEvent(await screen.findByTestId('date-time-picker'), 'confirm', day);
}

/** Returns a new library whose note is in the sub-category Work > Canteen. */
async function createLibraryWithSubcategory() {
  const { user: owner, note } = await createPastaLibrary();
  const parent = await owner.getCategory('Work');
  const { data: subcategory } = await owner.api.post(
    `/v1/spaces/${owner.personalSpaceId}/categories`,
    {
      name: 'Canteen',
      parentId: parent.id,
    },
  );
  await owner.api.patch(`/v1/items/${note.id}`, { categoryId: subcategory.id });
  return { owner, subcategory };
}

describe('chips', () => {
  test('Liked with no text lists the liked saves', async () => {
    await openSearch(user);

    await pressSearchControl('Liked, 1 result');

    await waitForResults([TIKTOK_TITLE]);
  });

  test('several sources can be chosen at once', async () => {
    await openSearch(user);

    await pressSearchControl('Source');
    await pressSearchControl('TikTok, 1 result');
    await pressSearchControl('Notes, 1 result');
    await pressSearchControl('Done');

    await waitForResults([TIKTOK_TITLE, NOTE_TITLE]);
    expect(screen.getByLabelText('Source: TikTok, Notes')).toBeSelected();
  });

  test('the source counts take the other filters into account', async () => {
    await openSearch(user);

    await pressSearchControl('Liked, 1 result');
    await pressSearchControl('Source');

    expect(
      await screen.findByLabelText('Instagram, 0 results'),
    ).toBeOnTheScreen();
  });

  test('a chosen Space limits the results to its items', async () => {
    const member = await createUser();
    const space = await createSharedSpace(member);
    await member.createItem({ title: 'Bin days', spaceId: space.id });
    await member.createItem({ title: 'Diary' });
    await openSearch(member);

    await pressSearchControl('Space');
    await selectOption(space.name);

    await waitForResults(['Bin days']);
  });

  test.each(['Work', 'Canteen'])(
    'the category %s finds a save in Work > Canteen',
    async name => {
      const { owner } = await createLibraryWithSubcategory();
      await openSearch(owner);

      await pressSearchControl('Category');
      await selectOption(name);

      await waitForResults([NOTE_TITLE]);
    },
  );

  test('a category that is deleted stops filtering', async () => {
    const { owner, subcategory } = await createLibraryWithSubcategory();
    await openSearch(owner);
    enterQuery('pasta');
    await pressSearchControl('Category');
    await selectOption('Canteen');
    await waitForResults([NOTE_TITLE]);

    await owner.api.delete(`/v1/categories/${subcategory.id}`);

    await waitForResults(ALL_TITLES);
  });

  test('a date preset leaves out older saves', async () => {
    await openSearch(user);

    await pressSearchControl('Date range');
    await selectOption('Past 7 days');

    await waitForResults([TIKTOK_TITLE, INSTAGRAM_TITLE]);
  });

  test('a custom range includes the whole of its last day', async () => {
    await openSearch(user);

    await pressSearchControl('Date range');
    await selectOption('Custom range');
    await pickDay(/^From /, new Date(2025, 2, 1));
    await pickDay(/^To /, new Date(2025, 2, 10));
    await pressSearchControl('Apply');

    await waitForResults([NOTE_TITLE]);
  });

  test('an end before the start of a custom range moves the start', async () => {
    await openSearch(user);

    await pressSearchControl('Date range');
    await selectOption('Custom range');
    await pickDay(/^To /, new Date(2025, 2, 10));

    expect(
      await screen.findByLabelText('From Mon 10 Mar 2025'),
    ).toBeOnTheScreen();
  });

  test('Clear filters resets the chips and keeps the text', async () => {
    await openSearch(user);
    enterQuery('pasta');
    await pressSearchControl('Liked, 1 result');
    await waitForResults([TIKTOK_TITLE]);

    await pressSearchControl('Clear filters');

    await waitForResults(ALL_TITLES);
  });
});

describe('filter words', () => {
  test('become chips that narrow the results', async () => {
    await openSearch(user);

    enterQuery('liked tiktoks about pasta');

    await waitForResults([TIKTOK_TITLE]);
    expect(screen.getByLabelText('Remove Liked filter')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remove TikTok filter')).toBeOnTheScreen();
  });

  test('are searched as text once their chip is removed', async () => {
    const { user: owner } = await createPastaLibrary();
    await owner.createItem({ title: 'Yesterday chords' });
    await openSearch(owner);
    enterQuery('yesterday');

    await pressSearchControl(/^Remove .+ filter$/);

    await waitForResults(['Yesterday chords']);
  });

  test('are a filter again when they are typed anew', async () => {
    await openSearch(user);
    enterQuery('pasta from tiktok');
    await pressSearchControl('Remove TikTok filter');
    await screen.findByLabelText('Source');

    enterQuery('pasta');
    enterQuery('pasta from tiktok');

    expect(
      await screen.findByLabelText('Remove TikTok filter'),
    ).toBeOnTheScreen();
  });

  test('that leave no result show the count without them', async () => {
    await openSearch(user);

    enterQuery('pasta from youtube');

    expect(
      await screen.findByText('3 saves match without them.'),
    ).toBeOnTheScreen();
  });

  test('leave the field when the filters are cleared', async () => {
    await openSearch(user);
    enterQuery('pasta from youtube');

    await pressSearchControl('Clear filters');

    await waitForResults(ALL_TITLES);
    expect(getSearchField()).toHaveDisplayValue('pasta');
  });
});
