import type { Channel } from '@tuckaway/contract';

/** One person's private chat with the agent. */
export interface Chat {
  channel: Channel;
  externalId: string;
}

export function getChatKey({ channel, externalId }: Chat): string {
  return `${channel}:${externalId}`;
}

export interface SentMessage {
  messageId: string;
}

/** A provider's API. Each call is one attempt, and fails with a `ChannelError`. */
export interface ChannelAdapter {
  maxFileMegabytes: number;
  /** Returns a URL that opens the chat with `linkCode` filled in. */
  getChatUrl(linkCode: string): Promise<string>;
  sendText(externalId: string, text: string): Promise<SentMessage>;
  openAttachment(attachmentRef: string): Promise<AsyncIterable<Uint8Array>>;
}
