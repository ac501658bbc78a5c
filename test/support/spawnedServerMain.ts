// The entry point of a process that spawnServer starts.
import { stopOnSignal } from '../../apps/server/src/startServer';
import { startDevServer } from '../../dev/server/startDevServer';
import { createLoopbackPageFetcher } from './createLoopbackPageFetcher';
import { createPipelineFakes } from './createPipelineFakes';

const server = await startDevServer(process.env, {
  pageFetcher: createLoopbackPageFetcher(),
  ...(process.argv.includes('--real-models') ? {} : createPipelineFakes()),
});
stopOnSignal(server);
process.on('disconnect', () => process.exit(1));
process.send?.('started');
