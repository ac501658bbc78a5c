import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium, type Page } from 'playwright-core';
import { buildExtension } from '../../apps/extension/scripts/buildExtension';
import { getLaunchOptions } from '../browser/support/chromium';
import { waitUntil } from '../support/waitUntil';

const ACTION_TIMEOUT_MS = 60_000;
const ALT_MODIFIER = 1;
const SHIFT_MODIFIER = 8;

const CHROMIUM_ARGUMENTS = [
  // Enables the DevTools protocol's Extensions domain.
  '--enable-unsafe-extension-debugging',
  '--host-resolver-rules=MAP *.example 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  // The default headless screen is shorter than the popup.
  '--screen-info={1280x900}',
];

function disablePopupAttachment(): void {
  delete process.env.PW_CHROMIUM_ATTACH_TO_OTHER;
}

/** Builds the extension for `serverOrigin`, and loads it in a new Chromium profile with one tab. */
export async function launchExtension(serverOrigin: string) {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'tuckaway-extension-'),
  );
  await buildExtension({ serverOrigin, outputDirectory });

  // A popup starts as a target of type "other", which Playwright ignores by default.
  process.env.PW_CHROMIUM_ATTACH_TO_OTHER = '1';
  const context = await chromium.launchPersistentContext('', {
    ...getLaunchOptions(CHROMIUM_ARGUMENTS),
    ignoreDefaultArgs: ['--disable-extensions'],
    viewport: null,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const browserSession = await context.browser()?.newBrowserCDPSession();
  const [tab] = context.pages();
  if (!browserSession || !tab)
    throw new Error('Chromium started without a tab.');
  const { id } = await browserSession.send('Extensions.loadUnpacked', {
    path: outputDirectory,
  });
  // The toolbar button works once the service worker has added its listeners.
  const worker = await waitUntil(() => context.serviceWorkers()[0]);
  await waitUntil(() =>
    worker.evaluate("self.serviceWorker?.state === 'activated'"),
  );

  async function waitForPopup(
    openPopup: () => Promise<unknown>,
  ): Promise<Page> {
    const [popup] = await Promise.all([
      context.waitForEvent('page'),
      openPopup(),
    ]);
    return popup;
  }

  const { targetInfos } = await browserSession.send('Target.getTargets', {
    filter: [{ type: 'tab' }],
  });
  const tabTarget = targetInfos.find(({ url }) => url === tab.url());
  if (!tabTarget) throw new Error(`No tab target has the URL ${tab.url()}.`);

  /** Grants `activeTab` and opens the real popup, as a user's click does. */
  const triggerAction = () =>
    browserSession.send('Extensions.triggerAction', {
      id,
      targetId: tabTarget.targetId,
    });

  const tabSession = await context.newCDPSession(tab);

  /** Chromium passes a key on to its shortcuts only with `nativeVirtualKeyCode`, which Playwright omits. */
  const pressAltShift = (letter: string) =>
    tabSession.send('Input.dispatchKeyEvent', {
      type: 'rawKeyDown',
      modifiers: ALT_MODIFIER | SHIFT_MODIFIER,
      key: letter,
      code: `Key${letter}`,
      windowsVirtualKeyCode: letter.charCodeAt(0),
      nativeVirtualKeyCode: letter.charCodeAt(0),
    });

  /** Chrome does the same after 30 s without an event. */
  const stopServiceWorker = async () => {
    const session = await context.newCDPSession(tab);
    const statuses: string[] = [];
    session.on('ServiceWorker.workerVersionUpdated', ({ versions }) =>
      statuses.push(...versions.map(version => version.runningStatus)),
    );
    await session.send('ServiceWorker.enable');
    await session.send('ServiceWorker.stopAllWorkers');
    await waitUntil(() => statuses.includes('stopped'));
    await session.detach();
  };

  return {
    id,
    context,
    tab,
    waitForPopup,
    triggerAction,
    stopServiceWorker,
    clickToolbarButton: () => waitForPopup(triggerAction),
    pressShortcut: (letter: string) =>
      waitForPopup(() => pressAltShift(letter)),
    disablePopupAttachment,
    async close() {
      await context.close();
      disablePopupAttachment();
      await rm(outputDirectory, { recursive: true });
    },
  };
}

export type ExtensionBrowser = Awaited<ReturnType<typeof launchExtension>>;
