import { screen, waitFor } from '@testing-library/react-native';
import { PLAN_LIMITS } from '@tuckaway/contract';
import sharp from 'sharp';
import { enterText, pressControl } from '../screens/support/interactions';
import { pressButton } from '../support';

export async function openAddOption(...labels) {
  for (const label of ['Add', ...labels]) await pressButton(label);
}

export async function writeNote({ title = '', body }) {
  await openAddOption('Note');
  await enterText('Title', title);
  await enterText('Note text', body);
}

export async function saveShare(app, share) {
  app.services.incomingShares.deliverShare(share);
  await pressButton('Save');
}

export function waitForReturnToSender(app) {
  return waitFor(() =>
    expect(app.services.incomingShares.getReturnCount()).toBe(1),
  );
}

/** Photos of different colors are not duplicates. */
export async function addPhoto(app, name, color = 'teal') {
  const content = await sharp({
    create: { width: 64, height: 64, channels: 3, background: color },
  })
    .jpeg()
    .toBuffer();
  return app.services.files.addFile({ name, mimeType: 'image/jpeg', content });
}

export function addTextFile(app, name, content = `The content of ${name}`) {
  return app.services.files.addFile({ name, mimeType: 'text/plain', content });
}

/** Waits until the server has `count` items, and returns them in full, oldest first. */
export function waitForItems(user, count) {
  return waitFor(async () => {
    const items = await user.listItems();
    expect(items).toHaveLength(count);
    return Promise.all(items.toReversed().map(({ id }) => user.getItem(id)));
  });
}

export async function readItemFile(user, item) {
  return (await user.api.get(`/v1/items/${item.id}/file`)).data;
}

/** Leaves the account empty, because a deleted save is not refunded. */
export async function exhaustQuota(user) {
  for (let index = 0; index < PLAN_LIMITS.free.savesPerMonth; index++) {
    const item = await user.saveItem({ title: `Note ${index}` });
    await user.api.delete(`/v1/items/${item.id}`);
  }
}

export async function selectSpace(name) {
  await pressButton('Space: Personal');
  await pressControl(new RegExp(name), 'radio');
  await screen.findByRole('button', { name: `Space: ${name}` });
}
