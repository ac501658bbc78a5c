import { screen } from '@testing-library/react-native';
import {
  renderBookmarkFile,
  renderLink,
  renderNumberedLinks,
} from '../../../../test/fixtures/bookmarks';
import { createUser, faults, pressButton, renderApp } from '../support';
import { pressControl } from '../screens/support/interactions';

async function navigateToImport() {
  await pressControl('Settings', 'tab');
  await pressButton('Import');
  await screen.findByText('What you can import');
}

async function openImport() {
  const user = await createUser();
  const app = await renderApp({ user });
  await navigateToImport();
  return { user, app };
}

async function chooseFile({ services }, content, metadata = {}) {
  const file = services.files.addFile({
    name: 'bookmarks.html',
    mimeType: 'text/html',
    content,
  });
  services.documentPicker.setSelection([{ ...file, ...metadata }]);
  await pressButton('Choose a file');
}

function chooseLinks(app, links) {
  return chooseFile(app, renderBookmarkFile(links));
}

const isUpload = ({ method, url }) =>
  method === 'POST' && url === '/v1/imports';

test('an import ends with its added, duplicate and failed counts', async () => {
  const { user, app } = await openImport();

  await chooseLinks(app, [
    ...renderNumberedLinks(3),
    ...renderNumberedLinks(2),
    renderLink('about:blank'),
  ]);

  expect(await screen.findByLabelText('3 added')).toBeVisible();
  expect(screen.getByLabelText('2 already saved')).toBeVisible();
  expect(screen.getByLabelText('1 failed')).toBeVisible();
  expect(await user.listItems()).toHaveLength(3);
});

test('a failed entry is listed with its line and reason', async () => {
  const { app } = await openImport();
  await chooseLinks(app, [renderLink('about:blank', 'New tab')]);

  await pressButton('See what was left out');

  expect(
    await screen.findByText('Line 3: “about:blank” is not a web address.'),
  ).toBeOnTheScreen();
});

test('the result is still shown after the app restarts', async () => {
  const { app } = await openImport();
  await chooseLinks(app, renderNumberedLinks(3));
  await screen.findByLabelText(/added/);

  await app.restart();
  await navigateToImport();

  expect(await screen.findByLabelText('3 added')).toBeVisible();
});

test('no other file can be chosen during an upload', async () => {
  const { app } = await openImport();
  app.network.intercept(request => isUpload(request) && faults.withholdReply);

  await chooseLinks(app, renderNumberedLinks(1));

  expect(
    await screen.findByRole('progressbar', { name: 'Upload progress' }),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
});

test('a file past the quota shows the numbers and leads to Upgrade', async () => {
  const { app } = await openImport();
  await chooseLinks(app, renderNumberedLinks(41));
  await screen.findByText(/41 new saves, and you have 40 of 40 left/);

  await pressButton('Upgrade');

  expect(await screen.findByText('Room for all your bookmarks')).toBeVisible();
});

test('a file past the quota can be imported after an upgrade, without choosing it again', async () => {
  const { user, app } = await openImport();
  await chooseLinks(app, renderNumberedLinks(41));
  await screen.findByText(/41 new saves/);

  await createUser({ email: user.email, plan: 'pro' });
  await pressButton('Import now');

  expect(await screen.findByLabelText('41 added')).toBeVisible();
});

test('an unknown kind of file is explained, without an offer to try again', async () => {
  const { app } = await openImport();

  await chooseFile(app, 'Dear diary');

  expect(await screen.findByText(/can't read this kind of file/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('an oversized file is refused without an upload', async () => {
  const { app } = await openImport();

  await chooseFile(app, '', { size: 200_000_000 });

  expect(await screen.findByText(/The limit is 100 MB/)).toBeVisible();
  expect(app.network.requests.filter(isUpload)).toEqual([]);
});

test('an upload that lost its connection can be tried again', async () => {
  const { app } = await openImport();
  app.network.intercept(request => isUpload(request) && faults.dropRequest);
  await chooseLinks(app, renderNumberedLinks(2));
  await screen.findByText('Not imported');

  app.network.intercept(null);
  await pressButton('Retry');

  expect(await screen.findByLabelText('2 added')).toBeVisible();
});
