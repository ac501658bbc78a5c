import { MAX_QUERY_LENGTH, searchQuerySchema } from '@tuckaway/contract';
import type { UserRecord } from '../../account/user';
import { searchItems } from '../../search/searchItems';
import { formatSearchReply } from '../replies/formatSearchReply';
import { completeWithNotice } from '../replies/notices';
import { enqueueReply } from '../replies/replyQueue';
import { REPLY_TEXTS } from '../replies/replyTexts';
import { tryCountMessage } from './dailyLimit';
import type { EventContext } from './eventContext';

const RESULT_COUNT = 3;

export async function handleFindCommand(
  context: EventContext,
  user: UserRecord,
  queryText: string,
): Promise<void> {
  if (queryText === '')
    return completeWithNotice(context, REPLY_TEXTS.findUsage);
  if (queryText.length > MAX_QUERY_LENGTH)
    return completeWithNotice(context, REPLY_TEXTS.queryTooLong);

  const query = searchQuerySchema.parse({ q: queryText, limit: RESULT_COUNT });
  const text = formatSearchReply(
    await searchItems(context, { user, query }),
    context.config.publicUrl,
  );
  return context.completeEvent(async transaction => {
    if (await tryCountMessage(transaction, context, user.id)) {
      await enqueueReply(transaction, context.chat, { type: 'text', text });
    }
  });
}
