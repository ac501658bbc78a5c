import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { api } from '../../src/api/baseApi';
import { PAGE_SIZE } from '../../src/api/items';
import CardList from '../../src/components/CardList';
import { createUser, renderApp } from '../support';

// FlashList's measurements under Jest.
const VIEWPORT = { width: 400, height: 900 };
const ROW_HEIGHT = 100;

const PAGE_HEIGHT = PAGE_SIZE * ROW_HEIGHT;
const END_OFFSET = PAGE_HEIGHT - VIEWPORT.height;

function expectRowCountAtOffset(offset, expectedRowCount) {
  return waitFor(() => {
    fireEvent.scroll(screen.getByText('Recent'), {
      nativeEvent: {
        contentOffset: { x: 0, y: offset },
        contentSize: { width: VIEWPORT.width, height: PAGE_HEIGHT },
        layoutMeasurement: VIEWPORT,
      },
    });
    const { data } = screen.UNSAFE_getByType(CardList).props;
    expect(data.length).toBe(expectedRowCount);
  });
}

let user, app;

beforeAll(async () => {
  user = await createUser({ plan: 'pro' });
  for (let index = 0; index <= PAGE_SIZE; index++) {
    await user.saveItem({ title: `Note ${index}` });
  }
});

beforeEach(async () => {
  app = await renderApp({ user });
});

test('a list loads the next page at its end', async () => {
  await expectRowCountAtOffset(END_OFFSET, PAGE_SIZE + 1);
});

test('a list unloads its later pages when it is back at its start', async () => {
  await expectRowCountAtOffset(END_OFFSET, PAGE_SIZE + 1);

  await expectRowCountAtOffset(0, PAGE_SIZE);
});

test('a list that reaches its end during a refetch loads the next page afterwards', async () => {
  await expectRowCountAtOffset(0, PAGE_SIZE);
  const delayedRefetch = app.network.delayRequest(({ url }) =>
    url.startsWith('/v1/items?'),
  );
  await app.dispatch(api.util.invalidateTags(['items']));
  const resumeRefetch = await delayedRefetch;
  await expectRowCountAtOffset(END_OFFSET, PAGE_SIZE);

  resumeRefetch();

  await expectRowCountAtOffset(END_OFFSET, PAGE_SIZE + 1);
});
