import type { Database } from '../db/database';
import type { Logger } from '../logging/logger';
import type { Clock } from '../time/clock';
import type { BillingConfig } from './config';
import type { StoreClients } from './stores/storeClients';

export interface BillingDependencies {
  config: { billing: BillingConfig };
  database: Database;
  clock: Clock;
  logger: Logger;
  storeClients: StoreClients;
}
