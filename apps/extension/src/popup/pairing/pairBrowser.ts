import type { BrowserSession, PairBrowserRequest } from '@tuckaway/contract';
import { createApiClient } from '../../shared/apiClient';

const BROWSER_NAMES: Record<string, string> = {
  mac: 'Chrome on macOS',
  win: 'Chrome on Windows',
  linux: 'Chrome on Linux',
  cros: 'Chrome on ChromeOS',
};

export async function pairBrowser(code: string): Promise<BrowserSession> {
  const { os } = await chrome.runtime.getPlatformInfo();
  const request: PairBrowserRequest = {
    code,
    browserName: BROWSER_NAMES[os] ?? 'Chrome',
  };
  return createApiClient().fetchJson('/v1/auth/browser-sessions', {
    method: 'POST',
    body: request,
  });
}
