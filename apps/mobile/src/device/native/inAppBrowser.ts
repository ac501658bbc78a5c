import { openBrowserAsync } from 'expo-web-browser';
import type { InAppBrowser } from '../inAppBrowser';

export const inAppBrowser: InAppBrowser = {
  async openUrl(url) {
    // A URL is stored as it was typed. iOS 16 refuses unescaped characters, and
    // Android matches the scheme in lower case only.
    await openBrowserAsync(new URL(url).href, {
      createTask: false,
      showTitle: true,
    });
  },
};
