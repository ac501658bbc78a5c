import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import CardList from '../../src/components/CardList';
import ItemRow from '../../src/components/ItemRow';
import { cacheItems } from '../../src/store/itemCache';
import {
  createUser,
  pressButton,
  renderApp,
  waitUntilOutboxEmpty,
} from '../support';

const LONG_LIST_LENGTH = 10_000;

let user, app, kite, soup;

beforeEach(async () => {
  user = await createUser();
  await user.createItem({ body: 'Box kite' });
  await user.createItem({ body: 'Lentil soup' });
  [soup, kite] = await user.listItems();
  app = await renderApp({ user });
  await screen.findByText('Lentil soup');
});

/** Returns the props of every element in each mounted row, by item id. */
function captureRowProps() {
  return new Map(
    screen
      .UNSAFE_getAllByType(ItemRow.type)
      .map(row => [
        row.props.item.id,
        row.findAll(() => true).map(({ props }) => props),
      ]),
  );
}

/** A component that renders gives its children new props objects. */
function listRenderedItemIds(earlierRowProps) {
  return [...captureRowProps()]
    .filter(([id, rowProps]) =>
      rowProps.some(
        (props, index) => props !== earlierRowProps.get(id)?.[index],
      ),
    )
    .map(([id]) => id);
}

test('liking one row of a 10,000-item list renders only that row again', async () => {
  // Offline, the list holds every cached item instead of the fetched pages.
  app.network.disconnect();
  await screen.findByText(/^Offline/);
  const copies = Array.from({ length: LONG_LIST_LENGTH - 2 }, () => ({
    ...kite,
    id: randomUUID(),
  }));
  await app.dispatch(cacheItems(copies));
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(CardList).props.data.length).toBe(
      LONG_LIST_LENGTH,
    ),
  );
  const rowProps = captureRowProps();
  expect(rowProps.size).toBeGreaterThan(5);

  await pressButton('Like Lentil soup');

  expect(listRenderedItemIds(rowProps)).toEqual([soup.id]);
});

test('the reply to a like and the refetch after it render no other row', async () => {
  const rowProps = captureRowProps();

  await pressButton('Like Lentil soup');
  await waitUntilOutboxEmpty(app);
  await user.api.patch(`/v1/items/${soup.id}`, { title: 'Refetched' });
  await screen.findByText('Refetched');

  expect(listRenderedItemIds(rowProps)).toEqual([soup.id]);
});
