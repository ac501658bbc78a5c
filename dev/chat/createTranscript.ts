import type { Channel } from '@tuckaway/contract';

interface ChatButton {
  text: string;
  callback_data?: string;
  url?: string;
}

export interface ChatMessage {
  id: number;
  channel: Channel;
  externalId: string;
  /** `tapAnswer` is the toast that Telegram shows after a button tap. */
  type: 'userText' | 'userFile' | 'reply' | 'tapAnswer';
  /** As first sent; for a file, its name. */
  text: string;
  /** The latest edit of a reply. */
  edit?: { text: string; buttons: ChatButton[][] };
}

/** Keeps the messages of every fake chat in memory, oldest first. */
export function createTranscript() {
  const messages: ChatMessage[] = [];
  const listeners = new Set<(message: ChatMessage) => void>();

  return {
    messages,
    listeners,
    addMessage(fields: Omit<ChatMessage, 'id'>): ChatMessage {
      const message = { id: messages.length + 1, ...fields };
      messages.push(message);
      for (const listener of listeners) listener(message);
      return message;
    },
    findMessage: (id: number) => messages[id - 1],
    listReplies: () =>
      messages
        .filter(message => message.type === 'reply')
        .map(({ channel, externalId, text }) => ({
          channel,
          externalId,
          text,
        })),
  };
}
