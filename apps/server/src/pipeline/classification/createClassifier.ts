import { createCachingEmbedder } from '../../nlp/decorateEmbedder';
import type { Embedder } from '../../nlp/embedder';
import { getWordKeys } from '../../nlp/getPhraseKey';
import { computeDotProduct } from '../../nlp/vectors';
import { hasStartingName } from '../../categories/startingCategories';
import { analyzeTopics } from '../topics/analyzeTopics';
import type {
  CandidateCategory,
  Classifier,
  ClassifierInput,
} from './classifier';
import { computeAffinity, type ItemFeatures } from './computeAffinity';

/** The affinity that a category needs, by what it competes with. */
const MIN_AFFINITY = {
  /** No starting category fits the item. */
  uncontested: 0.5,
  /** The starting category that fits the item, which may be its own parent. */
  contested: 0.6,
  /** The same, for a sub-category of another starting category. */
  foreignSubcategory: 0.85,
};

function findStartingCategory(
  input: ClassifierInput,
): CandidateCategory | undefined {
  const { subject } = analyzeTopics(input);
  return subject === 'other'
    ? undefined
    : input.categories.find(({ systemKey }) => systemKey === subject);
}

function getMinAffinity(
  parent: CandidateCategory | undefined,
  startingCategory: CandidateCategory | undefined,
): number {
  if (!startingCategory) return MIN_AFFINITY.uncontested;
  return parent?.systemKey && parent !== startingCategory
    ? MIN_AFFINITY.foreignSubcategory
    : MIN_AFFINITY.contested;
}

function extractFeatures({ title, text, tags }: ClassifierInput): ItemFeatures {
  return {
    tags,
    labelKeys: new Set([title, ...tags].flatMap(getWordKeys)),
    textKeys: new Set(getWordKeys(text)),
  };
}

/**
 * The item's subject chooses a starting category. A category that the user has
 * named or filled takes precedence when the item fits it well enough.
 */
export function createClassifier(embedder: Embedder): Classifier {
  const nameEmbedder = createCachingEmbedder(embedder);

  async function computeNameSimilarity(
    category: CandidateCategory,
    { embedding }: ClassifierInput,
  ): Promise<number> {
    if (!embedding || hasStartingName(category)) return 0;
    const [nameEmbedding] = await nameEmbedder.embedTexts([category.name]);
    return nameEmbedding ? computeDotProduct(nameEmbedding, embedding) : 0;
  }

  return {
    async classifyItem(input) {
      const startingCategory = findStartingCategory(input);
      const features = extractFeatures(input);
      const categoryById = new Map<string | null, CandidateCategory>(
        input.categories.map(category => [category.id, category]),
      );

      let best = { category: startingCategory, affinity: 0 };
      for (const category of input.categories) {
        const affinity = computeAffinity(
          category,
          features,
          await computeNameSimilarity(category, input),
        );
        const minAffinity = getMinAffinity(
          categoryById.get(category.parentId),
          startingCategory,
        );
        if (affinity >= minAffinity && affinity > best.affinity)
          best = { category, affinity };
      }
      return best.category?.id;
    },
  };
}
