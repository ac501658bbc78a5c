import { expect, test } from 'vitest';
import { getDisplayName } from '../src/space';

test.each([
  ['editor@mail.example', 'editor'],
  ['editor.with.a.long.address@mail.example', 'editor.with.a.long.…'],
  [null, 'Someone'],
])('the display name for %s is %s', (email, expectedName) => {
  expect(getDisplayName(email)).toBe(expectedName);
});
