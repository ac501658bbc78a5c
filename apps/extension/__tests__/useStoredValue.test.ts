import { createElement } from 'react';
import { act, create } from 'react-test-renderer';
import { expect, onTestFinished, test, vi } from 'vitest';
import { useStoredValue } from '../src/popup/useStoredValue';

test('a change is not overwritten by an earlier read that finishes after it', async () => {
  vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);
  onTestFinished(() => vi.unstubAllGlobals());
  let finishRead, emitChange;
  const storedValue = {
    read: () => new Promise(resolve => (finishRead = resolve)),
    subscribe(listener) {
      emitChange = listener;
    },
  };
  const Status = () => useStoredValue(storedValue);
  const renderer = await act(async () => create(createElement(Status)));

  await act(async () => emitChange('saved'));
  await act(async () => finishRead('pending'));

  expect(renderer.toJSON()).toBe('saved');
});
