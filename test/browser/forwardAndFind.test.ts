import { expect, test } from 'vitest';
import { drawScreenshot } from '../../dev/samples/drawFiles';
import { loadSampleItems } from '../../dev/samples/loadSampleItems';
import { serveSampleLinks } from '../../dev/samples/serveSampleLinks';
import { createTestChat } from '../support/createTestChat';
import { useTestServer } from '../support/useTestServer';
import { useTestSites } from '../support/useTestSites';
import { waitUntil } from '../support/waitUntil';
import { getButton } from './support/locators';
import { usePreview } from './support/usePreview';

/** The real models process about 40 sample items first. */
const TEST_TIMEOUT_MS = 400_000;

const RECIPE_URL = 'https://kitchen.example/five-minute-guacamole';
const RECIPE_TITLE = 'Five-minute guacamole';
/** The word "avocado" is not on this page. */
const RECIPE_PAGE = `<!doctype html>
  <title>${RECIPE_TITLE}</title>
  <article>
    <h1>${RECIPE_TITLE}</h1>
    <p>The only dip recipe you need. Mash with lime juice, red onion, coriander and salt.</p>
    <p>Stir in a chopped tomato and a green chilli, and serve with tortilla chips.</p>
  </article>`;

const sites = useTestSites();
const server = useTestServer({
  hasRealModels: true,
  pageFetcher: sites.pageFetcher,
});
const preview = usePreview();

async function createUserWithSamples() {
  const user = await server.createUser({ plan: 'pro' });
  serveSampleLinks(sites);
  await loadSampleItems(server.services, user.id);
  await waitUntil(
    async () => (await user.listItems({ status: 'processing' })).length === 0,
    TEST_TIMEOUT_MS,
  );
  return user;
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

async function signInByEmail(page, email) {
  await getButton(page, 'Continue with email').click();
  await page.getByLabel('Email address').fill(email);
  await getButton(page, 'Send code').click();
  const { text } = await waitUntil(async () => {
    const { data } = await server.api.get('/dev/sent-messages');
    return data.emails.find(({ to }) => to === email);
  });
  await page.getByLabel('6-digit code').fill(text.match(/\b\d{6}\b/)[0]);
}

async function linkTelegram(page) {
  const chat = createTestChat(server, 'telegram');
  await openTab(page, 'Settings');
  await getButton(page, /^Save from chat/).click();
  await getButton(page, 'Connect Telegram').click();
  await chat.requestReply(
    await page.getByText(/^[A-Z\d]{4}-[A-Z\d]{4}$/).innerText(),
  );
  await page.getByLabel('Telegram: Connected').waitFor();
  await getButton(page, 'Back').click();
  return chat;
}

async function forwardRecipeAndScreenshot(chat) {
  sites.serve(RECIPE_URL, { body: RECIPE_PAGE });
  expect(await chat.requestReply(RECIPE_URL)).toMatch(/^Saved/);

  const screenshot = await drawScreenshot('Tempo run', [
    'Warm up: 2 km easy jog',
    '6 km at race pace',
    'Cool down and stretch',
  ]);
  await chat.sendFiles([
    new File([screenshot], 'screenshot.png', { type: 'image/png' }),
  ]);
  expect(await chat.readReply()).toMatch(/^Saved/);
}

/** Opens the row that shows `categoryName` on Home, and finds the item's tags on its screen. */
async function expectSortedAndTagged(page, user, { title, categoryName }) {
  await getButton(page, new RegExp(`^${title} ${categoryName} ·`)).click();
  const { tags } = (await user.listItems()).find(item => item.title === title);
  expect(tags).not.toEqual([]);
  for (const tag of tags) {
    await page
      .getByText(tag, { exact: true })
      .filter({ visible: true })
      .waitFor();
  }
  await getButton(page, 'Back').click();
}

async function searchLikedTelegramSaves(page, query) {
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill(query);
  await page
    .getByRole('heading', { name: /results?$|Closest saves/ })
    .first()
    .waitFor();
  await getButton(page, /^Liked, /).click();
  await getButton(page, 'Source').click();
  const filteredResponse = page.waitForResponse(
    response =>
      response.request().method() === 'GET' &&
      /source=telegram.*liked=true/.test(response.url()),
  );
  await page.getByRole('checkbox', { name: /^Telegram/ }).click();
  await filteredResponse;
  await getButton(page, 'Done').click();
  await getButton(page, 'Done').waitFor({ state: 'detached' });
}

test(
  'a recipe forwarded through Telegram is found by meaning, source and liked status',
  async () => {
    const user = await createUserWithSamples();
    const page = await preview.openApp({ apiUrl: server.url });

    await signInByEmail(page, user.email);
    await forwardRecipeAndScreenshot(await linkTelegram(page));

    await openTab(page, 'Home');
    await expectSortedAndTagged(page, user, {
      title: RECIPE_TITLE,
      categoryName: 'Recipes',
    });
    await expectSortedAndTagged(page, user, {
      title: 'Tempo run',
      categoryName: 'Fitness',
    });
    await getButton(page, `Like ${RECIPE_TITLE}`).click();

    await searchLikedTelegramSaves(page, 'that avocado recipe');

    await getButton(page, `Unlike ${RECIPE_TITLE}`).waitFor();
    expect(await getButton(page, /^Like /).count()).toBe(0);
  },
  TEST_TIMEOUT_MS,
);
