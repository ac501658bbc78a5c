import { hasStartingName } from '../../categories/startingCategories';
import { createCachingEmbedder } from '../../nlp/decorateEmbedder';
import type { Embedder } from '../../nlp/embedder';
import { analyzeTopics } from '../topics/analyzeTopics';
import type {
  CandidateCategory,
  Classifier,
  ClassifierInput,
} from './classifier';
import { computeMaxMemberScore, scoreMembers } from './scoreMembers';
import { createNameScorer } from './scoreName';

/** The affinity that a category needs, on the scale of a cosine similarity. */
const MIN_AFFINITY = {
  /** No starting category fits the item. */
  uncontested: 0.5,
  /** A starting category fits the item. */
  contested: 0.58,
  /** A starting category fits the item, and this is a sub-category of another. */
  otherParent: 0.85,
};

// When both the name and the members fit, the weaker evidence adds this share.
const WEAKER_EVIDENCE_WEIGHT = 0.25;

function combineScores(...scores: [number, number]): number {
  return Math.max(...scores) + WEAKER_EVIDENCE_WEIGHT * Math.min(...scores);
}

function getMinAffinity(
  parent: CandidateCategory | undefined,
  startingCategory: CandidateCategory | undefined,
): number {
  if (!startingCategory) return MIN_AFFINITY.uncontested;
  return parent?.systemKey && parent !== startingCategory
    ? MIN_AFFINITY.otherParent
    : MIN_AFFINITY.contested;
}

async function classifyItem(
  embedder: Embedder,
  input: ClassifierInput,
): Promise<string | undefined> {
  const { categories, neighbors, tags } = input;
  const analysis = analyzeTopics(input);
  const hasSubject = analysis.subject !== 'other';
  const topLevelCategories = categories.filter(({ parentId }) => !parentId);
  const startingCategory = topLevelCategories.find(
    ({ systemKey }) => hasSubject && systemKey === analysis.subject,
  );
  const item = {
    tags,
    analysis,
    isSubjectUnassigned: hasSubject && !startingCategory,
  };
  const scoreName = createNameScorer(embedder, input, analysis.subject);

  let best = { category: startingCategory, affinity: 0 };
  for (const category of categories) {
    // The subject already stands for a starting category's name.
    const nameScore = hasStartingName(category)
      ? 0
      : await scoreName(category.name);
    const members = neighbors.filter(
      ({ categoryId }) => categoryId === category.id,
    );
    const parent = topLevelCategories.find(
      ({ id }) => id === category.parentId,
    );
    const threshold = Math.max(
      best.affinity,
      getMinAffinity(parent, startingCategory),
    );
    const maxMemberScore = computeMaxMemberScore(members, item);
    if (combineScores(nameScore, maxMemberScore) <= threshold) continue;

    const affinity = combineScores(nameScore, scoreMembers(members, item));
    if (affinity > threshold) best = { category, affinity };
  }
  return best.category?.id;
}

/**
 * The item's subject chooses a starting category. A category whose name or
 * members fit the item well enough takes precedence.
 */
export function createClassifier(embedder: Embedder): Classifier {
  const nameEmbedder = createCachingEmbedder(embedder);
  return { classifyItem: input => classifyItem(nameEmbedder, input) };
}
