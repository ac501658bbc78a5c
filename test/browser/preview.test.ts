import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/useTestServer';
import { usePreview } from './support/usePreview';

const server = useTestServer();
const preview = usePreview();

describe('a test login in the preview', () => {
  it('opens the linked item and leaves no token in the address', async () => {
    const user = await server.createUser();
    const item = await user.saveProcessedItem({
      title: 'Packing list',
      body: 'Passport and charger',
    });

    const page = await preview.openApp({
      apiUrl: server.url,
      token: user.token,
      path: `/item/${item.id}`,
    });

    await page.getByText('Passport and charger').waitFor();
    expect(page.url()).not.toContain(user.token);
  });

  it('stays signed in after a reload', async () => {
    const { token } = await server.createUser();
    const page = await preview.openApp({ apiUrl: server.url, token });

    await page.reload();

    expect(await page.getByText('saves this month').innerText()).toContain(
      '0 / 40',
    );
  });
});
