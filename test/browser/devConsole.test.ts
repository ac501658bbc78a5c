import { beforeEach, expect, it } from 'vitest';
import { PREVIEW_URL } from '../../dev/server/addresses';
import { createApiClient } from '../support/createTestUser';
import { useTestServer } from '../support/useTestServer';
import { getButton } from './support/locators';
import { usePreview } from './support/usePreview';

const EMAIL = 'new@tuckaway.example';

const server = useTestServer();
const { openPhonePage } = usePreview();
let page, user;
beforeEach(async () => {
  user = await server.createUser({ email: EMAIL });
  page = await openPhonePage(`${server.url}/dev`);
});

async function connectChat(channelLabel) {
  await getButton(page, channelLabel).click();
  await getButton(page, EMAIL).click();
  await page.getByText(/^Connected\./).waitFor();
}

it('the Telegram chat likes a saved note through the button of its reply', async () => {
  await connectChat('Telegram');

  await page.getByLabel('Message').fill('Buy stamps');
  await getButton(page, 'Send').click();
  await getButton(page, 'Like').click();
  await getButton(page, '♥ Liked').waitFor();

  expect((await user.listItems())[0]).toMatchObject({
    title: 'Buy stamps',
    source: 'telegram',
    liked: true,
  });
});

it('the WhatsApp chat saves an attached file', async () => {
  await connectChat('WhatsApp');

  await page.locator('input[type=file]').setInputFiles({
    name: 'café.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Menu'),
  });
  await getButton(page, 'Send').click();
  await page.getByText('Saved', { exact: true }).waitFor();

  expect((await user.listItems())[0]).toMatchObject({
    title: 'café.txt',
    source: 'whatsapp',
  });
});

it('a captured email can be opened', async () => {
  await server.api.post('/v1/auth/email-codes', {
    email: 'reader@users.example',
  });

  await page.getByText('To reader@users.example').click();

  expect(
    await page
      .frameLocator('iframe')
      .getByText(/^\s*\d{6}\s*$/)
      .innerText(),
  ).toMatch(/\d{6}/);
});

it('a test login opens the preview with its session', async () => {
  await page
    .context()
    .route(`${PREVIEW_URL}/**`, route => route.fulfill({ body: '' }));

  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, `Open app as ${EMAIL}`).click(),
  ]);

  const { searchParams } = new URL(popup.url());
  const api = createApiClient(
    searchParams.get('apiUrl'),
    searchParams.get('token'),
  );
  expect((await api.get('/v1/me')).data.email).toBe(EMAIL);
});
