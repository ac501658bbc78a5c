import { describe, expect, test } from 'vitest';
import {
  ARTICLE_PARAGRAPH,
  createEndlessResponse,
  createPage,
} from './support/pages';
import { useExtractionServer } from './support/useExtractionServer';

const { sites, saveLink, savePage, searchItemIds } = useExtractionServer();

describe('metadata', () => {
  test('Open Graph gives the title and description', async () => {
    const meta = {
      'og:title': 'Salt &amp; smoke',
      'og:description': 'Curing fish at home.',
    };

    const item = await savePage(createPage({ title: 'Home', meta }));

    expect(item).toMatchObject({
      status: 'ready',
      title: 'Salt & smoke',
      description: 'Curing fish at home.',
      isUnreadable: false,
    });
  });

  test("the site's name is removed from the title", async () => {
    const meta = { 'og:site_name': 'Bakehouse' };

    const item = await savePage(
      createPage({ title: 'Rye bread | Bakehouse', meta }),
    );

    expect(item.title).toBe('Rye bread');
  });

  test('a title that is escaped twice is decoded, and keeps its angle brackets', async () => {
    const item = await savePage(
      createPage({ title: 'The &lt;dialog&gt; tag&amp;#39;s uses' }),
    );

    expect(item.title).toBe("The <dialog> tag's uses");
  });

  test("an icon's title is not the page's title", async () => {
    const item = await savePage({
      body: '<svg><title>Menu</title></svg><h1>Rye bread</h1>',
    });

    expect(item.title).toBe('Rye bread');
  });

  test("a JSON-LD recipe's ingredients and steps become the text", async () => {
    const recipe = {
      '@type': ['Recipe'],
      name: 'Shakshuka',
      recipeIngredient: ['4 eggs', '1 tsp cumin'],
      recipeInstructions: [
        {
          '@type': 'HowToSection',
          name: 'Sauce',
          itemListElement: [{ text: 'Simmer the tomatoes.' }],
        },
      ],
    };
    const jsonLd = {
      '@graph': [{ '@type': 'Article', headline: 'My trip' }, recipe],
    };

    const item = await savePage(createPage({ jsonLd }));

    expect(item).toMatchObject({
      title: 'Shakshuka',
      pageText: '4 eggs\n\n1 tsp cumin\n\nSimmer the tomatoes.',
    });
  });

  test('a JSON-LD product is found by its brand', async () => {
    const jsonLd = {
      '@type': 'Product',
      name: 'Floor lamp',
      brand: { name: 'Lumora' },
    };

    const item = await savePage(createPage({ jsonLd }));

    expect(await searchItemIds('lumora')).toEqual([item.id]);
  });

  test('a JSON-LD article gives the text of a page that a script renders', async () => {
    const jsonLd = {
      '@type': 'NewsArticle',
      headline: 'Starters',
      articleBody: ARTICLE_PARAGRAPH,
    };

    const item = await savePage(
      createPage({ jsonLd, body: '<div id="root"></div>' }),
    );

    expect(item.pageText).toBe(ARTICLE_PARAGRAPH);
  });

  test('a JSON-LD video without a topic goes to Videos', async () => {
    const item = await savePage(
      createPage({ jsonLd: { '@type': 'VideoObject', name: 'Zxqv' } }),
    );

    expect(item.categoryName).toBe('Videos');
  });
});

describe('text', () => {
  test('the article is kept in paragraphs, without the rest of the page', async () => {
    const body = `<div class="sidebar"><a href="/">Subscribe</a></div>
      <article><p>${ARTICLE_PARAGRAPH}</p><p>Bake at <b>high</b>
      heat.</p><script>track()</script></article>`;

    const item = await savePage(createPage({ title: 'Starters', body }));

    expect(item.pageText).toBe(`${ARTICLE_PARAGRAPH}\n\nBake at high heat.`);
  });

  test('a page without html and body tags is read', async () => {
    const item = await savePage({
      body: '<TITLE>Old page</TITLE><P>First<P>Second',
      contentType: '',
    });

    expect(item).toMatchObject({
      title: 'Old page',
      pageText: 'First\n\nSecond',
    });
  });

  test('NUL and invalid bytes are stored without an error', async () => {
    const body = Buffer.from(
      '<title>Ca\0ke</title><p>Lemon \xff\xfe&#xD800;',
      'latin1',
    );

    const item = await savePage({
      body,
      contentType: 'text/html; charset=utf-8',
    });

    expect(item).toMatchObject({ status: 'ready', title: 'Cake' });
  });

  test('a title and a paragraph survive endless inline images', async () => {
    const url = 'https://huge.example/';
    const start =
      '<html><head><title>Atlas</title></head><body><p>Maps of old harbours.</p>';
    const chunk = `<img src="data:image/png;base64,${'A'.repeat(3_000_000)}">`;
    sites.setHandler(
      url,
      createEndlessResponse({ contentType: 'text/html', start, chunk }),
    );

    const item = await saveLink(url);

    expect(item).toMatchObject({
      status: 'ready',
      title: 'Atlas',
      pageText: 'Maps of old harbours.',
    });
  });

  test.each([
    ['500,000 elements', '<i></i>'.repeat(500_000)],
    ['500,000 unclosed elements', '<div>'.repeat(500_000)],
  ])('a page of %s is read', async (_name, markup) => {
    const item = await savePage(
      createPage({ title: 'Index', body: `<p>Start</p>${markup}` }),
    );

    expect(item).toMatchObject({ status: 'ready', pageText: 'Start' });
  });
});

describe('character sets', () => {
  const GB2312_TITLE = Buffer.from('bcd2b3a3b6b9b8af', 'hex');

  function createEncodedPage(titleBytes, head = '') {
    return Buffer.concat([
      Buffer.from(`${head}<title>`),
      titleBytes,
      Buffer.from('</title>'),
    ]);
  }

  test('a GB2312 title declared only in a meta tag is exact and searchable', async () => {
    const item = await savePage({
      body: createEncodedPage(GB2312_TITLE, '<meta charset="gb2312">'),
    });

    expect(item.title).toBe('家常豆腐');
    expect(await searchItemIds('豆腐')).toEqual([item.id]);
  });

  test('the header overrides the meta tag', async () => {
    const item = await savePage({
      body: createEncodedPage(GB2312_TITLE, '<meta charset="utf-8">'),
      contentType: 'text/html; charset="GBK"',
    });

    expect(item.title).toBe('家常豆腐');
  });

  test('UTF-8 under a stale declaration is read as UTF-8', async () => {
    const item = await savePage({
      body: '<meta charset="gb2312"><title>家常豆腐</title>',
    });

    expect(item.title).toBe('家常豆腐');
  });

  test('an unknown character set name is ignored', async () => {
    const item = await savePage({
      body: createEncodedPage(GB2312_TITLE, '<meta charset="gb2312">'),
      contentType: 'text/html; charset=none',
    });

    expect(item.title).toBe('家常豆腐');
  });

  test.each([
    ['UTF-8', 'Crème brûlée', '4372c3a86d65206272c3bb6cc3a965'],
    [
      'windows-1252',
      'Le café de la gare',
      '4c6520636166e9206465206c612067617265',
    ],
    [
      'windows-1251',
      'Простой рецепт домашнего хлеба на закваске',
      'cff0eef1f2eee920f0e5f6e5eff220e4eeece0f8ede5e3ee20f5ebe5e1e020ede020e7e0eae2e0f1eae5',
    ],
    [
      'Shift_JIS',
      'おいしいカレーのつくりかた',
      '82a882a282b582a2834a838c815b82cc82c282ad82e882a982bd',
    ],
  ])('undeclared %s is recognized', async (_name, title, titleHex) => {
    const item = await savePage({
      body: createEncodedPage(Buffer.from(titleHex, 'hex')),
    });

    expect(item.title).toBe(title);
  });
});
