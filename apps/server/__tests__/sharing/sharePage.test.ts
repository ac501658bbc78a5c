import { randomUUID } from 'node:crypto';
import { parseHTML } from 'linkedom';
import { beforeEach, describe, expect, test } from 'vitest';
import { createSolidImage } from '../../../../test/fixtures/images';
import { createShareLink } from '../../../../test/support/sharing';
import { useTestServer } from '../../../../test/support/useTestServer';
import { useTestSites } from '../../../../test/support/useTestSites';

const sites = useTestSites();
const server = useTestServer({ pageFetcher: sites.pageFetcher });
const PAGE_HEAD =
  '<title>Porto guide</title><meta name="description" content="Where to eat.">';
let user, url;

beforeEach(async () => {
  user = await server.createUser({ plan: 'pro' });
  url = `https://travel.example/${randomUUID().replaceAll('-', '')}`;
  sites.serve(url, { body: PAGE_HEAD });
});

async function shareItem(fields) {
  const item = await user.saveProcessedItem(fields);
  const link = await createShareLink(user, item);
  const { data: html } = await server.api.get(`/s/${link.slug}`);
  return { item, link, html, document: parseHTML(html).document };
}

test("the page's own title is shown even if the private note repeats it", async () => {
  const { document } = await shareItem({ url, body: 'Porto guide' });

  expect(document.querySelector('h1').textContent).toBe('Porto guide');
});

describe('the excerpt', () => {
  test("of a link is the page's description", async () => {
    const { document } = await shareItem({ url });

    expect(document.querySelector('.excerpt').textContent).toBe(
      'Where to eat.',
    );
  });

  test('of a long article is its summary', async () => {
    const paragraphs =
      '<p>The old tram runs along the river, all the way to the coast.</p>'.repeat(
        100,
      );
    sites.serve(url, { body: `${PAGE_HEAD}<article>${paragraphs}</article>` });

    const { document } = await shareItem({ url });

    expect(document.querySelector('.excerpt').textContent).toBe(
      'Summary of Porto guide.',
    );
  });

  test('of a note omits Markdown markers and the title line', async () => {
    const { document } = await shareItem({
      body: '# Packing\n\n- **Passport**\n- Charger',
    });

    expect(document.querySelector('.excerpt').textContent).toBe(
      'Passport\nCharger',
    );
  });

  test('of a note has links, code and emphasis as plain text', async () => {
    const { document } = await shareItem({
      title: 'Arrival',
      body: '1. Take [the tram](https://tram.example) *before* noon\n2. Enter `4821`',
    });

    expect(document.querySelector('.excerpt').textContent).toBe(
      '1. Take the tram before noon\n2. Enter 4821',
    );
  });

  test('of a note has one line for each row of a table', async () => {
    const { document } = await shareItem({
      title: 'Plan',
      body: '| Day | Km |\n| --- | --- |\n| Monday | 5 |',
    });

    expect(document.querySelector('.excerpt').textContent).toBe(
      'Day · Km\nMonday · 5',
    );
  });

  test('of a Markdown file is plain text', async () => {
    const { document } = await shareItem({
      file: new File(['## **Socks**'], 'list.md'),
    });

    expect(document.querySelector('.excerpt').textContent).toBe('Socks');
  });

  test('of a long note is its first 400 characters', async () => {
    const { document } = await shareItem({
      title: 'Log',
      body: 'x'.repeat(50_000),
    });

    expect(document.querySelector('.excerpt').textContent).toBe(
      `${'x'.repeat(399)}…`,
    );
  });
});

describe('the page omits', () => {
  test("the saver's email, the tags and the item's id", async () => {
    const { item, html } = await shareItem({ url, body: '#anniversary' });

    expect(item.tags).toEqual(['anniversary']);
    expect(html).not.toMatch(
      new RegExp(`${user.email}|anniversary|${item.id}`),
    );
  });

  test('the private note on a link without text of its own', async () => {
    sites.serve(url, { body: '<title>Porto guide</title>' });

    const { html } = await shareItem({ url, body: 'Surprise trip' });

    expect(html).not.toContain('Surprise');
  });

  test('a title that was derived from the private note', async () => {
    sites.serve(url, { status: 500, body: '' });

    const { item, document } = await shareItem({ url, body: 'Surprise trip' });

    expect(item.title).toBe('Surprise trip');
    expect(document.querySelector('h1').textContent).toBe('travel.example');
  });

  test('a title derived from a private note that has since been removed', async () => {
    sites.serve(url, { status: 500, body: '' });
    const { item, link } = await shareItem({ url, body: 'Surprise trip' });

    await user.api.patch(`/v1/items/${item.id}`, { body: '' });

    const { data: html } = await server.api.get(`/s/${link.slug}`);
    expect(html).not.toContain('Surprise');
  });

  test('a summary of the private note', async () => {
    const { item, document } = await shareItem({
      url,
      body: 'Surprise trip. '.repeat(500),
    });

    expect(item.summary).not.toBeNull();
    expect(document.querySelector('.excerpt').textContent).toBe(
      'Where to eat.',
    );
  });

  test('a password in the source link', async () => {
    const { document } = await shareItem({
      url: url.replace('//', '//reader:hunter2@'),
    });

    expect(
      document.querySelector('a[rel~=nofollow]').getAttribute('href'),
    ).toBe(url);
  });
});

describe('a shared photo', () => {
  let shared;

  beforeEach(async () => {
    const bytes = await createSolidImage();
    shared = await shareItem({
      title: 'Front door',
      file: new File([bytes], 'door.png', { type: 'image/png' }),
    });
  });

  test('has Open Graph tags with absolute URLs', () => {
    const getTag = name =>
      shared.document
        .querySelector(`meta[property="og:${name}"]`)
        .getAttribute('content');

    expect(['title', 'url', 'image'].map(getTag)).toEqual([
      'Front door',
      shared.link.url,
      `${shared.link.url}/image`,
    ]);
  });

  test('has an image that needs no token and is not cached', async () => {
    const { headers } = await server.api.get(`/s/${shared.link.slug}/image`);

    expect(headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'no-store',
    });
  });

  test.each([
    [
      'the link is revoked',
      ({ item, link }) => `/v1/items/${item.id}/share-links/${link.slug}`,
    ],
    ['the item is deleted', ({ item }) => `/v1/items/${item.id}`],
  ])('loses its page and image when %s', async (_event, getDeletedPath) => {
    await user.api.delete(getDeletedPath(shared));

    const page = await server.api.get(`/s/${shared.link.slug}`);
    const image = await server.api.get(`/s/${shared.link.slug}/image`);
    expect([page.status, image.status]).toEqual([410, 410]);
  });
});

test.each(['AAAAAAAAAA', 'short', '%00'])(
  'the unknown slug %s is no longer available',
  async slug => {
    const response = await server.api.get(`/s/${slug}`);

    expect(response).toMatchObject({
      status: 410,
      data: expect.stringContaining('No longer available'),
    });
  },
);
