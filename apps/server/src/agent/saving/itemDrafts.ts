import { splitTextIntoSaves } from '@tuckaway/contract';
import type { NewItem } from '../../items/newItem';
import type { InboundMessage } from '../inbound/inboundEvent';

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
