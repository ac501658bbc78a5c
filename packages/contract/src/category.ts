import * as z from 'zod';
import { MAX_CATEGORY_NAME_LENGTH } from './limits';
import { idSchema } from './primitives';
import { collapseWhitespace, createTextSchema } from './text';

/** Lucide icon names. */
export const CATEGORY_ICONS = [
  'folder',
  'chef-hat',
  'dumbbell',
  'plane',
  'shopping-bag',
  'briefcase',
  'cpu',
  'wallet',
  'house',
  'popcorn',
  'video',
  'archive',
  'book-open',
  'graduation-cap',
  'heart-pulse',
  'music',
  'camera',
  'palette',
  'sprout',
  'paw-print',
  'baby',
  'car',
  'shirt',
  'gift',
  'gamepad-2',
  'lightbulb',
  'newspaper',
  'mountain',
  'coffee',
  'wrench',
] as const;
export type CategoryIcon = (typeof CATEGORY_ICONS)[number];

export interface Category {
  id: string;
  spaceId: string;
  parentId: string | null;
  name: string;
  icon: CategoryIcon;
  createdBy: 'system' | 'user' | 'suggestion';
  /** True for Other, which cannot be renamed or deleted. */
  isFallback: boolean;
  /** Includes the items of its sub-categories. */
  itemCount: number;
}

export interface CategoryListResponse {
  categories: Category[];
  nextCursor: string | null;
}

const categoryNameSchema = createTextSchema(MAX_CATEGORY_NAME_LENGTH)
  .overwrite(collapseWhitespace)
  .min(1, 'Enter a name.');

export const createCategoryRequestSchema = z.object({
  name: categoryNameSchema,
  icon: z.enum(CATEGORY_ICONS).default('folder'),
  parentId: idSchema.nullish(),
  /** An empty category with the same parent, which is deleted to make room. */
  replacesCategoryId: idSchema.optional(),
});
export type CreateCategoryRequest = z.input<typeof createCategoryRequestSchema>;

/** `PATCH /v1/categories/:id` */
export const updateCategoryRequestSchema = z.object({
  name: categoryNameSchema.optional(),
  icon: z.enum(CATEGORY_ICONS).optional(),
});
export type UpdateCategoryRequest = z.input<typeof updateCategoryRequestSchema>;

export interface SubcategorySuggestion {
  id: string;
  categoryId: string;
  proposedName: string;
  /** The number of items that accepting the suggestion moves. */
  itemCount: number;
  /** The newest of those items, at most 100. */
  itemIds: string[];
  state: 'open';
}

/** `GET /v1/categories/:id/suggestions`: the open suggestion, if there is one. */
export interface SuggestionListResponse {
  suggestions: SubcategorySuggestion[];
}
