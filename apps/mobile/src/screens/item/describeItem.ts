import { SOURCE_LABELS, type Item } from '@tuckaway/contract';
import { formatDay } from '../../utils/formatDate';
import { formatFileSize } from '../../utils/formatFileSize';
import { getOriginLabel } from '../../utils/getOriginLabel';

export const TEXT_FIELD_LABELS = {
  body: 'Note',
  ocrText: 'Text in image',
  pageText: 'Saved text',
};

function describeSavedVia({ agentChannel, savedVia }: Item): string {
  if (agentChannel) return ` via ${SOURCE_LABELS[agentChannel]}`;
  return savedVia === 'extension' ? ' via Chrome' : '';
}

/** Returns "travel.example · Saved 8 Jan via Telegram" or "Document · 12 KB · Saved 8 Jan". */
export function describeOrigin(item: Item): string {
  return [
    getOriginLabel(item),
    item.kind === 'document' && item.fileSize && formatFileSize(item.fileSize),
    `Saved ${formatDay(item.savedAt)}${describeSavedVia(item)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
