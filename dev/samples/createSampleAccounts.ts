import { listItems } from '../../apps/server/src/items/listItems';
import type { Services } from '../../apps/server/src/services';
import { createTestLogin } from '../server/createTestLogin';
import { loadSampleItems } from './loadSampleItems';
import { loadSampleReminders } from './loadSampleReminders';
import { loadSampleSpace } from './loadSampleSpace';

export const SAMPLE_ACCOUNT_EMAIL = 'sample@tuckaway.example';
export const EMPTY_ACCOUNT_EMAIL = 'new@tuckaway.example';

/** Creates an empty free account, and a Pro account that gets the samples while it has no items. */
export async function createSampleAccounts(services: Services): Promise<void> {
  await createTestLogin(services, { email: EMPTY_ACCOUNT_EMAIL });
  const { user } = await createTestLogin(services, {
    email: SAMPLE_ACCOUNT_EMAIL,
    plan: 'pro',
  });
  const { items } = await listItems(services.database, user.id, { limit: 1 });
  if (items.length > 0) return;
  await loadSampleItems(services, user.id);
  await loadSampleReminders(services, user.id);
  await loadSampleSpace(services, user.id);
}
