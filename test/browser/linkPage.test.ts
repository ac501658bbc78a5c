import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { useTestServer } from '../support/useTestServer';
import { useBrowser } from './support/chromium';

const server = useTestServer();
const getBrowser = useBrowser();

it.each([
  ['light', 'rgb(238, 241, 245)'],
  ['dark', 'rgb(14, 19, 24)'],
])(
  'applies the %s colors under the content security policy',
  async (colorScheme, expectedColor) => {
    const page = await getBrowser().newPage({ colorScheme });

    await page.goto(`${server.url}/item/${randomUUID()}`);

    expect(
      await page.evaluate(
        () => getComputedStyle(document.body).backgroundColor,
      ),
    ).toBe(expectedColor);
  },
);

it('requests nothing but the page itself', async () => {
  const url = `${server.url}/item/${randomUUID()}`;
  const page = await getBrowser().newPage();
  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));

  await page.goto(url);

  expect(requestedUrls).toEqual([url]);
});
