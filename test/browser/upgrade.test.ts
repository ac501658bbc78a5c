import { expect, test } from 'vitest';
import { useTestServer } from '../support/useTestServer';
import { usePreview } from './support/usePreview';

const server = useTestServer();
const preview = usePreview();

test('a purchase in the preview makes the account Pro', async () => {
  const user = await server.createUser();
  const page = await preview.openApp({ apiUrl: server.url, token: user.token });

  await page.getByRole('button', { name: 'Upgrade' }).click();
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await page.getByRole('heading', { name: "You're on Pro" }).waitFor();

  expect((await user.getAccount()).plan).toBe('pro');
});
