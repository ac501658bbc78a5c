import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createSolidImage } from '../fixtures/images';
import { createInvite, createShareLink } from '../support/sharing';
import { useTestServer } from '../support/useTestServer';
import { useTestSites } from '../support/useTestSites';
import { useBrowser } from './support/chromium';

const ARTICLE_URL = 'https://travel.example/porto';
const IMAGE_URL = 'https://travel.example/porto.png';
const STORE_URL = 'https://store.example/tuckaway';
const MARKUP = '"></title><b>Bold</b> & <img src="x">';

const sites = useTestSites();
const server = useTestServer({
  pageFetcher: sites.pageFetcher,
  environment: { APP_STORE_URL: STORE_URL },
});
const getBrowser = useBrowser();
let page, user;

beforeEach(async () => {
  page = await getBrowser().newPage({ viewport: { width: 320, height: 568 } });
  user = await server.createUser();
  sites.serve(IMAGE_URL, {
    body: await createSolidImage(),
    contentType: 'image/png',
  });
  sites.serve(ARTICLE_URL, {
    body: `<title>Porto guide</title>
      <meta name="description" content="Where to eat.">
      <meta property="og:image" content="${IMAGE_URL}">`,
  });
});

afterEach(() => page.close());

async function openSharePage(fields = { url: ARTICLE_URL }) {
  const link = await createShareLink(
    user,
    await user.saveProcessedItem(fields),
  );
  await page.goto(`${server.url}/s/${link.slug}`);
  return link;
}

async function openInvitePage(name) {
  const { data: space } = await user.api.post('/v1/spaces', { name });
  const invite = await createInvite(user, space);
  await page.goto(`${server.url}/invite/${invite.token}`);
  return invite;
}

const getHeading = () => page.locator('h1').textContent();
const listLinks = () =>
  page
    .getByRole('link')
    .evaluateAll(links => links.map(link => [link.innerText, link.href]));

describe('the share page', () => {
  test('shows the title and the excerpt', async () => {
    await openSharePage();

    expect(await page.locator('h1, .excerpt').allTextContents()).toEqual([
      'Porto guide',
      'Where to eat.',
    ]);
  });

  test('shows the image', async () => {
    await openSharePage();

    expect(
      await page
        .getByAltText('Preview image')
        .evaluate(image => image.naturalWidth),
    ).toBeGreaterThan(0);
  });

  test('links only to the image, the app, the source and the store', async () => {
    const { slug } = await openSharePage();

    expect(await listLinks()).toEqual([
      ['', `${server.url}/s/${slug}/image`],
      ['Open in app', `tuckaway://s/${slug}`],
      ['View on travel.example', ARTICLE_URL],
      ['App Store', STORE_URL],
    ]);
  });

  test('requests nothing from another origin', async () => {
    const origins = new Set();
    page.on('request', request => origins.add(new URL(request.url()).origin));

    await openSharePage();

    expect([...origins]).toEqual([server.url]);
  });

  test('asks search engines not to index it', async () => {
    await openSharePage();

    expect(
      await page.locator('meta[name=robots]').getAttribute('content'),
    ).toBe('noindex');
  });

  test.each([
    ['light', 'rgb(238, 241, 245)'],
    ['dark', 'rgb(14, 19, 24)'],
  ])('follows the %s color scheme', async (colorScheme, expectedColor) => {
    await page.emulateMedia({ colorScheme });
    await openSharePage();

    const color = await page
      .locator('body')
      .evaluate(body => getComputedStyle(body).backgroundColor);

    expect(color).toBe(expectedColor);
  });

  test('fits a long word on a narrow screen', async () => {
    await openSharePage({ title: 'W'.repeat(150), body: 'M'.repeat(300) });

    expect(await page.locator('html').evaluate(html => html.scrollWidth)).toBe(
      320,
    );
  });

  test('keeps markup in a title as text', async () => {
    await openSharePage({ title: MARKUP });

    expect(await getHeading()).toBe(MARKUP);
    expect(
      await page.locator('meta[property="og:title"]').getAttribute('content'),
    ).toBe(MARKUP);
  });

  test('keeps markup in a note as text', async () => {
    await openSharePage({ title: 'Markup', body: MARKUP });

    expect(await page.locator('.excerpt').textContent()).toBe(MARKUP);
  });

  test('says "No longer available" after a revocation', async () => {
    const { itemId, slug } = await openSharePage();

    await user.api.delete(`/v1/items/${itemId}/share-links/${slug}`);
    await page.reload();

    expect(await getHeading()).toBe('No longer available');
  });
});

describe('the invite page', () => {
  test('leads to the app and the store', async () => {
    const { token } = await openInvitePage('Book club');

    expect(await listLinks()).toEqual([
      ['Open in app', `tuckaway://invite/${token}`],
      ['App Store', STORE_URL],
    ]);
  });

  test("keeps markup in the Space's name as text", async () => {
    await openInvitePage(MARKUP);

    expect(await getHeading()).toBe(`Join ${MARKUP}`);
  });
});
