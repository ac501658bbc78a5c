import { MAX_TEXT_LENGTH } from '@tuckaway/contract';
import { expect, test } from 'vitest';
import { waitForHeading } from '../../../test/browser/support/locators';
import { useExtension } from '../../../test/extension/useExtension';
import { useTestServer } from '../../../test/support/useTestServer';

const server = useTestServer();
const extension = useExtension(server);

const PARAGRAPH = 'The harbour was rebuilt in stone, and the ferries returned. '
  .repeat(8)
  .trim();

async function clipHtml(html) {
  const user = await extension.pairNewUser();
  await extension.clipPage({ html });
  const [{ id }] = await user.listItems();
  return user.getItem(id);
}

function getLatestSaveRequest() {
  return JSON.parse(
    extension
      .getNetwork()
      .requestBodies.findLast(body => body.includes('savedVia')),
  );
}

test('an article is sent without its surroundings', async () => {
  const item = await clipHtml(`<nav>Home</nav><aside>Buy now</aside>
    <article><p>${PARAGRAPH}</p><p>${PARAGRAPH}</p></article><footer>Imprint</footer>`);

  expect(item.pageText).toBe(`${PARAGRAPH}\n\n${PARAGRAPH}`);
});

test('an article behind a cookie dialog is sent', async () => {
  const item = await clipHtml(`<div role="dialog">We use cookies</div>
    <div aria-hidden="true"><article><p>${PARAGRAPH}</p><p>${PARAGRAPH}</p></article></div>`);

  expect(item.pageText).toContain(PARAGRAPH);
});

test('blocks and cells are separated, and inline elements are not', async () => {
  const item = await clipHtml(
    '<div>Sour<b>dough</b>\nloaf</div><table><tr><td>Flour</td><td>500 g</td></tr></table>',
  );

  expect(item.pageText).toBe('Sourdough loaf\n\nFlour 500 g');
});

test('hidden text and scripts are not sent', async () => {
  const item = await clipHtml(
    '<p>Shown</p><p hidden>Hidden</p><p style="visibility: hidden">Invisible</p><script>// Code</script>',
  );

  expect(item.pageText).toBe('Shown');
});

test('text in an open shadow tree is sent in its displayed order', async () => {
  const item = await clipHtml(
    '<div><template shadowrootmode="open"><p>First</p><slot></slot></template><p>Second</p></div>',
  );

  expect(item.pageText).toBe('First\n\nSecond');
});

test('form values are never sent', async () => {
  await extension.pairNewUser();
  const tab = await extension.openPage(`<p>Checkout</p>
    <input value="secret-default"><input type="hidden" value="secret-hidden">
    <input type="password"><textarea>secret-textarea</textarea>
    <select><option>secret-option</option></select><output>secret-output</output>
    <div contenteditable><p>secret-draft</p></div><div role="textbox">secret-widget</div>
    <div><template shadowrootmode="open"><textarea>secret-shadow</textarea></template></div>`);
  await tab.locator('[type=password]').fill('secret-typed');

  await waitForHeading(await extension.clickToolbarButton(), 'Saved');

  expect(getLatestSaveRequest().pageText).toBe('Checkout');
  expect(extension.getNetwork().requestBodies.join()).not.toContain('secret');
});

test('the preview image is sent as an absolute URL', async () => {
  await clipHtml('<meta property="og:image" content="/cover.png"><p>Text</p>');

  expect(getLatestSaveRequest().previewImageUrl).toBe(
    extension.getSiteUrl('/cover.png'),
  );
});

test('a preview image that is not on the web is left out', async () => {
  await clipHtml(
    '<meta property="og:image" content="data:image/png;base64,AAAA"><p>Text</p>',
  );

  expect(getLatestSaveRequest()).not.toHaveProperty('previewImageUrl');
});

test('text past the limit is truncated, not refused', async () => {
  const item = await clipHtml(`<div>${PARAGRAPH}</div>`.repeat(2200));

  expect(item.pageText.length).toBeCloseTo(MAX_TEXT_LENGTH, -1);
});

test('before the user acts, the extension can neither see nor script a tab', async () => {
  await extension.pairNewUser();
  await extension
    .getBrowser()
    .tab.goto(extension.getSiteUrl('/', 'unclipped.example'));

  const access = await extension.evaluateInWorker(async () => {
    const [{ id, url, title }] = await chrome.tabs.query({ active: true });
    const [injection] = await Promise.allSettled([
      chrome.scripting.executeScript({
        target: { tabId: id },
        files: ['readPage.js'],
      }),
    ]);
    return { url, title, injectionStatus: injection.status };
  });

  expect(access).toEqual({ injectionStatus: 'rejected' });
});
