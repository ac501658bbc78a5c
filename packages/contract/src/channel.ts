import { z } from 'zod';

export const CHANNELS = ['telegram', 'whatsapp'] as const;
export type Channel = (typeof CHANNELS)[number];

export const channelSchema = z.enum(CHANNELS);

export interface ChannelStatus {
  channel: Channel;
  /** `blocked`: the user blocked the bot, so no message reaches the chat. */
  state: 'connected' | 'disconnected' | 'blocked';
}

/** `GET /v1/channels` lists only the channels that the server has enabled. */
export interface ChannelListResponse {
  channels: ChannelStatus[];
}
