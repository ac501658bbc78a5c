import { expect, test } from 'vitest';
import { waitForHeading } from './support/locators';
import { useExtension } from '../extension/useExtension';
import { useTestServer } from '../support/useTestServer';
import { usePreview } from './support/usePreview';

const TITLE = 'Sunday lentil soup';
const SESSION_COOKIE = 'session=member';
const RECIPE_TEXT =
  'A warming recipe. Fry the onion and garlic, add red lentils and stock, simmer, and season with asafoetida.';
const RECIPE_PAGE = `<title>${TITLE}</title><main></main>
  <script type="module">
    document.querySelector('main').textContent = await (await fetch('/members/text')).text();
  </script>`;

const server = useTestServer({ hasRealModels: true });
const extension = useExtension(server);
const preview = usePreview();

extension.site
  .get('/login', (_request, response) =>
    response.set('Set-Cookie', SESSION_COOKIE).redirect('/members/soup'),
  )
  .use('/members', (request, response, next) =>
    request.headers.cookie === SESSION_COOKIE
      ? next()
      : response.sendStatus(401),
  )
  .get('/members/soup', (_request, response) => response.send(RECIPE_PAGE))
  .get('/members/text', (_request, response) => response.send(RECIPE_TEXT));

async function pairThroughSettings(phone) {
  await phone.getByRole('tab', { name: 'Settings' }).click();
  await phone.getByRole('button', { name: 'Browser extension' }).click();
  await phone.getByRole('button', { name: 'Get a pairing code' }).click();
  const code = await phone.getByText(/^[A-Z\d]{4}-[A-Z\d]{4}$/).innerText();

  const popup = await extension.clickToolbarButton();
  await popup.getByLabel('Pairing code').fill(code);
  await popup.getByRole('button', { name: 'Pair this browser' }).click();
  await popup.getByRole('searchbox').waitFor();

  await phone.getByText(/^Chrome.* is paired\.$/).waitFor();
  await phone.getByRole('button', { name: 'Back' }).click();
}

test('a clip of a script-rendered page behind a login is found on the phone by a word of its text', async () => {
  const user = await server.createUser();
  const phone = await preview.openApp({
    apiUrl: server.url,
    token: user.token,
  });
  await pairThroughSettings(phone);

  // The server reaches 127.0.0.1 too, but without the cookie.
  const { tab } = extension.getBrowser();
  await tab.goto(extension.getSiteUrl('/login', '127.0.0.1'));
  await tab.getByText(RECIPE_TEXT).waitFor();
  await waitForHeading(await extension.clickToolbarButton(), 'Saved');

  const [item] = await user.listItems();
  expect(await user.waitUntilProcessed(item.id)).toMatchObject({
    status: 'ready',
    categoryName: 'Recipes',
    isUnreadable: false,
  });

  await phone.getByRole('tab', { name: 'Search' }).click();
  await phone.getByRole('searchbox').fill('asafoetida');
  await phone.getByRole('heading', { name: '1 result' }).waitFor();
  await phone
    .getByRole('button', { name: new RegExp(`^${TITLE}.*asafoetida`) })
    .waitFor();
});
