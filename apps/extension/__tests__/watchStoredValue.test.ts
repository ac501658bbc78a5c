import { expect, test } from 'vitest';
import { watchStoredValue } from '../src/popup/useStoredValue';

test('a change is not overwritten by an earlier read that finishes after it', async () => {
  const read = Promise.resolve('pending');
  let emitChange;
  const storedValue = {
    read: () => read,
    subscribe(listener) {
      emitChange = listener;
    },
  };
  const values = [];
  watchStoredValue(storedValue, value => values.push(value));

  emitChange('saved');
  await read;

  expect(values).toEqual(['saved']);
});
