import type { UserRecord } from '../../account/user';
import { isDailyLimitReached, tryCountMessage } from '../inbound/dailyLimit';
import type { EventContext } from '../inbound/eventContext';
import type { InboundMessage } from '../inbound/inboundEvent';
import { completeWithNotice } from '../replies/notices';
import { enqueueReply } from '../replies/replyQueue';
import { REPLY_TEXTS } from '../replies/replyTexts';
import { findCountedAlbum, insertCountedAlbum } from './albums';
import { buildSaveReply, isSaved } from './buildSaveReply';
import { buildPendingFileDraft, downloadFileDraft } from './fileDrafts';
import { buildTextDrafts, getFullText, type ItemDraft } from './itemDrafts';
import { saveDrafts, type SaveOutcome } from './saveDrafts';

interface SaveRequest {
  user: UserRecord;
  message: InboundMessage;
  caption: string;
  /** Earlier parts of the album have already been counted and answered. */
  isLateAlbumPart: boolean;
}

async function buildDrafts(
  context: EventContext,
  { user, message, caption, isLateAlbumPart }: SaveRequest,
): Promise<ItemDraft[]> {
  const { attachments } = message;
  if (attachments.length === 0) return buildTextDrafts(message);

  const isRefusalExpected =
    !isLateAlbumPart && (await isDailyLimitReached(context, user));
  return isRefusalExpected
    ? attachments.map(attachment => buildPendingFileDraft(attachment, caption))
    : Promise.all(
        attachments.map(attachment =>
          downloadFileDraft(context, attachment, caption),
        ),
      );
}

function countAndSaveDrafts(
  context: EventContext,
  { user, message: { albumId }, caption, isLateAlbumPart }: SaveRequest,
  drafts: ItemDraft[],
): Promise<SaveOutcome[]> {
  const { chat, clock } = context;
  const userId = user.id;

  return context.completeEvent(async transaction => {
    const now = clock.getCurrentTime();
    if (!isLateAlbumPart) {
      if (!(await tryCountMessage(transaction, context, userId))) return [];
      if (albumId)
        await insertCountedAlbum(transaction, {
          userId,
          albumId,
          caption,
          now,
        });
    }

    const outcomes = await saveDrafts(transaction, drafts, {
      userId,
      channel: chat.channel,
      now,
    });
    const isAlreadyAnswered = isLateAlbumPart && outcomes.every(isSaved);
    if (!isAlreadyAnswered)
      await enqueueReply(transaction, chat, buildSaveReply(outcomes));
    return outcomes;
  });
}

async function deleteUnusedFiles(
  { fileStore }: EventContext,
  drafts: ItemDraft[],
  outcomes: SaveOutcome[],
): Promise<void> {
  for (const [index, draft] of drafts.entries()) {
    if (
      draft.kind !== 'rejected' &&
      draft.file &&
      outcomes[index]?.type !== 'created'
    ) {
      await fileStore.deleteFile(draft.file.ref);
    }
  }
}

export async function saveMessage(
  context: EventContext,
  user: UserRecord,
  message: InboundMessage,
): Promise<void> {
  const { albumId } = message;
  const album = albumId
    ? await findCountedAlbum(context.database, { userId: user.id, albumId })
    : undefined;
  const caption = getFullText(message) || (album?.caption ?? '');
  const request = {
    user,
    message,
    caption,
    isLateAlbumPart: album !== undefined,
  };

  const drafts = await buildDrafts(context, request);
  if (drafts.every(draft => draft.kind === 'rejected')) {
    return completeWithNotice(
      context,
      drafts[0]?.reason ?? REPLY_TEXTS.unsupportedContent,
    );
  }
  const outcomes = await countAndSaveDrafts(context, request, drafts);
  return deleteUnusedFiles(context, drafts, outcomes);
}
