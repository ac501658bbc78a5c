import { screen } from '@testing-library/react-native';
import { waitForItems } from '../capture/support';
import {
  enterText,
  expectStoredItem,
  openNewItem,
} from '../screens/support/interactions';
import { faults, pressButton, waitUntilStored } from '../support';

const NOTE = { title: 'Lemon pasta', body: 'Spaghetti with basil.' };
const EDITED_BODY = 'Double the garlic.';
const FAILURE_NOTICE = /^Your edit of “Lemon pasta” is only on this phone/;
const SERVER_ERROR = faults.respondWithError('internal_error', 'It failed.');
const REFUSAL = faults.respondWithError('forbidden', 'Not allowed.');

let user, item, app;

beforeEach(async () => {
  ({ user, item, app } = await openNewItem(NOTE));
});

async function editField(label, text) {
  await pressButton('Edit');
  await enterText(label, text);
  await pressButton('Save');
}

async function failEdit(fault) {
  app.network.intercept(({ method }) => method === 'PATCH' && fault);
  await editField('Note', EDITED_BODY);
  await screen.findByText(FAILURE_NOTICE);
  app.network.intercept(null);
}

test('an edit that keeps failing is sent after a restart with no user action', async () => {
  await failEdit(SERVER_ERROR);

  await app.restart();

  await expectStoredItem(user, item, { body: EDITED_BODY });
});

test('Retry sends a failed edit', async () => {
  await failEdit(SERVER_ERROR);

  await pressButton('Retry');

  await expectStoredItem(user, item, { body: EDITED_BODY });
});

test('a refused edit keeps its text on screen', async () => {
  await failEdit(REFUSAL);

  expect(screen.getByText(EDITED_BODY)).toBeVisible();
});

test('Home shows a refused edit and its reason after a restart', async () => {
  await failEdit(REFUSAL);
  await waitUntilStored(app, 'Not allowed.');

  await app.restart();

  expect(await screen.findByText(FAILURE_NOTICE)).toHaveTextContent(
    /Not allowed\.$/,
  );
});

test('a refused edit does not block a like of the same item', async () => {
  await failEdit(REFUSAL);

  await pressButton('Like Lemon pasta');

  await expectStoredItem(user, item, { liked: true });
});

test('a later edit is sent together with the failed one', async () => {
  await failEdit(REFUSAL);

  await editField('Title', 'Friday pasta');

  await expectStoredItem(user, item, {
    title: 'Friday pasta',
    body: EDITED_BODY,
  });
});

test('an edit made during the request for an earlier one is also sent', async () => {
  const delayedRequest = app.network.delayRequest(
    ({ method }) => method === 'PATCH',
  );
  await editField('Note', 'First edit');
  const resumeRequest = await delayedRequest;
  await editField('Note', 'Second edit');
  await screen.findByText('Second edit');

  resumeRequest();

  await expectStoredItem(user, item, { body: 'Second edit' });
});

test('discarding a refused edit shows the stored text again', async () => {
  await failEdit(REFUSAL);

  await pressButton('Discard');
  await pressButton('Discard edit');

  expect(await screen.findByText(NOTE.body)).toBeVisible();
});

test('text typed while the item is deleted elsewhere can be saved as a note', async () => {
  await pressButton('Edit');
  await enterText('Note', EDITED_BODY);
  await user.api.delete(`/v1/items/${item.id}`);
  await screen.findByText('Not found', { includeHiddenElements: true });
  await pressButton('Save');
  await screen.findByText('Not found');
  await pressButton('Back');

  await pressButton('Save as note');

  expect(await waitForItems(user, 1)).toMatchObject([
    { title: NOTE.title, body: EDITED_BODY },
  ]);
});

test('an edit that cannot be written to disk is reported', async () => {
  app.storage.unwritableDatabase = 'outbox';

  await editField('Note', EDITED_BODY);

  expect(
    await screen.findByText(/^Couldn't store that change/),
  ).toBeOnTheScreen();
});
