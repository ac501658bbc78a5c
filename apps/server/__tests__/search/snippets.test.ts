import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createFakeOcr } from '../../../../test/fakes/createFakeOcr';
import { createSolidImage } from '../../../../test/fixtures/images';
import { runSearch } from '../../../../test/support/runSearch';
import { useTestServer } from '../../../../test/support/useTestServer';
import { buildSnippet } from '../../src/search/snippets/buildSnippet';
import {
  createUserWithProcessedItems,
  getHighlightedTexts,
  updateItem,
} from './searchFixtures';

const server = useTestServer({ ocr: createFakeOcr('Brass lanterns for sale') });
const FILLER = 'Nothing happened today. '.repeat(200);

async function getFirstSnippet(user, q) {
  const { results } = await runSearch(user, { q });
  return results[0].snippet;
}

async function searchForSnippet(item, q) {
  return getFirstSnippet(
    await createUserWithProcessedItems(server, [
      { title: 'Untitled', ...item },
    ]),
    q,
  );
}

describe('a snippet', async () => {
  it.each([
    ['title', { title: 'Brass lanterns' }],
    ['body', { body: 'Two brass lanterns' }],
    [
      'pageText',
      { url: 'https://shop.example/1', pageText: 'We sell lanterns.' },
    ],
    [
      'ocrText',
      {
        file: new File([await createSolidImage()], 'a.png', {
          type: 'image/png',
        }),
      },
    ],
    [
      'fileName',
      {
        file: new File(['Prices'], 'brass_lanterns.txt', {
          type: 'text/plain',
        }),
      },
    ],
    ['url', { url: 'https://shop.example/brass%20lanterns' }],
  ])('highlights a match in %s and names the field', async (field, item) => {
    const snippet = await searchForSnippet(item, 'lantern');

    expect(snippet.field).toBe(field);
    expect(getHighlightedTexts(snippet)).toEqual(['lanterns']);
  });

  it.each([
    ['tags', 'porch'],
    ['body', 'porch lantern'],
  ])(
    'comes from the %s for "%s", because text is preferred to tags',
    async (field, query) => {
      const user = await createUserWithProcessedItems(server, [
        { title: 'Untitled', body: 'A lantern' },
      ]);
      await updateItem(user, user.items[0].id, { tags: ['porch', 'lantern'] });

      expect(await getFirstSnippet(user, query)).toMatchObject({ field });
    },
  );

  it('shows the part of a long text that has the most query words', async () => {
    const body = `A lantern. ${FILLER} Then a brass lantern arrived. ${FILLER}`;

    const snippet = await searchForSnippet({ body }, 'brass lantern');

    expect(snippet.text).toMatch(/^….{0,30}brass lantern arrived.*…$/);
  });

  it('highlights a quoted phrase as one range', async () => {
    const snippet = await searchForSnippet(
      { body: 'Wine list: the red wine' },
      '"red wine"',
    );

    expect(getHighlightedTexts(snippet)).toEqual(['red wine']);
  });

  it.each([
    ['a part of a run-together word', 'See TaxReturn2024', 'return', 'Return'],
    ['a hyphenated word', 'The Wi-Fi password', 'wifi', 'Wi-Fi'],
    ['a word whose stem differs from its start', 'Tying knots', 'tie', 'Tying'],
  ])('highlights %s', async (_description, body, query, expectedText) => {
    const snippet = await searchForSnippet({ body }, query);

    expect(getHighlightedTexts(snippet)).toEqual([expectedText]);
  });

  it('has no Markdown markers, and keeps HTML as text', async () => {
    const snippet = await searchForSnippet(
      { body: '# Buy\n- [ ] **lantern** <b>' },
      'lantern',
    );

    expect(snippet.text).toBe('Buy lantern <b>');
  });

  it('of a Markdown file has no markers', async () => {
    const file = new File(['Buy a **lantern**'], 'list.md');

    const snippet = await searchForSnippet({ file }, 'lantern');

    expect(snippet.text).toBe('Buy a lantern');
  });

  it('highlights the original spelling in a short, well-formed text, whatever surrounds it', () => {
    const texts = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });

    fc.assert(
      fc.property(texts, texts, (before, after) => {
        const snippet = buildSnippet(
          { field: 'body', text: `${before} CAFÉS ${after}` },
          [['cafe']],
        );

        expect(getHighlightedTexts(snippet)).toEqual(['CAFÉS']);
        expect(snippet.text.length).toBeLessThanOrEqual(162);
        expect(snippet.text.isWellFormed()).toBe(true);
      }),
      { seed: 4 },
    );
  });
});
