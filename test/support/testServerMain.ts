// Runs a test server in its own process, for the phone's Jest tests. It sends
// `{ url, databaseUrl }` to the parent process, and stops when that disconnects.
import { startTestServer } from './startTestServer';

const server = await startTestServer({ hasRealModels: true });
process.on('disconnect', () => void server.stop().then(() => process.exit()));
process.send?.({
  url: server.url,
  databaseUrl: server.services.config.databaseUrl,
});
