import {
  collapseWhitespace,
  deriveTitle,
  getHostSource,
  sanitizeText,
  truncateText,
  type Channel,
  type CreateItemRequest,
  type Source,
} from '@tuckaway/contract';
import { ApiError } from '../http/ApiError';
import type { UploadedFile } from '../http/receiveUpload';
import { hashUrl } from './normalizeUrl';
import type { NewItemRow } from './saveQueries';

const MAX_FILE_NAME_LENGTH = 255;
const MIME_TYPE = /^[\w.+-]{1,127}\/[\w.+-]{1,127}/;

/** A request parsed with `createItemRequestSchema`, and what the server adds to it. */
export interface NewItem extends CreateItemRequest {
  file?: UploadedFile;
  agentChannel?: Channel;
  /** The user's own tags, normalized. With any, the pipeline generates none. */
  tags?: string[];
  description?: string;
  /** Stands in for `file` when the channel's download has failed. */
  attachment?: Pick<UploadedFile, 'ref' | 'name' | 'mimeType'>;
}

function findContentError({
  kind,
  url,
  title,
  body,
  file,
  attachment,
}: NewItem): string | undefined {
  const isFileKind = kind !== 'link' && kind !== 'note';
  if (kind === 'link' && !url) return 'A link needs a web address.';
  if (kind === 'note' && !title && !body?.trim())
    return 'A note needs a title or some text.';
  if (isFileKind && !file && !attachment)
    return 'A photo, screenshot or document needs a file.';
  if (!isFileKind && file)
    return 'Only a photo, screenshot or document can have a file.';
  if (file?.size === 0) return 'This file is empty.';
  return undefined;
}

export function assertHasContent(newItem: NewItem): void {
  const message = findContentError(newItem);
  if (message) throw new ApiError('invalid_request', message);
}

function getSource({ kind, url, savedVia, agentChannel }: NewItem): Source {
  if (kind === 'link' && url) return getHostSource(new URL(url).hostname);
  if (agentChannel) return agentChannel;
  if (savedVia === 'extension') return 'extension';
  if (kind === 'note') return 'note';
  return kind === 'document' ? 'other' : 'photos';
}

export function getFileColumns({
  file,
  attachment,
}: Pick<NewItem, 'file' | 'attachment'>): Partial<NewItemRow> {
  const claims = file ?? attachment;
  if (!claims) return {};
  return {
    fileRef: file?.ref,
    fileHash: file?.hash,
    fileSize: file?.size,
    attachmentRef: attachment?.ref,
    fileName: truncateText(
      collapseWhitespace(sanitizeText(claims.name)),
      MAX_FILE_NAME_LENGTH,
    ),
    fileMimeType:
      MIME_TYPE.exec(claims.mimeType)?.[0] ?? 'application/octet-stream',
  };
}

function omitBlank(text: string | undefined): string | undefined {
  return text?.trim() ? text : undefined;
}

export function buildItemRow(
  newItem: NewItem,
  {
    creatorId,
    spaceId,
    now,
  }: { creatorId: string; spaceId: string; now: Date },
): NewItemRow {
  const { id, kind, url, savedVia, agentChannel, previewImageUrl } = newItem;
  const fileColumns = getFileColumns(newItem);
  const title = omitBlank(newItem.title);
  const body = omitBlank(newItem.body);
  const capturedAt = new Date(newItem.savedAt ?? now);

  return {
    id,
    spaceId,
    creatorId,
    kind,
    source: getSource(newItem),
    savedVia,
    agentChannel,
    // A device clock that runs ahead must not pin the item to the top of lists.
    savedAt: capturedAt < now ? capturedAt : now,
    title:
      title ?? deriveTitle({ kind, body, url, fileName: fileColumns.fileName }),
    hasUserTitle: title !== undefined,
    tags: newItem.tags ?? [],
    description: omitBlank(newItem.description),
    body,
    pageText: omitBlank(newItem.pageText),
    url,
    urlHash: kind === 'link' && url ? hashUrl(url) : undefined,
    previewImageUrl,
    ...fileColumns,
  };
}
