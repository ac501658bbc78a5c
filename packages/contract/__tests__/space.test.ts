import { expect, test } from 'vitest';
import { getDisplayName } from '../src/space';

test.each([
  ['marta@mail.example', 'marta'],
  ['bartholomew.featherstonehaugh@mail.example', 'bartholomew.feather…'],
  [null, 'Someone'],
])('the display name for %s is %s', (email, expectedName) => {
  expect(getDisplayName(email)).toBe(expectedName);
});
