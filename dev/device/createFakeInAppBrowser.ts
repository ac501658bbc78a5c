import type { InAppBrowser } from '../../apps/mobile/src/device/inAppBrowser';

interface FakeInAppBrowser extends InAppBrowser {
  openedUrls: string[];
}

export function createFakeInAppBrowser(): FakeInAppBrowser {
  const openedUrls: string[] = [];

  return {
    openedUrls,
    openUrl(url) {
      openedUrls.push(url);
      return Promise.resolve();
    },
  };
}
