import { expect, it } from 'vitest';
import { useTestServer } from '../support/useTestServer';
import { usePreview } from './support/usePreview';

const server = useTestServer();
const preview = usePreview();

it.each(['Apple', 'Google'])(
  'signs in through the consent page of the %s stand-in',
  async providerName => {
    const page = await preview.openApp({ apiUrl: server.url });

    await page.getByText(`Continue with ${providerName}`).click();
    await page
      .frameLocator('iframe')
      .getByRole('button', { name: 'Continue' })
      .click();

    expect(await page.getByText('saves this month').innerText()).toContain(
      '0 / 40',
    );
  },
);
