import type { Category } from '@tuckaway/contract';
import type { StartingCategoryKey } from '../../categories/startingCategories';
import type { Excerpt } from '../excerpt';

export const NEIGHBOR_COUNT = 3;

/** One of a category's members that are most similar to the item being classified. */
export interface Neighbor {
  categoryId: string;
  /** 1 if a user put it in the category, and less otherwise. */
  weight: number;
  similarity: number;
  title: string;
  tags: string[];
  embedding: number[];
}

export interface CandidateCategory extends Pick<
  Category,
  'id' | 'parentId' | 'name'
> {
  systemKey: StartingCategoryKey | null;
}

export interface ClassifierInput extends Excerpt {
  tags: string[];
  categories: CandidateCategory[];
  /** At most `NEIGHBOR_COUNT` per category. */
  neighbors: Neighbor[];
}

export interface Classifier {
  /** Returns the id of one of `input.categories`, or nothing without a confident topic. */
  classifyItem(input: ClassifierInput): Promise<string | undefined>;
}
