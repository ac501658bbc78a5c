import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectOperations } from '../../src/offline/outbox';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export function waitUntilRemoved(text) {
  return waitFor(() => {
    // A failed `expect` would print the element's whole tree at every poll.
    if (screen.queryAllByText(text).length > 0)
      throw new Error(`${text} is still on screen.`);
  });
}

/** Waits until the app has written `text` to its storage. */
export function waitUntilStored(app, text) {
  return waitFor(() =>
    expect(app.storage.getAllValues().join('').includes(text)).toBe(true),
  );
}

export async function listServerTitles(user) {
  return (await user.listItems()).map(item => item.title);
}

/** Waits until the server has exactly `titles`, newest first. */
export function waitForServerTitles(user, titles) {
  return waitFor(async () =>
    expect(await listServerTitles(user)).toEqual(titles),
  );
}

export function waitUntilOutboxEmpty(app) {
  return waitFor(() => expect(selectOperations(app.getState())).toEqual([]));
}
