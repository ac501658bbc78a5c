import { describe, expect, test } from 'vitest';
import { createSolidImage } from '../../../../test/fixtures/images';
import { createJsonResponse, createPage } from './support/pages';
import { useExtractionServer } from './support/useExtractionServer';

const { sites, saveLink, getUser, getThumbnailMetadata, searchItemIds } =
  useExtractionServer();

const ARTICLE_URL = 'https://blog.example/long';
const YOUTUBE_OEMBED = 'https://www.youtube.com/oembed?format=json&url=';
const TIKTOK_OEMBED = 'https://www.tiktok.com/oembed?url=';

function serveOembed(endpoint, url, fields) {
  sites.serve(endpoint + encodeURIComponent(url), createJsonResponse(fields));
}

describe('oEmbed', () => {
  test('a YouTube video behind the consent page has its title, channel and thumbnail', async () => {
    const url = 'https://www.youtube.com/watch?v=consent0001';
    const consentUrl = `https://consent.youtube.com/m?continue=${encodeURIComponent(url)}`;
    const thumbnailUrl = 'https://images.example/video.png';
    sites.redirect(url, consentUrl);
    sites.serve(
      consentUrl,
      createPage({ title: 'Bevor Sie zu YouTube weitergehen' }),
    );
    sites.serve(thumbnailUrl, { body: await createSolidImage(480, 360) });
    serveOembed(YOUTUBE_OEMBED, url, {
      title: 'Kettlebell basics',
      author_name: 'Garage Gym',
      thumbnail_url: thumbnailUrl,
    });

    const item = await saveLink(url);

    expect(item).toMatchObject({
      title: 'Kettlebell basics',
      description: 'Garage Gym',
      isUnreadable: false,
    });
    expect(await getThumbnailMetadata(item)).toMatchObject({ width: 480 });
  });

  test("a video without an oEmbed answer uses the page's tags, and not its menus", async () => {
    const url = 'https://www.youtube.com/watch?v=noembed0001';
    const meta = {
      'og:title': 'Rowing drills',
      'og:description': 'Catch and drive.',
    };
    sites.serve(
      url,
      createPage({ meta, body: '<p>About Press Copyright</p>' }),
    );

    expect(await saveLink(url)).toMatchObject({
      title: 'Rowing drills',
      description: 'Catch and drive.',
      pageText: null,
    });
  });

  test('a TikTok short link is expanded before oEmbed is asked', async () => {
    const url = 'https://www.tiktok.com/@cook/video/1';
    sites.redirect('https://vm.tiktok.com/ZM1/', url);
    serveOembed(TIKTOK_OEMBED, url, { title: 'Crispy gnocchi' });

    expect(await saveLink('https://vm.tiktok.com/ZM1/')).toMatchObject({
      status: 'ready',
      title: 'Crispy gnocchi',
    });
  });

  test('the end of a caption too long for a title is searchable', async () => {
    const url = 'https://www.tiktok.com/@cook/video/2';
    serveOembed(TIKTOK_OEMBED, url, {
      title: `${'Stir well. '.repeat(30)}Add saffron.`,
    });

    const item = await saveLink(url);

    expect(item.title).not.toContain('saffron');
    expect(await searchItemIds('saffron')).toEqual([item.id]);
  });

  test("an X post is titled from the embed's first paragraph", async () => {
    const url = 'https://x.com/harbour/status/1';
    const html =
      '<blockquote><p lang="en">Ferries run all night</p>&mdash; Harbour</blockquote>';
    serveOembed('https://publish.x.com/oembed?url=', url, { html });

    expect((await saveLink(url)).title).toBe('Ferries run all night');
  });

  test('a Reddit post behind a block page has its title', async () => {
    const url = 'https://www.reddit.com/r/bread/comments/a1/';
    sites.serve(url, { body: 'Blocked', status: 403 });
    serveOembed('https://www.reddit.com/oembed?url=', url, {
      title: 'My first loaf',
    });

    expect((await saveLink(url)).title).toBe('My first loaf');
  });
});

test("an Instagram post's description is its caption, without the counts", async () => {
  const url = 'https://www.instagram.com/p/BBBB2222/';
  const meta = {
    'og:title': 'Potter on Instagram: &quot;New glaze&quot;',
    'og:description':
      '1,204 likes, 37 comments - potter on March 3, 2026: &quot;New glaze&quot;. ',
  };
  sites.serve(url, createPage({ meta }));

  expect(await saveLink(url)).toMatchObject({
    title: 'New glaze',
    description: 'New glaze',
  });
});

describe('short links and wrappers', () => {
  test('a short link and its target are one item, which keeps the short URL', async () => {
    const shortUrl = 'https://go.example/x';
    sites.redirect(shortUrl, `${ARTICLE_URL}?utm_source=short`);
    sites.serve(ARTICLE_URL, createPage({ title: 'Long read' }));
    const { id } = await saveLink(shortUrl);

    await saveLink(shortUrl);
    await saveLink(ARTICLE_URL);

    expect(await getUser().listItems()).toMatchObject([{ id, url: shortUrl }]);
  });

  test("a login page does not count as a link's target", async () => {
    const loginUrl = 'https://members.example/login';
    sites.redirect('https://members.example/a', loginUrl);
    sites.serve(loginUrl, createPage({ title: 'Members' }));
    await saveLink('https://members.example/a');

    await saveLink(loginUrl);

    expect(await getUser().listItems()).toHaveLength(2);
  });

  test("a short link takes its target's network as its source", async () => {
    const url = 'https://www.linkedin.com/posts/a';
    sites.redirect('https://go.example/post', url);
    sites.serve(url, { body: '', status: 999 });

    expect((await saveLink('https://go.example/post')).source).toBe('linkedin');
  });

  test.each([
    'https://l.instagram.com/?u=',
    'https://www.google.com/url?q=',
    'https://www.youtube.com/redirect?q=',
  ])(
    'the target inside %s is read without a request to the wrapper',
    async wrapper => {
      const url = wrapper + encodeURIComponent(ARTICLE_URL);
      sites.serve(ARTICLE_URL, createPage({ title: 'Long read' }));

      expect((await saveLink(url)).title).toBe('Long read');
      expect(sites.requestedUrls).not.toContain(url);
    },
  );

  test.each([
    [
      'a meta refresh',
      `<meta http-equiv="Refresh" content="0; URL='${ARTICLE_URL}'">`,
    ],
    [
      "lnkd.in's warning page",
      `<a data-tracking-control-name="external_url_click" href="${ARTICLE_URL}">Go</a>`,
    ],
  ])('%s is followed', async (_name, body) => {
    sites.serve('https://lnkd.in/a1', { body });
    sites.serve(ARTICLE_URL, createPage({ title: 'Long read' }));

    expect((await saveLink('https://lnkd.in/a1')).title).toBe('Long read');
  });

  test("an article's no-script refresh is not followed", async () => {
    const body =
      '<noscript><meta http-equiv="refresh" content="0; url=/no-script"></noscript><p>Text</p>';
    sites.serve(
      ARTICLE_URL,
      createPage({
        title: 'Long read',
        meta: { description: 'An essay.' },
        body,
      }),
    );

    expect(await saveLink(ARTICLE_URL)).toMatchObject({
      status: 'ready',
      title: 'Long read',
    });
  });
});
