import { SOURCE_LABELS, type Item } from '@tuckaway/contract';
import { formatDay } from '../../utils/formatDate';
import { getOriginLabel } from '../../utils/getOriginLabel';

export const TEXT_FIELD_LABELS = {
  body: 'Note',
  ocrText: 'Text in image',
  pageText: 'Saved text',
};

function describeArrival({ agentChannel, savedVia }: Item): string {
  if (agentChannel) return ` via ${SOURCE_LABELS[agentChannel]}`;
  return savedVia === 'extension' ? ' via Chrome' : '';
}

/** Returns "travel.example · Saved 8 Jan via Telegram". */
export function describeOrigin(item: Item): string {
  return `${getOriginLabel(item)} · Saved ${formatDay(item.savedAt)}${describeArrival(item)}`;
}
