import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startHttpServer } from '../../../server/src/http/startHttpServer';
import { getSearchField } from '../search/searchScreen';
import { pressButton } from '../support';
import { expectStoredItem, openNewItem } from './support/interactions';

let site, page;

beforeAll(async () => {
  site = await startHttpServer(
    (_request, response) =>
      response
        .writeHead(page.status, { 'Content-Type': 'text/html' })
        .end(page.body),
    { host: '127.0.0.1', port: 0 },
  );
});
afterAll(() => site.stop());

const PARAGRAPHS = Array.from(
  { length: 50 },
  (_, index) =>
    `On day ${index + 1} we walked along the river in Porto, and stopped at a small cafe near the old bridge.`,
);
const ARTICLE = {
  status: 200,
  body: `<title>Walking in Porto</title><article><p>${PARAGRAPHS.join('</p><p>')}</p></article>`,
};

function servePage(response) {
  page = response;
  return `http://127.0.0.1:${site.port}/porto`;
}

test('Open original opens the link in the in-app browser', async () => {
  const url = servePage(ARTICLE);
  const { app } = await openNewItem({ url });

  await pressButton('Open original');

  expect(app.services.inAppBrowser.openedUrls).toEqual([url]);
});

test('the menu copies the original link', async () => {
  const url = servePage(ARTICLE);
  const { app } = await openNewItem({ url });

  await pressButton('More options');
  await pressButton('Copy original link');

  await screen.findByText('Copied');
  expect(await app.services.clipboard.readText()).toBe(url);
});

test('a Pro user reads the summary of a long article', async () => {
  const { item } = await openNewItem(
    { url: servePage(ARTICLE) },
    { plan: 'pro' },
  );

  expect(await screen.findByText(item.summary)).toBeVisible();
});

test("a free user's summary teaser opens Upgrade with its reason", async () => {
  await openNewItem({ url: servePage(ARTICLE) });

  await pressButton('Pro');

  expect(await screen.findByText('Summaries come with Pro')).toBeVisible();
});

test('Read all shows the saved text beyond its excerpt', async () => {
  await openNewItem({ url: servePage(ARTICLE) });

  await pressButton('Saved text');
  await pressButton('Read all');

  expect(await screen.findByText(PARAGRAPHS[7])).toBeVisible();
});

test('a page that cannot be read invites a note', async () => {
  await openNewItem({
    url: servePage({ status: 403, body: '<title>Just a moment...</title>' }),
  });

  await pressButton('Add a note');

  expect(await screen.findByLabelText('Note')).toBeVisible();
});

test('Retry processes a failed item again', async () => {
  const { user, item } = await openNewItem({
    url: servePage({ status: 500, body: '' }),
  });
  servePage(ARTICLE);

  await pressButton('Retry');

  await expectStoredItem(user, item, { status: 'ready' });
});

test('a note is rendered from Markdown', async () => {
  await openNewItem({ title: 'Packing', body: 'Bring **all of it** too' });

  expect(await screen.findByText('all of it')).toHaveStyle({
    fontWeight: 'bold',
  });
});

test.each([
  ['- [ ] Passport', 'Not done'],
  ['- [x] Passport', 'Done'],
  ['1. [X] Passport', 'Done'],
])('the task "%s" shows a box labelled "%s"', async (body, label) => {
  await openNewItem({ title: 'Packing', body });

  expect(await screen.findByRole('img', { name: label })).toBeVisible();
  expect(screen.getByText('Passport')).toBeVisible();
});

test('a web link in a note opens in the in-app browser', async () => {
  const { app } = await openNewItem({
    title: 'Packing',
    body: 'See [the list](https://travel.example/list)',
  });

  fireEvent.press(await screen.findByText('the list'));

  expect(app.services.inAppBrowser.openedUrls).toEqual([
    'https://travel.example/list',
  ]);
});

test('a link with another scheme in a note is not opened', async () => {
  await openNewItem({
    title: 'Packing',
    body: 'See [the list](otherapp://list)',
  });

  fireEvent.press(await screen.findByText('the list'));

  expect(
    await screen.findByText('Only web links can be opened.'),
  ).toBeVisible();
});

test('a similar save opens above the item', async () => {
  const { user } = await openNewItem({
    title: 'Lemon pasta',
    body: 'Cook spaghetti with garlic, lemon and parmesan.',
  });
  await user.createItem({
    title: 'Garlic pasta',
    body: 'Cook spaghetti with garlic, olive oil and parmesan.',
  });

  await pressButton('Garlic pasta');
  await screen.findByRole('heading', { name: 'Garlic pasta' });
  await pressButton('Back');

  expect(
    await screen.findByRole('heading', { name: 'Lemon pasta' }),
  ).toBeVisible();
});

test('pressing a tag searches for it', async () => {
  const { item } = await openNewItem({ body: 'Lemon pasta with garlic' });
  const [tag] = item.tags;

  await pressButton(`Search for ${tag}`);

  await waitFor(() => expect(getSearchField()).toHaveDisplayValue(tag));
});
