import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sanitizeFileName } from '../src';

it.each([
  ['Café menu.pdf', 'Café menu.pdf'],
  ['../../session.txt', '_.._session.txt'],
  ['Plan "B" [final].pdf', 'Plan _B_ _final_.pdf'],
  ['two\r\nlines.txt', 'two__lines.txt'],
  ['..', 'File'],
  [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(81)}.pdf`],
])('turns %j into %j', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

it('returns one visible path segment of at most 255 bytes for any name', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
      name => {
        const safeName = sanitizeFileName(name);

        expect(safeName).toMatch(/^[^./][^/]*$/);
        expect(safeName.isWellFormed()).toBe(true);
        expect(Buffer.byteLength(safeName)).toBeLessThanOrEqual(255);
      },
    ),
    { seed: 1 },
  );
});
