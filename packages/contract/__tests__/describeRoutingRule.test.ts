import { expect, test } from 'vitest';
import { describeRoutingRule } from '../src/routing';

test('a rule with many tags names the first five and counts the rest', () => {
  const rule = { source: 'note', tags: [...'abcdefg'], toCategoryName: 'Work' };

  expect(describeRoutingRule(rule)).toBe(
    'Notes tagged “a”, “b”, “c”, “d”, “e” or 2 more go to Work',
  );
});
