import { screen } from '@testing-library/react-native';
import { MAX_IMPORT_ITEM_COUNT } from '@tuckaway/contract';
import { readZip } from '../../../../test/fixtures/zipFiles';
import { pressControl } from '../screens/support/interactions';
import { createUser, faults, pressButton, renderApp } from '../support';

async function openExport(notes = [{ title: 'Packing list' }]) {
  const user = await createUser();
  for (const note of notes) await user.saveItem(note);
  const app = await renderApp({ user });
  await pressControl('Settings', 'tab');
  await pressButton('Export');
  return app;
}

function interceptDownload(app, fault) {
  app.network.intercept(({ url }) => url === '/v1/export' && fault);
}

test('the screen says how many saves the export holds', async () => {
  await openExport();

  expect(await screen.findByText('1 save')).toBeVisible();
});

test('the export is downloaded and handed to the share sheet', async () => {
  const { services } = await openExport();

  await pressButton('Export my saves');
  await screen.findByText(/Your export is ready/);

  const [file] = services.shareSheet.sharedFiles;
  const contentByPath = await readZip(services.files.readFile(file.uri));
  expect(file.name).toMatch(/^tuckaway-\d{4}-\d\d-\d\d\.zip$/);
  expect(String(contentByPath['items.jsonl'])).toContain('Packing list');
});

test('the same file can be shared again', async () => {
  const { services } = await openExport();
  await pressButton('Export my saves');

  await pressButton('Save or send the file');

  const [file] = services.shareSheet.sharedFiles;
  expect(services.shareSheet.sharedFiles).toEqual([file, file]);
});

test('a failed download is reported, and nothing is shared', async () => {
  const app = await openExport();
  interceptDownload(app, faults.dropRequest);

  await pressButton('Export my saves');

  expect(await screen.findByText(/couldn't be downloaded/)).toBeVisible();
  expect(app.services.shareSheet.sharedFiles).toEqual([]);
});

test('cancelling a download is silent', async () => {
  const app = await openExport();
  interceptDownload(app, faults.withholdReply);
  await pressButton('Export my saves');

  await pressButton('Cancel');

  expect(
    await screen.findByRole('button', { name: 'Export my saves' }),
  ).toBeEnabled();
  expect(screen.queryByText(/couldn't be downloaded/)).toBeNull();
});

test('an empty account is offered the import instead', async () => {
  await openExport([]);

  await pressButton('Import bookmarks');

  expect(await screen.findByText('What you can import')).toBeVisible();
});

test('an export within the import limits is described as importable', async () => {
  await openExport();

  expect(await screen.findByText(/You can import/)).toBeVisible();
});

test('an export over the import limits is described as too large instead', async () => {
  const app = await renderApp({ user: await createUser() });
  const summary = {
    fileName: 'tuckaway.zip',
    itemCount: MAX_IMPORT_ITEM_COUNT + 1,
    fileCount: 0,
    fileByteCount: 0,
  };
  const sendSummary = (_request, response) =>
    response
      .writeHead(200, { 'Content-Type': 'application/json' })
      .end(JSON.stringify(summary));
  app.network.intercept(
    ({ url }) => url === '/v1/export/summary' && sendSummary,
  );

  await pressControl('Settings', 'tab');
  await pressButton('Export');

  expect(await screen.findByText(/too large to import/)).toBeVisible();
  expect(screen.queryByText(/You can import/)).toBeNull();
});
