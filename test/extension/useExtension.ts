import { randomUUID } from 'node:crypto';
import express from 'express';
import sql from 'sql-template-tag';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { startHttpServer } from '../../apps/server/src/http/startHttpServer';
import type { TestServer } from '../support/startTestServer';
import { waitUntil } from '../support/waitUntil';
import { launchExtension, type ExtensionBrowser } from './launchExtension';
import { waitForHeading } from '../browser/support/locators';
import { enterPairingCode } from './enterPairingCode';
import { startApiProxy } from './startApiProxy';

export const RECIPE_TITLE = 'Lemon tart recipe';
const RECIPE_PAGE = `<title>${RECIPE_TITLE}</title><p>Bake the pastry blind.</p>`;

/** Runs one Chromium with the built extension for the test file. Each test starts unpaired. */
export function useExtension(server: TestServer) {
  const site = express();
  let siteServer;
  let network;
  let browser: ExtensionBrowser;

  beforeAll(async () => {
    siteServer = await startHttpServer(site, { host: '127.0.0.1', port: 0 });
    network = await startApiProxy(server.url);
    browser = await launchExtension(network.origin);
  });

  afterEach(async () => {
    await closePopup();
    await evaluateInWorker(() => chrome.storage.local.clear());
    network.setState('online');
    // Every test pairs from the same IP address.
    await server.database.execute(sql`DELETE FROM rate_limits`);
  });

  afterAll(async () => {
    await browser.close();
    await Promise.all([network.stop(), siteServer.stop()]);
  });

  async function evaluateInWorker(callback, argument?) {
    const worker = await waitUntil(() => browser.context.serviceWorkers()[0]);
    return worker.evaluate(callback, argument);
  }

  async function closePopup() {
    for (const page of browser.context.pages()) {
      if (page !== browser.tab) await page.close();
    }
  }

  async function clickToolbarButton() {
    await closePopup();
    return browser.clickToolbarButton();
  }

  async function pressShortcut(letter) {
    await closePopup();
    return browser.pressShortcut(letter);
  }

  /** Automation cannot reach Chrome's own menus, so this fires their event. */
  async function clickContextMenu(click) {
    await closePopup();
    return browser.waitForPopup(() =>
      evaluateInWorker(
        async clickData => {
          const [tab] = await chrome.tabs.query({ active: true });
          chrome.contextMenus.onClicked.dispatch(clickData, tab);
        },
        { pageUrl: browser.tab.url(), editable: false, ...click },
      ),
    );
  }

  function getSiteUrl(path, hostname = 'site.example') {
    return `http://${hostname}:${siteServer.port}${path}`;
  }

  async function openPage(html = RECIPE_PAGE) {
    const path = `/${randomUUID()}`;
    site.get(path, (_request, response) => response.send(html));
    await closePopup();
    await browser.tab.goto(getSiteUrl(path));
    return browser.tab;
  }

  return {
    site,
    getSiteUrl,
    getBrowser: () => browser,
    getNetwork: () => network,
    evaluateInWorker,
    clickToolbarButton,
    clickContextMenu,
    pressSaveShortcut: () => pressShortcut('S'),
    pressSearchShortcut: () => pressShortcut('F'),
    openPage,

    async pairNewUser(login?) {
      const user = await server.createUser(login);
      await enterPairingCode(await clickToolbarButton(), user);
      await closePopup();
      return user;
    },

    /** Clips a new page, and returns the popup once it shows `expectedHeading`. */
    async clipPage({ html = RECIPE_PAGE, expectedHeading = 'Saved' } = {}) {
      await openPage(html);
      const popup = await clickToolbarButton();
      await waitForHeading(popup, expectedHeading);
      return popup;
    },
  };
}
