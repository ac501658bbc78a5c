import { z } from 'zod';
import type { Chat } from '../channelAdapter';

/** The id of a sender or of a message, as a channel spells it. */
export const providerIdSchema = z
  .string()
  .regex(/^\P{C}{1,256}$/u, 'Use 1 to 256 printable characters.');

export const attachmentRefSchema = z
  .string()
  .regex(
    /^[\w-][\w.=-]{0,255}$/,
    "Use the channel's media id, not a path or URL.",
  );

/** The name, the MIME type and the size are the sender's claims. */
export interface Attachment {
  ref: string;
  name?: string;
  mimeType?: string;
  size?: number;
}

export interface InboundMessage {
  type: 'message';
  /** The text, or the caption of the attachments. */
  text: string;
  /** Targets of links whose URL is not part of `text`. */
  hiddenUrls: string[];
  attachments: Attachment[];
  /** Shared by the messages that are parts of one album. */
  albumId?: string;
}

export type ItemAction =
  | {
      type: 'like' | 'unlike' | 'listCategories' | 'cancelMove';
      itemId: string;
    }
  | { type: 'move'; itemId: string; categoryId: string };

export interface ButtonTap {
  type: 'buttonTap';
  tapId: string;
  /** The reply that has the button. */
  messageId: string;
  /** Missing if the tap's data is not from one of our buttons. */
  action?: ItemAction;
}

export type InboundEvent =
  | InboundMessage
  | ButtonTap
  | { type: 'unsupportedMessage' }
  | { type: 'blockChange'; isBlocked: boolean }
  | { type: 'externalIdChange'; newExternalId: string };

/** What a provider's webhook and `POST /agent/inbound` are both converted to. */
export interface InboundEnvelope {
  chat: Chat;
  /** The same in every redelivery. Without it, each delivery is a new event. */
  eventId?: string;
  event: InboundEvent;
}

export function createInboundMessage(
  text = '',
  attachment?: Attachment,
): InboundMessage {
  return {
    type: 'message',
    text,
    hiddenUrls: [],
    attachments: attachment ? [attachment] : [],
  };
}
