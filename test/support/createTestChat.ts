import { randomInt } from 'node:crypto';
import type { Channel, LinkCodeResponse } from '@tuckaway/contract';
import { createFakeChatClient } from '../../dev/chat/createFakeChatClient';
import type { ChatMessage } from '../../dev/chat/createTranscript';
import { getSuccessBody, type TestUser } from './createTestUser';
import type { TestServer } from './startTestServer';
import { waitUntil } from './waitUntil';

type ChatServer = Pick<TestServer, 'url' | 'standIns'>;

function generateExternalId(channel: Channel): string {
  return `${channel === 'whatsapp' ? 'US.' : ''}${randomInt(2 ** 47)}`;
}

/** A person's chat with the agent, through the provider's webhook and fake API. */
export function createTestChat(
  { url, standIns }: ChatServer,
  channel: Channel = 'telegram',
  externalId = generateExternalId(channel),
) {
  const client = createFakeChatClient(url, standIns.chat, {
    channel,
    externalId,
  });
  const { messages } = standIns.chat.transcript;
  const startIndex = messages.length;
  let readReplyCount = 0;

  const listMessages = (type: ChatMessage['type']) =>
    messages
      .slice(startIndex)
      .filter(
        message =>
          message.type === type &&
          message.channel === channel &&
          message.externalId === externalId,
      );

  /** Waits for the oldest unread reply, and returns its text. */
  async function readReply(): Promise<string> {
    const index = readReplyCount++;
    return (await waitUntil(() => listMessages('reply')[index])).text;
  }

  async function requestReply(text: string): Promise<string> {
    await client.sendText(text);
    return readReply();
  }

  return {
    ...client,
    channel,
    externalId,
    listMessages,
    listReplyTexts: () => listMessages('reply').map(reply => reply.text),
    readReply,
    requestReply,
    linkToUser: async (user: TestUser) =>
      requestReply((await requestLinkCode(user, channel)).code),
  };
}

export type TestChat = ReturnType<typeof createTestChat>;

export async function requestLinkCode(
  user: TestUser,
  channel: Channel,
): Promise<LinkCodeResponse> {
  return getSuccessBody(
    await user.api.post<LinkCodeResponse>('/v1/channel-link-codes', {
      channel,
    }),
  );
}

export async function createLinkedChat(
  server: ChatServer,
  user: TestUser,
  channel?: Channel,
): Promise<TestChat> {
  const chat = createTestChat(server, channel);
  await chat.linkToUser(user);
  return chat;
}
