import { z } from 'zod';
import type { InboundEnvelope } from '../inbound/inboundEvent';
import {
  parseWhatsAppMessage,
  whatsAppMessageSchema,
} from './parseWhatsAppMessage';

/** Skips the elements that do not match, so that one of them cannot discard a whole batch. */
function createFilteredArraySchema<Element>(elementSchema: z.ZodType<Element>) {
  return z
    .array(z.unknown())
    .catch([])
    .transform(values =>
      values
        .map(value => elementSchema.safeParse(value).data)
        .filter(element => element !== undefined),
    );
}

const failedStatusSchema = z.object({
  id: z.string(),
  status: z.literal('failed'),
  errors: createFilteredArraySchema(z.object({ code: z.number() })),
});

const changeSchema = z.object({
  field: z.literal('messages'),
  value: z.object({
    metadata: z.object({ phone_number_id: z.string() }),
    messages: createFilteredArraySchema(whatsAppMessageSchema),
    statuses: createFilteredArraySchema(failedStatusSchema),
  }),
});

const webhookSchema = z
  .object({
    entry: createFilteredArraySchema(
      z.object({ changes: createFilteredArraySchema(changeSchema) }),
    ),
  })
  .catch({ entry: [] });

/** A message of ours that WhatsApp accepted and then could not deliver. */
export interface DeliveryFailure {
  messageId: string;
  errorCode?: number;
}

interface WhatsAppWebhook {
  /** Oldest first. */
  envelopes: InboundEnvelope[];
  deliveryFailures: DeliveryFailure[];
}

export function parseWhatsAppWebhook(
  body: unknown,
  phoneNumberId: string,
): WhatsAppWebhook {
  const values = webhookSchema
    .parse(body)
    .entry.flatMap(entry => entry.changes)
    .map(change => change.value)
    .filter(value => value.metadata.phone_number_id === phoneNumberId);

  return {
    envelopes: values
      .flatMap(value => value.messages)
      .toSorted((a, b) => a.timestamp - b.timestamp)
      .flatMap(message => parseWhatsAppMessage(message) ?? []),
    deliveryFailures: values
      .flatMap(value => value.statuses)
      .map(status => ({
        messageId: status.id,
        errorCode: status.errors[0]?.code,
      })),
  };
}
