import { stem } from 'porter2';
import type { Database, Transaction } from '../../db/database';
import {
  deleteWords,
  listWordsAndTerms,
  dequeueStaleSpaceId,
} from './vocabularyQueries';

/** Returns false when no vocabulary is stale. */
async function pruneNextVocabulary(transaction: Transaction): Promise<boolean> {
  const spaceId = await dequeueStaleSpaceId(transaction);
  if (!spaceId) return false;

  const { words, terms } = await listWordsAndTerms(transaction, spaceId);
  const usedTerms = new Set(terms);
  await deleteWords(
    transaction,
    spaceId,
    words.filter(word => !usedTerms.has(stem(word))),
  );
  return true;
}

/** Deletes the words that only deleted or edited text had, so that none of it stays behind. */
export async function pruneVocabularies(database: Database): Promise<void> {
  let hasPruned = true;
  while (hasPruned)
    hasPruned = await database.runTransaction(pruneNextVocabulary);
}
