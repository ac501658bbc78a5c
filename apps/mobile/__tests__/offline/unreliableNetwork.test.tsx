import { screen } from '@testing-library/react-native';
import { selectCurrentItemsById } from '../../src/items/selectors';
import { selectIsOffline, setReachable } from '../../src/store/connection';
import {
  createUser,
  faults,
  isSaveRequest,
  renderApp,
  saveNote,
  waitForServerTitles,
  waitUntilRemoved,
  waitUntilOutboxEmpty,
} from '../support';

let user, app;

beforeEach(async () => {
  user = await createUser();
  app = await renderApp({ user });
  await screen.findByText('Save your first thing');
});

test('a late reply to a save does not put a ready item back into processing', async () => {
  const delayedReply = app.network.delayReply(isSaveRequest);
  const itemId = await saveNote(app, 'Lentil soup');
  const resumeReply = await delayedReply;
  await screen.findByText('Lentil soup');
  await waitUntilRemoved(/Queued|Sorting/);
  // Stops the live updates, which could correct the status.
  app.setAppState('background');

  resumeReply();

  await waitUntilOutboxEmpty(app);
  expect(selectCurrentItemsById(app.getState()).get(itemId).status).toBe(
    'ready',
  );
});

test("a proxy's web page with status 200 does not confirm a save", async () => {
  const remainingFaults = [faults.respondWithWebPage];
  app.network.intercept(
    request => isSaveRequest(request) && remainingFaults.pop(),
  );

  await saveNote(app, 'Lentil soup');

  await waitForServerTitles(user, ['Lentil soup']);
});

test("a network that fails Android's own check does not count as offline", () => {
  app.network.emitNetInfoState({
    isConnected: true,
    isInternetReachable: false,
  });

  expect(selectIsOffline(app.getState())).toBe(false);
});

test('a change of signal strength does not end an outage of the server', async () => {
  await app.dispatch(setReachable(false));

  app.network.emitNetInfoState({
    isConnected: true,
    isInternetReachable: true,
  });

  expect(selectIsOffline(app.getState())).toBe(true);
});
