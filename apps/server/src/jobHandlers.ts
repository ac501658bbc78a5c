import { createAccountDeletionJobHandlers } from './accountDeletion/jobHandlers';
import { createAgentJobHandlers } from './agent/jobHandlers';
import { createBillingJobHandlers } from './billing/jobHandlers';
import { createExpiredDataJobHandlers } from './expiredData/jobHandlers';
import { createFileCleanupJobHandlers } from './fileCleanup/jobHandlers';
import { createFileJobHandlers } from './files/jobHandlers';
import { createIdentityJobHandlers } from './identity/jobHandlers';
import { createImportJobHandlers } from './imports/jobHandlers';
import type { JobHandler } from './jobs/job';
import { createPipelineJobHandlers } from './pipeline/jobHandlers';
import { createReminderJobHandlers } from './reminders/jobHandlers';
import { createSearchJobHandlers } from './search/jobHandlers';
import type { Services } from './services';
import { createSpaceDeletionJobHandlers } from './spaces/deletion/jobHandlers';
import { createMovedItemJobHandlers } from './spaces/moving/jobHandlers';

export function createJobHandlers(services: Services): JobHandler[] {
  return [
    ...createExpiredDataJobHandlers(services),
    ...createFileJobHandlers(services),
    ...createFileCleanupJobHandlers(services),
    ...createBillingJobHandlers(services),
    ...createAccountDeletionJobHandlers(services),
    ...createIdentityJobHandlers(services),
    ...createSpaceDeletionJobHandlers(services),
    ...createMovedItemJobHandlers(services),
    ...createAgentJobHandlers(services),
    ...createImportJobHandlers(services),
    ...createPipelineJobHandlers(services),
    ...createSearchJobHandlers(services),
    ...createReminderJobHandlers(services),
  ];
}
