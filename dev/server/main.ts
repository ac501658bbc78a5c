import { fileURLToPath } from 'node:url';
import createPrettyStream from 'pino-pretty';
import { createLogger } from '../../apps/server/src/logging/logger';
import { exitWithError } from '../../apps/server/src/logging/StartupError';
import { createPageFetcher } from '../../apps/server/src/pipeline/extraction/pages/createPageFetcher';
import type { PageFetcher } from '../../apps/server/src/pipeline/extraction/pages/pageFetcher';
import { stopOnSignal } from '../../apps/server/src/startServer';
import { buildDevExtension } from '../buildDevExtension';
import { startTelegramPolling } from '../chat/startTelegramPolling';
import { createSampleAccounts } from '../samples/createSampleAccounts';
import { findSampleLink, serveSampleLinks } from '../samples/serveSampleLinks';
import { createFakeSites } from '../sites/createFakeSites';
import { API_URL, METRO_PORT, PREVIEW_URL } from './addresses';
import {
  createDatabaseIfMissing,
  getDatabaseName,
  getDatabaseUrl,
} from './databases';
import { startDevServer } from './startDevServer';

/** Serves the samples and all `.example` hosts locally, and fetches any other URL. */
async function startPageFetcher(): Promise<PageFetcher> {
  const sites = createFakeSites();
  serveSampleLinks(sites);
  await sites.start();
  const realFetcher = createPageFetcher({ allowLoopback: true });
  return {
    fetchUrl(url, maxBytes) {
      const isSample =
        new URL(url).hostname.endsWith('.example') ||
        findSampleLink(url) !== undefined;
      return (isSample ? sites.pageFetcher : realFetcher).fetchUrl(
        url,
        maxBytes,
      );
    },
  };
}

try {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const server = await startDevServer(
    {
      PUBLIC_URL: API_URL,
      APP_STORE_URL: 'https://apps.example/tuckaway',
      PLAY_STORE_URL: 'https://play.example/tuckaway',
      FILE_DIRECTORY: fileURLToPath(
        new URL(`../../.data/${getDatabaseName(databaseUrl)}`, import.meta.url),
      ),
      ...process.env,
      DATABASE_URL: databaseUrl,
    },
    {
      logger: createLogger(
        process.env.LOG_LEVEL ?? 'warn',
        createPrettyStream(),
      ),
      pageFetcher: await startPageFetcher(),
    },
  );
  const { telegram } = server.services.config.agent;
  const polling =
    process.env.TELEGRAM_BOT_TOKEN && telegram
      ? await startTelegramPolling(server.services, telegram)
      : undefined;
  stopOnSignal({
    async stop() {
      await polling?.stop();
      await server.stop();
    },
  });
  await createSampleAccounts(server.services);
  const extensionDirectory = await buildDevExtension();

  console.log(`
Tuckaway is running. Ctrl-C stops it.
  Console (test logins, chat, email)  ${API_URL}/dev
  Phone app in the browser            ${PREVIEW_URL}
  Chrome extension (Load unpacked)    ${extensionDirectory}
  API                                 ${API_URL}
  Metro, for a phone                  port ${METRO_PORT}
`);
} catch (error) {
  exitWithError(error);
}
