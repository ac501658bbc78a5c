import { loadConfig, type Environment } from '../../apps/server/src/config';
import {
  createServices,
  type ServiceOverrides,
} from '../../apps/server/src/services';
import { startServer } from '../../apps/server/src/startServer';
import { createFakePushSender } from '../push/createFakePushSender';
import { createDevApp } from './createDevApp';
import { startStandIns } from './startStandIns';

const DEFAULT_ENVIRONMENT = {
  ENCRYPTION_KEY: '0'.repeat(64),
  EMAIL_FROM: 'Tuckaway <hello@tuckaway.example>',
};

/** Starts the real server with stand-ins for outside services. Tests use it too. */
export async function startDevServer(
  variables: Environment,
  overrides: ServiceOverrides,
) {
  const standIns = await startStandIns(variables);
  const environment = {
    ...DEFAULT_ENVIRONMENT,
    ...standIns.environment,
    ...variables,
  };
  const services = createServices(loadConfig(environment), overrides);
  services.pushSender = createFakePushSender(
    standIns.pushCapture,
    services.pushSender,
  );
  const server = await startServer(services, api =>
    createDevApp(api, services, standIns),
  );

  return {
    url: services.config.publicUrl,
    environment,
    services,
    standIns,
    async stop() {
      await server.stop();
      await standIns.stop();
    },
  };
}
