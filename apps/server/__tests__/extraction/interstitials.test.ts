import { expect, test } from 'vitest';
import { ARTICLE_PARAGRAPH, createPage } from './support/pages';
import { useExtractionServer } from './support/useExtractionServer';

const { sites, saveLink, savePage, searchItemIds } = useExtractionServer();

const LOGIN_FORM = '<form>Forgot password?<input type="password"></form>';
const BOT_CHECK = createPage({
  title: 'Just a moment...',
  body: '<p>Checking the security of your connection.</p>',
});

test.each([200, 403, 503])(
  'a bot check with status %i leaves the title from the URL',
  async status => {
    const url = 'https://maker.example/desk-organiser';
    sites.serve(url, { ...BOT_CHECK, status });

    expect(await saveLink(url)).toMatchObject({
      status: 'ready',
      title: 'Desk organiser',
      pageText: null,
      isUnreadable: true,
    });
  },
);

test("a bot check's text reaches neither tags nor search", async () => {
  const item = await savePage(BOT_CHECK);

  expect(item.tags.join()).not.toMatch(/moment|security|connection/);
  expect(await searchItemIds('moment security')).toEqual([]);
});

test('an Instagram reel behind the login page keeps the shared words', async () => {
  const url = 'https://www.instagram.com/reel/AAAA1111/';
  sites.serve(
    url,
    createPage({ title: 'Login • Instagram', body: LOGIN_FORM }),
  );

  const item = await saveLink(url, { body: 'Hip stretch routine' });

  expect(item).toMatchObject({
    status: 'ready',
    source: 'instagram',
    title: 'Hip stretch routine',
    isUnreadable: true,
  });
  expect(item.tags.join()).toContain('stretch');
});

test.each([
  ["LinkedIn's status 999", { body: '', status: 999 }],
  [
    'a login form in another language',
    createPage({ title: 'Anmelden', body: LOGIN_FORM }),
  ],
  ['a consent page', createPage({ title: 'Before you continue to YouTube' })],
  ["a network's script shell", createPage({ title: 'TikTok - Make Your Day' })],
  [
    'a script notice',
    createPage({ title: 'App', body: '<p>Please enable JavaScript.</p>' }),
  ],
  ['an empty page', { body: '' }],
])('%s is ready and marked unreadable', async (_name, response) => {
  expect(await savePage(response)).toMatchObject({
    status: 'ready',
    title: 'site.example',
    isUnreadable: true,
  });
});

test.each([
  ['Access denied', `<p>${ARTICLE_PARAGRAPH}</p>`.repeat(4)],
  ['Just a moment of calm', '<p>A short poem.</p>'],
  ['Forum thread', `${LOGIN_FORM}<p>${ARTICLE_PARAGRAPH}</p>`],
])('the article "%s" is not an interstitial', async (title, body) => {
  expect(await savePage(createPage({ title, body }))).toMatchObject({
    title,
    isUnreadable: false,
  });
});

test.each([404, 500, 503])(
  "status %i fails the item without the error page's title",
  async status => {
    const item = await savePage({
      ...createPage({ title: 'Something went wrong' }),
      status,
    });

    expect(item).toMatchObject({ status: 'failed', title: 'site.example' });
  },
);
