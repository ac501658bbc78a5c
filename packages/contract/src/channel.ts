import * as z from 'zod';

export const CHANNELS = ['telegram', 'whatsapp'] as const;
export type Channel = (typeof CHANNELS)[number];

export const channelSchema = z.enum(CHANNELS);

export interface ChannelStatus {
  userId: string;
  channel: Channel;
  /** The chat's id. Like `verifiedAt`, it is `null` while disconnected. */
  externalId: string | null;
  verifiedAt: string | null;
  /** `blocked`: the user blocked the bot, so no message reaches the chat. */
  state: 'connected' | 'disconnected' | 'blocked';
}

/** `GET /v1/channels` lists only the channels that the server has enabled. */
export interface ChannelListResponse {
  channels: ChannelStatus[];
}

export const LINK_CODE_LIFETIME_MINUTES = 10;

export const createLinkCodeRequestSchema = z.object({ channel: channelSchema });
export type CreateLinkCodeRequest = z.input<typeof createLinkCodeRequestSchema>;

export interface LinkCodeResponse {
  /** Two groups of four characters, such as K7QM-4XPD. */
  code: string;
  expiresAt: string;
  /** Opens the chat with the agent, with the code filled in. */
  chatUrl: string;
}
