import { expect, it } from 'vitest';
import {
  listSentPushes,
  runReminderJobs,
} from '../../../../test/support/reminderDelivery';
import {
  createReminder,
  getReminder,
  listReminders,
} from '../../../../test/support/reminders';
import {
  createSharedSpace,
  removeMember,
} from '../../../../test/support/sharing';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer();

async function createSharedReminders() {
  const owner = await server.createUser();
  const editor = await server.createUser();
  const space = await createSharedSpace(owner, editor);
  const { id: itemId } = await owner.saveItem({
    body: 'Pay the rent',
    spaceId: space.id,
  });
  await createReminder(owner, { itemId });
  const editorReminder = await createReminder(editor, { itemId });
  return { owner, editor, space, itemId, editorReminder };
}

it('lists only the caller’s own reminders on a shared item', async () => {
  const { editor, itemId } = await createSharedReminders();

  expect(await listReminders(editor, { itemId })).toMatchObject([
    { userId: editor.id },
  ]);
});

it('does not let the Space’s owner cancel a member’s reminder', async () => {
  const { owner, editor, editorReminder } = await createSharedReminders();

  await owner.api.post(`/v1/reminders/${editorReminder.id}/cancel`);

  expect((await getReminder(editor, editorReminder)).state).toBe('scheduled');
});

it('sends no reminder to a removed member', async () => {
  const { owner, editor, space } = await createSharedReminders();

  await removeMember(owner, space, editor);
  await runReminderJobs(server);

  expect(listSentPushes(server, editor)).toEqual([]);
  expect(listSentPushes(server, owner)).toHaveLength(1);
});

it('sends no reminder to a member after the item has left the Space', async () => {
  const { owner, editor, itemId } = await createSharedReminders();

  await owner.api.post(`/v1/items/${itemId}/move`, {
    spaceId: owner.personalSpaceId,
  });
  await runReminderJobs(server);

  expect(listSentPushes(server, editor)).toEqual([]);
  expect(listSentPushes(server, owner)).toHaveLength(1);
});
