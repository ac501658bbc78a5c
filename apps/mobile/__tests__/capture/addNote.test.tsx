import { screen } from '@testing-library/react-native';
import { MAX_TITLE_LENGTH } from '@tuckaway/contract';
import { signOut } from '../../src/session/sessionActions';
import {
  createUser,
  pressButton,
  renderApp,
  signInByEmail,
  waitUntilRemoved,
  waitUntilStored,
} from '../support';
import { openAddOption, waitForItems, writeNote } from './support';

const DRAFT = { title: 'Packing', body: 'Passport and **charger**' };

let user, app;

beforeEach(async () => {
  user = await createUser();
  app = await renderApp({ user });
});

async function storeDraft() {
  await writeNote(DRAFT);
  await waitUntilStored(app, DRAFT.body);
}

async function storeUnreadableDraft() {
  await storeDraft();
  await pressButton('Close');
  app.storage.unreadableDatabase = 'drafts';
}

async function openNoteField() {
  await openAddOption('Note');
  return screen.findByLabelText('Note text');
}

test('a note is saved with its title and its Markdown', async () => {
  await writeNote(DRAFT);

  await pressButton('Save');

  expect(await waitForItems(user, 1)).toMatchObject([
    { kind: 'note', ...DRAFT },
  ]);
});

test('the preview renders the Markdown', async () => {
  await writeNote(DRAFT);

  await pressButton('Preview');

  expect(await screen.findByText('charger')).toHaveStyle({
    fontWeight: 'bold',
  });
});

test('a blank note cannot be saved', async () => {
  await writeNote({ body: ' \n' });

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('an overlong title is refused with the limit', async () => {
  await writeNote({ ...DRAFT, title: 'a'.repeat(MAX_TITLE_LENGTH + 1) });

  await pressButton('Save');

  expect(
    await screen.findByText(
      'The title is too long. Use at most 500 characters.',
    ),
  ).toBeVisible();
});

test('a draft survives closing the editor', async () => {
  await writeNote(DRAFT);

  await pressButton('Close');

  expect(await screen.findByText('Draft kept for later')).toBeOnTheScreen();
  expect(await openNoteField()).toHaveDisplayValue(DRAFT.body);
});

test('a draft survives a restart', async () => {
  await storeDraft();

  await app.restart();

  expect(await openNoteField()).toHaveDisplayValue(DRAFT.body);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(DRAFT.title);
});

test('a draft waits for its account to sign in again', async () => {
  await storeDraft();
  await app.dispatch(signOut());

  await signInByEmail(user.email);

  expect(await openNoteField()).toHaveDisplayValue(DRAFT.body);
});

test('another account does not see the draft', async () => {
  await storeDraft();
  await app.dispatch(signOut());

  await signInByEmail((await createUser()).email);

  expect(await openNoteField()).toHaveDisplayValue('');
});

test('saving clears the draft', async () => {
  await storeDraft();

  await pressButton('Save');

  expect(await openNoteField()).toHaveDisplayValue('');
});

test('a discarded draft does not come back', async () => {
  await storeDraft();

  await pressButton('Discard draft');
  await pressButton('Discard');
  await waitUntilRemoved('Discard this draft?');
  await screen.findByRole('button', { name: 'Save', disabled: true });
  await pressButton('Close');

  expect(await openNoteField()).toHaveDisplayValue('');
});

test('a draft that could not be read is not overwritten', async () => {
  await storeUnreadableDraft();
  await writeNote({ body: 'Something else' });

  app.storage.unreadableDatabase = null;
  await app.restart();

  expect(await openNoteField()).toHaveDisplayValue(DRAFT.body);
});

test('closing asks first when the draft cannot be stored', async () => {
  await storeUnreadableDraft();
  await writeNote({ body: 'Something else' });

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
