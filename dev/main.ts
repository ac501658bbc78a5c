import concurrently from 'concurrently';
import { migrateDatabase } from '../apps/server/src/db/migrateDatabase';
import { createLogger } from '../apps/server/src/logging/logger';
import { exitWithError } from '../apps/server/src/logging/StartupError';
import { API_URL, METRO_PORT, PREVIEW_PORT } from './server/addresses';
import { createDatabaseIfMissing, getDatabaseUrl } from './server/databases';

// Keeps Expo's command line from contacting its servers and from editing files.
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

// Done before any process starts, so that a set-up fault is the only output.
try {
  await createDatabaseIfMissing(getDatabaseUrl());
  await migrateDatabase(getDatabaseUrl(), createLogger('silent'));
} catch (error) {
  exitWithError(error);
}

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'node --import ./dev/registerTypeScript.js dev/server/main.ts',
    },
    {
      name: 'metro',
      command: `expo start dev/mobile --port ${METRO_PORT} ${process.env.HOST ? '' : '--localhost'}`,
      env: EXPO_ENVIRONMENT,
    },
    {
      name: 'preview',
      command: `expo start dev/preview --web --port ${PREVIEW_PORT} --localhost`,
      env: {
        ...EXPO_ENVIRONMENT,
        BROWSER: 'none',
        EXPO_PUBLIC_API_URL: API_URL,
      },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

// The failed process has already printed its error.
await result.catch(() => process.exit(1));
