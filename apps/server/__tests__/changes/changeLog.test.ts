import { CHANGE_TOPICS } from '@tuckaway/contract';
import { beforeEach, expect, it } from 'vitest';
import { createChangeLog, MAX_ENTRY_COUNT } from '../../src/changes/changeLog';

let changeLog;
let cursor;
beforeEach(() => {
  changeLog = createChangeLog();
  changeLog.append('account:other-user:1');
  ({ cursor } = changeLog.readChanges(undefined, ['space']));
  changeLog.append('items:space:2');
});

function appendUnrelatedChanges(changeCount) {
  for (let index = 0; index < changeCount; index++)
    changeLog.append(`items:other-space-${index}:3`);
}

it('reports a change after the oldest cursor that it holds', () => {
  appendUnrelatedChanges(MAX_ENTRY_COUNT - 2);

  expect(changeLog.readChanges(cursor, ['space']).topics).toEqual(['items']);
});

it('reports every topic for an evicted cursor', () => {
  appendUnrelatedChanges(MAX_ENTRY_COUNT - 1);

  expect(changeLog.readChanges(cursor, ['space']).topics).toEqual(
    CHANGE_TOPICS,
  );
});

it("does not reveal another user's id in a cursor", () => {
  expect(cursor).not.toContain('other-user');
});
