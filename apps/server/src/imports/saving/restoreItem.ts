import type { Item } from '@tuckaway/contract';
import type { Transaction } from '../../db/database';
import type { UploadedFile } from '../../http/receiveUpload';
import { getFileColumns } from '../../items/newItem';
import { requireItem } from '../../items/requireItem';
import { indexItemKeywords } from '../../search/indexing/indexItemKeywords';
import type { CategoryTarget, RestoredState } from '../importEntry';
import { updateRestoredColumns } from './restoreQueries';

interface Restoration {
  state: RestoredState;
  categoryTarget: CategoryTarget | null;
  file?: UploadedFile;
}

function applyCategoryTarget({
  state,
  categoryTarget,
}: Restoration): RestoredState {
  const categoryId = categoryTarget?.categoryId ?? null;
  if (!categoryTarget?.tags.length) return { ...state, categoryId };
  // The user did not choose the substitute category, and the tagger must keep the added tags.
  return {
    ...state,
    categoryId,
    categorizedBy: 'classifier',
    hasUserTags: true,
  };
}

/** Gives a new item the state that it was exported with. */
export async function restoreItem(
  transaction: Transaction,
  item: Item,
  restoration: Restoration,
): Promise<void> {
  const { state, file } = restoration;
  await updateRestoredColumns(transaction, item.id, {
    state: applyCategoryTarget(restoration),
    file: getFileColumns({ file }),
  });
  if (file || state.ocrText) {
    await indexItemKeywords(
      transaction,
      await requireItem(transaction, item.creatorId, item.id),
    );
  }
}
