import { expect, it } from 'vitest';
import { timestampSchema } from '../src';

it('converts an offset to UTC', () => {
  expect(timestampSchema.parse('2030-01-02T00:00:00+23:00')).toBe(
    '2030-01-01T01:00:00.000Z',
  );
});

it.each(['1969-12-31T23:59:59Z', '9999-12-31T23:59:59-12:00'])(
  'refuses %s',
  timestamp => {
    expect(() => timestampSchema.parse(timestamp)).toThrow('from 1970 to 9999');
  },
);
