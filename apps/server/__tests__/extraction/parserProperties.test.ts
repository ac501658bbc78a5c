import { sanitizeText } from '@tuckaway/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeText } from '../../src/pipeline/extraction/decodeText';
import { readOfficeText } from '../../src/pipeline/extraction/documents/readOfficeText';
import { parseJsonLd } from '../../src/pipeline/extraction/pages/parseJsonLd';
import { parsePage } from '../../src/pipeline/extraction/pages/parsePage';
import { unwrapUrl } from '../../src/pipeline/extraction/pages/unwrapUrl';
import { createWordFile } from './support/officeFiles';

const OPTIONS = { seed: 5, numRuns: 300 };

const MARKUP_FRAGMENTS = [
  '<html>',
  '</html>',
  '<head>',
  '<body>',
  '</body>',
  '<title>',
  '</title>',
  '<p>',
  '</p>',
  '<div>',
  '<br>',
  '<table>',
  '<td>',
  '<svg>',
  '<script>',
  '</script>',
  '<template>',
  '<noscript>',
  '<!--',
  '&#0;',
  '&#xD800;',
  '\0',
  '<img src="javascript:1">',
  '<img src="a.png">',
  '<base href="ftp://files.example/">',
  '<meta property="og:image" content="data:,">',
];

test('any markup gives storable text and only HTTP image URLs', () => {
  const fragment = fc.oneof(fc.constantFrom(...MARKUP_FRAGMENTS), fc.string());
  fc.assert(
    fc.property(fc.array(fragment, { size: 'medium' }), fragments => {
      const page = parsePage({
        url: 'https://site.example/',
        bytes: Buffer.from(fragments.join('')),
      });

      expect(page.text).toBe(sanitizeText(page.text));
      expect(page.imageUrls.filter(url => !url.startsWith('http'))).toEqual([]);
    }),
    OPTIONS,
  );
});

test('any bytes decode under any declared character set', () => {
  const charset = fc.constantFrom(
    undefined,
    'utf-16',
    'iso-2022-jp',
    'iso-2022-kr',
    'iso-8859-8-i',
    'x-user-defined',
    'x-mac-cyrillic',
  );
  fc.assert(
    fc.property(fc.uint8Array({ size: 'medium' }), charset, (bytes, label) => {
      expect(decodeText(bytes, label)).toBeTypeOf('string');
    }),
    OPTIONS,
  );
});

test("any JSON in an entity's properties gives only strings", () => {
  fc.assert(
    fc.property(fc.jsonValue(), value => {
      const entity = {
        '@type': ['Recipe', value],
        name: value,
        image: value,
        step: value,
        '@graph': value,
      };

      const {
        title = '',
        details,
        imageUrls,
      } = parseJsonLd([JSON.stringify(entity)]);

      expect(
        [title, ...details, ...imageUrls].every(
          text => typeof text === 'string',
        ),
      ).toBe(true);
    }),
    OPTIONS,
  );
});

test('unwrapping a wrapped URL returns that URL', () => {
  fc.assert(
    fc.property(fc.webPath(), fc.webQueryParameters(), (path, query) => {
      const { href } = new URL(`https://site.example${path}?${query}`);

      expect(
        unwrapUrl(`https://l.instagram.com/?u=${encodeURIComponent(href)}`),
      ).toBe(href);
    }),
    OPTIONS,
  );
});

test('a Word file with any one byte changed is read or reported, without an error', async () => {
  const file = await createWordFile('<w:p><w:t>Tenancy</w:t></w:p>');
  await fc.assert(
    fc.asyncProperty(
      fc.nat(file.length - 1),
      fc.nat(255),
      async (index, value) => {
        const text = await readOfficeText(
          Uint8Array.from(file).with(index, value),
        );

        expect(text ?? '').toBeTypeOf('string');
      },
    ),
    OPTIONS,
  );
});
