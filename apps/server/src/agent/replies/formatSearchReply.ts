import {
  buildWebLink,
  truncateText,
  type SearchResponse,
} from '@tuckaway/contract';
import { REPLY_TEXTS } from './replyTexts';

// Three results stay well below the 4,096 characters that both providers allow.
const MAX_TITLE_LENGTH = 150;
const MAX_URL_LENGTH = 500;

export function formatSearchReply(
  { results, notices }: SearchResponse,
  publicUrl: string,
): string {
  if (results.length === 0) return REPLY_TEXTS.noResults;

  const paragraphs = notices.map(notice => notice.message);
  if (results.every(result => result.matchType === 'related'))
    paragraphs.push('Closest saves:');
  for (const [index, { item }] of results.entries()) {
    const url =
      item.url && item.url.length <= MAX_URL_LENGTH
        ? item.url
        : buildWebLink(publicUrl, 'item', item.id);
    paragraphs.push(
      `${index + 1}. ${truncateText(item.title, MAX_TITLE_LENGTH)}\n${url}`,
    );
  }
  return paragraphs.join('\n\n');
}
