import { createJobHandler, type JobHandler } from '../jobs/job';
import { deleteExpiredAgentData } from './deleteExpiredAgentData';
import type { InboundDependencies } from './inbound/eventContext';
import { handleInboundEntry } from './inbound/handleInboundEntry';
import {
  deleteExpiredAgentDataJob,
  handleInboundEventJob,
  sendReplyJob,
} from './jobs';
import {
  sendQueuedReply,
  type ReplyDependencies,
} from './replies/sendQueuedReply';

export function createAgentJobHandlers(
  dependencies: InboundDependencies & ReplyDependencies,
): JobHandler[] {
  const { database, clock } = dependencies;
  return [
    createJobHandler(handleInboundEventJob, ({ entryId }, { attempt }) =>
      handleInboundEntry(dependencies, { entryId, attempt }),
    ),
    createJobHandler(sendReplyJob, payload =>
      sendQueuedReply(dependencies, payload),
    ),
    createJobHandler(deleteExpiredAgentDataJob, () =>
      deleteExpiredAgentData(database, clock.getCurrentTime()),
    ),
  ];
}
