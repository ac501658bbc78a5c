import { assertEncryptedTransport, loadConfig } from './config';
import { exitWithError } from './logging/StartupError';
import { createServices } from './services';
import { startServer, stopOnSignal } from './startServer';

try {
  const config = loadConfig(process.env);
  assertEncryptedTransport(config);
  stopOnSignal(await startServer(createServices(config)));
} catch (error) {
  exitWithError(error);
}
