import type { Database } from '../db/database';
import type { Logger } from '../logging/logger';
import type { Clock } from '../time/clock';
import type { IdentityClients } from './providers/identityClients';

export interface IdentityDependencies {
  config: { encryptionKey: Buffer };
  database: Database;
  clock: Clock;
  logger: Logger;
  identityClients: IdentityClients;
}
