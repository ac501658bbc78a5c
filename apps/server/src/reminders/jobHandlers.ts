import { handleWhatsAppFailureJob } from '../agent/jobs';
import { createJobHandler, type JobHandler } from '../jobs/job';
import { deliverReminder } from './delivery/deliverReminder';
import { sendFallbackEmail } from './delivery/fallbackEmail';
import { handleWhatsAppFailure } from './delivery/handleFailure';
import type { DeliveryDependencies } from './dependencies';
import { deliverReminderJob, sendFallbackEmailJob } from './jobs';

export function createReminderJobHandlers(
  dependencies: DeliveryDependencies,
): JobHandler[] {
  return [
    createJobHandler(deliverReminderJob, payload =>
      deliverReminder(dependencies, payload),
    ),
    createJobHandler(sendFallbackEmailJob, payload =>
      sendFallbackEmail(dependencies, payload),
    ),
    createJobHandler(handleWhatsAppFailureJob, payload =>
      handleWhatsAppFailure(dependencies, payload),
    ),
  ];
}
