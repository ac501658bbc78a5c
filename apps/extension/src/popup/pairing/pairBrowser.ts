import type { BrowserSession, PairBrowserRequest } from '@tuckaway/contract';
import { createHttpClient } from '../../shared/httpClient';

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
  const { data } = await createHttpClient().post<BrowserSession>(
    '/v1/auth/browser-sessions',
    request,
  );
  return data;
}
