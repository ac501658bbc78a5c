import { access, constants, mkdir } from 'node:fs/promises';
import type { Express } from 'express';
import { createApp } from './app';
import { startChangeFeed } from './changes/changeFeed';
import { migrateDatabase } from './db/migrateDatabase';
import { startHttpServer } from './http/startHttpServer';
import { createJobHandlers } from './jobHandlers';
import { startWorker } from './jobs/startWorker';
import { exitWithError, StartupError } from './logging/StartupError';
import { loadQueryModel } from './search/queryEmbedding';
import { closeServices, type Services } from './services';

interface Server {
  /** Lets running requests and jobs finish, then closes the services. */
  stop(): Promise<void>;
}

/** Lets an entry point serve its own routes beside the API's. */
type WrapApp = (app: Express) => Express;

async function prepareFileDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new StartupError(
      `FILE_DIRECTORY must be a writable directory (${String(error)}).`,
    );
  }
}

async function startApi(services: Services, wrapApp: WrapApp): Promise<Server> {
  await loadQueryModel(services);
  const changeFeed = startChangeFeed(
    services.config.databaseUrl,
    services.logger,
  );
  const httpServer = await startHttpServer(
    wrapApp(createApp(services, changeFeed)),
    services.config,
  );
  return {
    async stop() {
      await Promise.all([httpServer.stop(), changeFeed.stop()]);
    },
  };
}

/** Migrates the database, then starts the API, the worker or both, as `config.role` says. */
export async function startServer(
  services: Services,
  wrapApp: WrapApp = app => app,
): Promise<Server> {
  const { config, logger } = services;
  await prepareFileDirectory(config.fileDirectory);
  await migrateDatabase(config.databaseUrl, logger);

  const api =
    config.role === 'worker' ? undefined : await startApi(services, wrapApp);
  const worker =
    config.role === 'api'
      ? undefined
      : await startWorker(services, createJobHandlers(services));
  logger.info(
    { role: config.role, port: api && config.port },
    'Server started',
  );

  return {
    async stop() {
      await Promise.all([api?.stop(), worker?.stop()]);
      await closeServices(services);
      logger.info('Server stopped');
    },
  };
}

/** Stops `server` at the first SIGINT or SIGTERM, then exits. */
export function stopOnSignal(server: Server): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= server.stop().then(() => process.exit(0), exitWithError);
    });
  }
}
