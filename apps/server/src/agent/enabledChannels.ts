import { SOURCE_LABELS, type Channel } from '@tuckaway/contract';
import { ApiError } from '../http/ApiError';
import type { SentMessage } from './channelAdapter';
import { ChannelError } from './ChannelError';
import type { AgentConfig } from './config';
import {
  createTelegramAdapter,
  type TelegramAdapter,
} from './telegram/createTelegramAdapter';
import {
  createWhatsAppAdapter,
  type WhatsAppAdapter,
} from './whatsapp/createWhatsAppAdapter';

/** Has an adapter for each enabled channel. */
export interface ChannelAdapters {
  telegram?: TelegramAdapter;
  whatsapp?: WhatsAppAdapter;
}

export interface ChannelSender {
  reply(
    channel: Channel,
    externalId: string,
    text: string,
  ): Promise<SentMessage>;
}

export function getChannelAdapter<Name extends Channel>(
  channelAdapters: ChannelAdapters,
  channel: Name,
): NonNullable<ChannelAdapters[Name]> {
  const adapter = channelAdapters[channel];
  if (!adapter)
    throw new ChannelError('permanent', `Channel ${channel} is not enabled`);
  return adapter;
}

/** Refuses a request that names a disabled channel. */
export function assertChannelEnabled(
  channelAdapters: ChannelAdapters,
  channel: Channel,
): void {
  if (!channelAdapters[channel]) {
    throw new ApiError(
      'invalid_request',
      `${SOURCE_LABELS[channel]} isn't set up on this server.`,
    );
  }
}

export function createChannelServices({
  agent,
  publicUrl,
}: {
  agent: AgentConfig;
  publicUrl: string;
}) {
  const channelAdapters: ChannelAdapters = {
    telegram:
      agent.telegram && createTelegramAdapter(agent.telegram, publicUrl),
    whatsapp: agent.whatsapp && createWhatsAppAdapter(agent.whatsapp),
  };
  const channelSender: ChannelSender = {
    reply: async (channel, externalId, text) =>
      getChannelAdapter(channelAdapters, channel).sendText(externalId, text),
  };
  return { channelAdapters, channelSender };
}
