import {
  getDisplayHost,
  SOURCE_LABELS,
  type Item,
  type ItemKind,
} from '@tuckaway/contract';
import { formatDay } from '../../utils/formatDate';

const KIND_LABELS: Record<ItemKind, string> = {
  link: 'Link',
  note: 'Note',
  image: 'Photo',
  screenshot: 'Screenshot',
  document: 'Document',
};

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
  const origin = item.url ? getDisplayHost(item.url) : KIND_LABELS[item.kind];
  return `${origin} · Saved ${formatDay(item.savedAt)}${describeArrival(item)}`;
}
