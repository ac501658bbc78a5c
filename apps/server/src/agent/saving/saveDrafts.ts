import { randomUUID } from 'node:crypto';
import { createItemRequestSchema, type Channel } from '@tuckaway/contract';
import type { Transaction } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { createItem } from '../../items/createItem';
import type { ItemDraft } from './itemDrafts';

export type SaveOutcome =
  | { type: 'created'; itemId: string }
  | { type: 'duplicate' }
  | { type: 'overQuota' }
  | { type: 'rejected'; reason: string };

interface SaveOptions {
  userId: string;
  channel: Channel;
  now: Date;
}

async function saveDraft(
  transaction: Transaction,
  draft: ItemDraft,
  { userId, channel, now }: SaveOptions,
): Promise<SaveOutcome> {
  if (draft.kind === 'rejected')
    return { type: 'rejected', reason: draft.reason };

  const request = createItemRequestSchema.parse({
    ...draft,
    id: randomUUID(),
    savedVia: 'agent',
  });
  const newItem = { ...draft, ...request, agentChannel: channel };
  try {
    const { item, isCreated } = await createItem(transaction, {
      userId,
      newItem,
      now,
    });
    return isCreated
      ? { type: 'created', itemId: item.id }
      : { type: 'duplicate' };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return error.code === 'save_limit_reached'
      ? { type: 'overQuota' }
      : { type: 'rejected', reason: error.message };
  }
}

/** Saves in order, so that the earlier drafts are the ones kept when the quota ends. */
export async function saveDrafts(
  transaction: Transaction,
  drafts: ItemDraft[],
  options: SaveOptions,
): Promise<SaveOutcome[]> {
  const outcomes: SaveOutcome[] = [];
  for (const draft of drafts)
    outcomes.push(await saveDraft(transaction, draft, options));
  return outcomes;
}
