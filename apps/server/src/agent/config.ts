import { z } from 'zod';
import { baseUrlSchema, requireVariable } from '../configVariables';

/** docs/messaging-agent.md describes each variable. */
export const agentEnvironmentSchema = z.object({
  AGENT_INBOUND_SECRET: z.string().optional(),
  TELEGRAM_BOT_TOKEN: z.string().optional(),
  TELEGRAM_WEBHOOK_SECRET: z
    .string()
    .regex(/^[\w-]{1,256}$/, 'Expected letters, digits, "_" and "-" only')
    .optional(),
  TELEGRAM_API_URL: baseUrlSchema.default('https://api.telegram.org'),
  WHATSAPP_ACCESS_TOKEN: z.string().optional(),
  WHATSAPP_APP_SECRET: z.string().optional(),
  WHATSAPP_VERIFY_TOKEN: z.string().optional(),
  WHATSAPP_PHONE_NUMBER_ID: z
    .string()
    .regex(/^\d+$/, 'Expected digits only')
    .optional(),
  WHATSAPP_PHONE_NUMBER: z
    .e164('Expected a number such as +12025550100')
    .optional(),
  WHATSAPP_API_URL: baseUrlSchema.default('https://graph.facebook.com/v25.0'),
  WHATSAPP_REMINDER_TEMPLATE: z.string().default('saved_item_reminder'),
  WHATSAPP_REMINDER_LANGUAGE: z.string().default('en'),
});
type AgentVariables = z.output<typeof agentEnvironmentSchema>;

export interface TelegramConfig {
  apiUrl: string;
  botToken: string;
  webhookSecret: string;
}

export interface WhatsAppConfig {
  apiUrl: string;
  accessToken: string;
  appSecret: string;
  verifyToken: string;
  phoneNumberId: string;
  phoneNumber: string;
  reminderTemplate: { name: string; languageCode: string };
}

/** A channel, like `POST /agent/inbound`, is disabled without its configuration. */
export interface AgentConfig {
  inboundSecret?: string;
  telegram?: TelegramConfig;
  whatsapp?: WhatsAppConfig;
}

export function buildAgentConfig(variables: AgentVariables): AgentConfig {
  const config: AgentConfig = { inboundSecret: variables.AGENT_INBOUND_SECRET };
  if (variables.TELEGRAM_BOT_TOKEN) {
    config.telegram = {
      apiUrl: variables.TELEGRAM_API_URL,
      botToken: variables.TELEGRAM_BOT_TOKEN,
      webhookSecret: requireVariable(variables, 'TELEGRAM_WEBHOOK_SECRET'),
    };
  }
  if (variables.WHATSAPP_ACCESS_TOKEN) {
    config.whatsapp = {
      apiUrl: variables.WHATSAPP_API_URL,
      accessToken: variables.WHATSAPP_ACCESS_TOKEN,
      appSecret: requireVariable(variables, 'WHATSAPP_APP_SECRET'),
      verifyToken: requireVariable(variables, 'WHATSAPP_VERIFY_TOKEN'),
      phoneNumberId: requireVariable(variables, 'WHATSAPP_PHONE_NUMBER_ID'),
      phoneNumber: requireVariable(variables, 'WHATSAPP_PHONE_NUMBER'),
      reminderTemplate: {
        name: variables.WHATSAPP_REMINDER_TEMPLATE,
        languageCode: variables.WHATSAPP_REMINDER_LANGUAGE,
      },
    };
  }
  return config;
}
