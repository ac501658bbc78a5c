import { lockSpaceCategories } from '../../categories/queries';
import type { Database } from '../../db/database';
import type { Embedder } from '../../nlp/embedder';
import { findRuleTarget } from '../../routing/queries';
import { createExcerpt } from '../excerpt';
import type { PipelineItem } from '../queries';
import type { Classifier } from './classifier';
import {
  assignCategory,
  listCandidateCategories,
  listNeighbors,
  type CategoryChoice,
} from './queries';

export interface CategorizationDependencies {
  database: Database;
  embedder: Embedder;
  classifier: Classifier;
}

async function chooseCategory(
  { database, embedder, classifier }: CategorizationDependencies,
  item: PipelineItem,
): Promise<CategoryChoice> {
  const ruleTarget = await findRuleTarget(database, item);
  if (ruleTarget) return { ...ruleTarget, categorizedBy: 'rule' };

  const excerpt = await createExcerpt(embedder, item);
  const { embedding } = excerpt;
  const categoryId = await classifier.classifyItem({
    ...excerpt,
    tags: item.tags,
    categories: await listCandidateCategories(database, item.spaceId),
    neighbors: embedding
      ? await listNeighbors(database, item, {
          modelId: embedder.modelId,
          embedding,
        })
      : [],
  });
  return { categoryId, categorizedBy: 'classifier' };
}

export async function categorizeItem(
  dependencies: CategorizationDependencies,
  item: PipelineItem,
): Promise<void> {
  if (item.categorizedBy === 'user') return;
  const choice = await chooseCategory(dependencies, item);
  await dependencies.database.runTransaction(async transaction => {
    await lockSpaceCategories(transaction, item.spaceId);
    await assignCategory(transaction, item, choice);
  });
}
