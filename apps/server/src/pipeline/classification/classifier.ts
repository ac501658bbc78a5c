import type { Category } from '@tuckaway/contract';
import type { StartingCategoryKey } from '../../categories/startingCategories';
import type { Excerpt } from '../excerpt';

export const NEIGHBOR_COUNT = 3;

/** An item that a user has put in a category. */
export interface Neighbor {
  /** The cosine similarity to the item that is being classified. */
  similarity: number;
  tags: string[];
}

export interface CandidateCategory extends Pick<
  Category,
  'id' | 'parentId' | 'name'
> {
  systemKey: StartingCategoryKey | null;
  /** The most similar members, at most `NEIGHBOR_COUNT`. */
  neighbors: Neighbor[];
}

export interface ClassifierInput extends Excerpt {
  tags: string[];
  categories: CandidateCategory[];
}

export interface Classifier {
  /** Returns the id of one of `input.categories`, or nothing without a confident topic. */
  classifyItem(input: ClassifierInput): Promise<string | undefined>;
}
