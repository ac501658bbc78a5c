import type { CategoryIcon } from './category';
import type { Channel } from './channel';
import type { Source } from './source';

export const ITEM_KINDS = [
  'link',
  'note',
  'image',
  'document',
  'screenshot',
] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const SAVED_VIA_VALUES = [
  'share',
  'agent',
  'extension',
  'manual',
  'import',
] as const;
export type SavedVia = (typeof SAVED_VIA_VALUES)[number];

/** `queued` exists only on a client, until the save reaches the server. */
export const ITEM_STATUSES = [
  'queued',
  'processing',
  'ready',
  'failed',
] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

export type CategorizedBy = 'classifier' | 'rule' | 'user';

/** An item as lists return it: without its long text. */
export interface ItemSummary {
  id: string;
  spaceId: string;
  creatorId: string;
  /** `null`, like the name and the icon, until the pipeline has chosen a category. */
  categoryId: string | null;
  categoryName: string | null;
  categoryIcon: CategoryIcon | null;
  kind: ItemKind;
  title: string;
  url: string | null;
  tags: string[];
  source: Source;
  savedVia: SavedVia;
  agentChannel: Channel | null;
  /** The caller's own like. */
  liked: boolean;
  /** Whether the caller may edit, move and delete the item. */
  canEdit: boolean;
  status: ItemStatus;
  /** API path of the thumbnail; it requires the session token. */
  thumbnailPath: string | null;
  savedAt: string;
  updatedAt: string;
}

export interface Item extends ItemSummary {
  /** The user's own text, in Markdown. */
  body: string | null;
  /** The page's own description. */
  description: string | null;
  /** The text of the page or document. */
  pageText: string | null;
  ocrText: string | null;
  summary: string | null;
  /** The text is long enough for a summary, which only Pro users receive. */
  isSummarizable: boolean;
  /** The page is behind an interstitial, or the file is protected or corrupt. */
  isUnreadable: boolean;
  categorizedBy: CategorizedBy | null;
  /** When set, `GET /v1/items/:id/file` returns the original file. */
  fileRef: string | null;
  fileName: string | null;
  fileMimeType: string | null;
  fileSize: number | null;
}

export interface ItemListResponse {
  items: ItemSummary[];
  nextCursor: string | null;
}

export interface CreateItemResponse {
  item: Item;
  isDuplicate: boolean;
}
