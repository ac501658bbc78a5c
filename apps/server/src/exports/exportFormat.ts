import {
  CATEGORY_ICONS,
  CHANNELS,
  collapseWhitespace,
  createCategoryRequestSchema,
  createTextSchema,
  idSchema,
  ITEM_KINDS,
  linkUrlSchema,
  MAX_FILE_BYTES,
  MAX_SPACE_NAME_LENGTH,
  MAX_SPACES_PER_USER,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  PLAN_LIMITS,
  SAVED_VIA_VALUES,
  SOURCES,
  timestampSchema,
} from '@tuckaway/contract';
import { z } from 'zod';

// Every later release must read this format: see docs/import-export.md before changing it.
export const EXPORT_VERSION = 1;

export const MANIFEST_PATH = 'tuckaway.json';
export const ITEMS_PATH = 'items.jsonl';
export const BOOKMARKS_PATH = 'bookmarks.html';

export const MAX_PATH_LENGTH = 500;

const { categoriesPerSpace, subcategoriesPerCategory } = PLAN_LIMITS.pro;
const MAX_CATEGORY_COUNT = categoriesPerSpace * (1 + subcategoriesPerCategory);

const shortTextSchema = createTextSchema(MAX_TITLE_LENGTH);
const longTextSchema = createTextSchema(MAX_TEXT_LENGTH).nullable();

const categorySchema = z.object({
  id: idSchema,
  parentId: idSchema.nullable(),
  name: createCategoryRequestSchema.shape.name,
  icon: z.enum(CATEGORY_ICONS).catch('folder'),
  createdBy: z.enum(['system', 'user', 'suggestion']).catch('user'),
  systemKey: shortTextSchema.nullable(),
});
export type ExportedCategory = z.infer<typeof categorySchema>;

const spaceSchema = z.object({
  id: idSchema,
  name: createTextSchema(MAX_SPACE_NAME_LENGTH)
    .overwrite(collapseWhitespace)
    .min(1),
  isPersonal: z.boolean(),
  categories: z.array(categorySchema).max(MAX_CATEGORY_COUNT),
});
export type ExportedSpace = z.infer<typeof spaceSchema>;

export const manifestSchema = z.object({
  version: z.int().min(1),
  exportedAt: timestampSchema,
  spaces: z.array(spaceSchema).max(MAX_SPACES_PER_USER),
});
export type Manifest = z.infer<typeof manifestSchema>;

const fileSchema = z.object({
  path: createTextSchema(MAX_PATH_LENGTH),
  name: shortTextSchema,
  mimeType: shortTextSchema,
  size: z.int().min(0).max(MAX_FILE_BYTES),
  sha256: z.hex().length(64),
});
export type ExportedFile = z.infer<typeof fileSchema>;

export const exportedItemSchema = z.object({
  id: idSchema,
  spaceId: idSchema,
  categoryId: idSchema.nullable(),
  categorizedBy: z.enum(['classifier', 'rule', 'user']).nullable(),
  kind: z.enum(ITEM_KINDS),
  status: z.enum(['processing', 'ready', 'failed']),
  title: shortTextSchema,
  hasUserTitle: z.boolean(),
  hasExtractedTitle: z.boolean(),
  url: linkUrlSchema.nullable(),
  tags: z.array(shortTextSchema),
  hasUserTags: z.boolean(),
  liked: z.boolean(),
  savedAt: timestampSchema,
  source: z.enum(SOURCES).catch('other'),
  savedVia: z.enum(SAVED_VIA_VALUES).catch('import'),
  agentChannel: z.enum(CHANNELS).nullable().catch(null),
  isUnreadable: z.boolean(),
  isVideo: z.boolean(),
  previewImageUrl: linkUrlSchema.nullable(),
  body: longTextSchema,
  description: longTextSchema,
  summary: longTextSchema,
  pageText: longTextSchema,
  ocrText: longTextSchema,
  file: fileSchema.nullable(),
});
export type ExportedItem = z.infer<typeof exportedItemSchema>;

/** Returns the file's hash in the encoding of `StoredFile.hash`. */
export function getStoredHash({ sha256 }: ExportedFile): string {
  return Buffer.from(sha256, 'hex').toString('base64url');
}
