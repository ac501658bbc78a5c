import type { FileStore } from '../../files/fileStore';
import { ApiError } from '../../http/ApiError';
import type { UploadedFile } from '../../http/receiveUpload';
import { assertImageWithinLimit } from '../../items/assertImageWithinLimit';
import { ChannelError } from '../ChannelError';
import { getChannelAdapter } from '../enabledChannels';
import type { EventContext } from '../inbound/eventContext';
import type { Attachment } from '../inbound/inboundEvent';
import { describeFileSizeLimit, REPLY_TEXTS } from '../replies/replyTexts';
import { downloadAttachment } from './downloadAttachment';
import type { ItemContent, ItemDraft } from './itemDrafts';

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

async function findRejectionReason(
  fileStore: FileStore,
  file: UploadedFile,
): Promise<string | undefined> {
  if (file.size === 0) return REPLY_TEXTS.emptyFile;
  if (!file.mimeType.startsWith('image/')) return undefined;
  try {
    await assertImageWithinLimit(fileStore, file);
    return undefined;
  } catch (error) {
    if (error instanceof ApiError) return error.message;
    throw error;
  }
}

/** Downloads before saving, so that a duplicate or oversized file costs no save. */
export async function downloadFileDraft(
  context: EventContext,
  attachment: Attachment,
  caption: string,
): Promise<ItemDraft> {
  const { channelAdapters, fileStore, logger } = context;
  const { channel } = context.chat;
  const pendingDraft = buildPendingFileDraft(attachment, caption);

  let file: UploadedFile;
  try {
    file = {
      ...pendingDraft.attachment,
      ...(await downloadAttachment(context, channel, attachment)),
    };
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

  const reason = await findRejectionReason(fileStore, file);
  if (!reason) return { kind: pendingDraft.kind, body: caption, file };
  await fileStore.deleteFile(file.ref);
  return { kind: 'rejected', reason };
}
