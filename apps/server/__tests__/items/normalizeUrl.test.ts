import fc from 'fast-check';
import { expect, it } from 'vitest';
import { normalizeUrl } from '../../src/items/normalizeUrl';

const pathSuffix = fc
  .array(
    fc.oneof(
      fc.string(),
      fc.constantFrom('%', '%E0', '?', '&', '=', '#', '//'),
    ),
  )
  .map(parts => parts.join(''));

it('normalizes every URL that a save accepts', () => {
  fc.assert(
    fc.property(pathSuffix, suffix => {
      expect(normalizeUrl(`http://www.blog.example/${suffix}`)).toMatch(
        /^https:\/\/blog\.example/,
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it('gives the same result with and without a tracking parameter', () => {
  fc.assert(
    fc.property(fc.webPath(), fc.webSegment(), (path, campaign) => {
      const url = `https://blog.example${path}?id=7`;

      expect(
        normalizeUrl(`${url}&utm_campaign=${encodeURIComponent(campaign)}`),
      ).toBe(normalizeUrl(url));
    }),
    { seed: 1 },
  );
});
