import { expect, it } from 'vitest';
import { useTestServer } from '../support/useTestServer';
import { waitUntil } from '../support/waitUntil';
import { usePreview } from './support/usePreview';

const server = useTestServer();
const preview = usePreview();

it("saves a file that the preview's share simulator sends", async () => {
  const user = await server.createUser();
  const page = await preview.openApp({
    apiUrl: server.url,
    token: user.token,
    path: '/share.html',
  });
  const app = page.frameLocator('iframe');
  await app.getByText('Save your first thing').waitFor();

  await page.getByLabel('Files').setInputFiles({
    name: 'lease.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Rent is due monthly.'),
  });
  await page.getByRole('button', { name: 'Share' }).click();
  await app.getByRole('button', { name: 'Save', exact: true }).click();

  const item = await waitUntil(async () => (await user.listItems())[0]);
  expect(item).toMatchObject({ kind: 'document', savedVia: 'share' });
});
