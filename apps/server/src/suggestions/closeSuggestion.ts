import type { Category } from '@tuckaway/contract';
import { createCategory } from '../categories/createCategory';
import { requireManagedCategory } from '../categories/requireCategory';
import type { Transaction } from '../db/database';
import { ApiError } from '../http/ApiError';
import { insertTagRule } from '../routing/queries';
import {
  closeSuggestionRow,
  findSuggestion,
  moveSuggestedItems,
  type SuggestionRecord,
} from './queries';

interface SuggestionKey {
  userId: string;
  suggestionId: string;
}

function createNotFoundError(): ApiError {
  return new ApiError('not_found', 'This suggestion is no longer open.');
}

async function closeSuggestion(
  transaction: Transaction,
  { userId, suggestionId }: SuggestionKey,
  state: 'accepted' | 'dismissed',
): Promise<{ suggestion: SuggestionRecord; category: Category }> {
  const suggestion = await findSuggestion(transaction, suggestionId);
  if (!suggestion) throw createNotFoundError();
  const { category } = await requireManagedCategory(transaction, {
    userId,
    categoryId: suggestion.categoryId,
  });
  const wasOpen = await closeSuggestionRow(transaction, suggestionId, state);
  if (!wasOpen) throw createNotFoundError();
  return { suggestion, category };
}

/** Creates the sub-category, moves the tagged items into it, and routes later ones there. */
export async function acceptSuggestion(
  transaction: Transaction,
  key: SuggestionKey,
  now: Date,
): Promise<Category> {
  const { suggestion, category } = await closeSuggestion(
    transaction,
    key,
    'accepted',
  );
  const { userId } = key;
  const { spaceId, tag } = suggestion;
  const subcategory = await createCategory(transaction, {
    userId,
    spaceId,
    parentId: category.id,
    name: suggestion.proposedName,
    icon: category.icon,
    createdBy: 'suggestion',
    now,
  });
  const itemCount = await moveSuggestedItems(
    transaction,
    suggestion,
    subcategory.id,
  );
  await insertTagRule(transaction, {
    userId,
    spaceId,
    tag,
    categoryId: subcategory.id,
  });
  return { ...subcategory, itemCount };
}

export async function dismissSuggestion(
  transaction: Transaction,
  key: SuggestionKey,
): Promise<void> {
  await closeSuggestion(transaction, key, 'dismissed');
}
