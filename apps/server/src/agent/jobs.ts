import { defineJob } from '../jobs/job';
import type { ChatQueueJobPayload } from './chatQueue';

// The handlers give up on an entry long before this. A job that ran out of
// attempts would block its chat's queue.
const MAX_QUEUE_JOB_ATTEMPTS = 25;

// Below the default of 0, so that a fetch finds these jobs ahead of any backlog.
// Under load, a saved message is answered before the next is handled.
export const INBOUND_EVENT_PRIORITY = -1;
export const REPLY_PRIORITY = -2;

export const handleInboundEventJob = defineJob<ChatQueueJobPayload>({
  name: 'handle_agent_event',
  pool: 'messaging',
  maxAttempts: MAX_QUEUE_JOB_ATTEMPTS,
});

export const sendReplyJob = defineJob<ChatQueueJobPayload>({
  name: 'send_agent_reply',
  pool: 'messaging',
  maxAttempts: MAX_QUEUE_JOB_ATTEMPTS,
});

export interface WhatsAppFailurePayload {
  messageId: string;
}

/** WhatsApp accepted a message and then could not deliver it. The reminders feature has the handler. */
export const handleWhatsAppFailureJob = defineJob<WhatsAppFailurePayload>({
  name: 'handle_whatsapp_failure',
  pool: 'reminders',
  maxAttempts: 10,
});

export const deleteExpiredAgentDataJob = defineJob({
  name: 'delete_expired_agent_data',
  pool: 'background',
  maxAttempts: 3,
  schedule: '10 * * * *',
});
