import type { Page } from 'playwright-core';
import { expect, inject, onTestFinished } from 'vitest';
import { useBrowser } from './chromium';

const PHONE_VIEWPORT = { width: 390, height: 844 };
// Long enough for the real models on a loaded two-core machine.
const ACTION_TIMEOUT_MS = 60_000;

interface PreviewOptions {
  apiUrl: string;
  /** Omitted: the app starts signed out. */
  token?: string;
  /** A deep link's path, such as `/item/<id>`. */
  path?: string;
}

export function usePreview() {
  const getBrowser = useBrowser();

  /** The page closes with the test, and an uncaught error in it fails the test. */
  async function openPhonePage(url: string): Promise<Page> {
    const page = await getBrowser().newPage({
      viewport: PHONE_VIEWPORT,
      permissions: ['camera', 'clipboard-read', 'clipboard-write'],
    });
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    onTestFinished(async () => {
      await page.close();
      expect(uncaughtErrors).toEqual([]);
    });

    await page.goto(url);
    return page;
  }

  function openApp({ apiUrl, token, path = '/' }: PreviewOptions) {
    const url = new URL(path, inject('previewUrl'));
    url.searchParams.set('apiUrl', apiUrl);
    if (token) url.searchParams.set('token', token);
    return openPhonePage(url.href);
  }

  return { openApp, openPhonePage };
}
