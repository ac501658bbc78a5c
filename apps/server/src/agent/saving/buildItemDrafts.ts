import { splitTextIntoSaves } from '@tuckaway/contract';
import type { NewItem } from '../../items/newItem';
import { ChannelError } from '../ChannelError';
import { getChannelAdapter } from '../enabledChannels';
import type { EventContext } from '../inbound/eventContext';
import type { Attachment, InboundMessage } from '../inbound/inboundEvent';
import { describeFileSizeLimit, REPLY_TEXTS } from '../replies/replyTexts';
import { downloadAttachment } from './downloadAttachment';

// Bounds the work of one transaction. A message with more links is one note.
const MAX_LINKS_PER_MESSAGE = 100;

export type ItemContent = Pick<
  NewItem,
  'kind' | 'url' | 'body' | 'file' | 'attachment'
>;

/** One item to save, or the reason, for the user, why it cannot be saved. */
export type ItemDraft = ItemContent | { kind: 'rejected'; reason: string };

/** Returns the message's text, followed by the URL of each hidden link. */
export function getFullText({ text, hiddenUrls }: InboundMessage): string {
  return [text, ...new Set(hiddenUrls)].join('\n').trim();
}

export function buildTextDrafts(message: InboundMessage): ItemContent[] {
  const saves = splitTextIntoSaves(message.text);
  const visibleUrls = saves.flatMap(save =>
    save.kind === 'link' ? [save.url] : [],
  );
  const urls = [...new Set([...message.hiddenUrls, ...visibleUrls])];

  if (urls.length === 0) return saves;
  if (urls.length > MAX_LINKS_PER_MESSAGE)
    return [{ kind: 'note', body: getFullText(message) }];
  return urls.map(url => ({ kind: 'link', url, body: saves[0]?.body }));
}

/** The pipeline downloads the attachment, and corrects the kind from the file's signature. */
export function buildPendingFileDraft(
  {
    ref,
    name = 'Attachment',
    mimeType = 'application/octet-stream',
  }: Attachment,
  caption: string,
) {
  return {
    kind: mimeType.startsWith('image/') ? 'image' : 'document',
    body: caption,
    attachment: { ref, name, mimeType },
  } satisfies ItemContent;
}

/** Downloads before saving, so that a duplicate or oversized file costs no save. */
export async function downloadFileDraft(
  context: EventContext,
  attachment: Attachment,
  caption: string,
): Promise<ItemDraft> {
  const {
    channelAdapters,
    fileStore,
    logger,
    chat: { channel },
  } = context;
  const pendingDraft = buildPendingFileDraft(attachment, caption);
  try {
    const file = await downloadAttachment(context, channel, attachment);
    if (file.size > 0) {
      return {
        kind: pendingDraft.kind,
        body: caption,
        file: { ...pendingDraft.attachment, ...file },
      };
    }
    await fileStore.deleteFile(file.ref);
    return { kind: 'rejected', reason: REPLY_TEXTS.emptyFile };
  } catch (error) {
    if (error instanceof ChannelError && error.kind === 'fileTooLarge') {
      const { maxFileMegabytes } = getChannelAdapter(channelAdapters, channel);
      return {
        kind: 'rejected',
        reason: describeFileSizeLimit(maxFileMegabytes),
      };
    }
    logger.warn({ err: error, channel }, 'Attachment download failed');
    return pendingDraft;
  }
}
