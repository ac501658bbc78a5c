import type { ImportProblem } from '@tuckaway/contract';
import type { ExportedFile, ExportedItem } from '../exports/exportFormat';
import type { NewItem } from '../items/newItem';

/** What an export holds of an item beyond the fields of a new save. */
export type RestoredState = Pick<
  ExportedItem,
  | 'spaceId'
  | 'categoryId'
  | 'categorizedBy'
  | 'status'
  | 'hasUserTitle'
  | 'hasExtractedTitle'
  | 'hasUserTags'
  | 'source'
  | 'savedVia'
  | 'agentChannel'
  | 'isUnreadable'
  | 'isVideo'
  | 'summary'
  | 'ocrText'
>;

export interface ImportedItem extends Pick<
  NewItem,
  | 'kind'
  | 'url'
  | 'title'
  | 'body'
  | 'description'
  | 'pageText'
  | 'previewImageUrl'
  | 'savedAt'
> {
  tags: string[];
  liked: boolean;
  file?: ExportedFile;
  restored?: RestoredState;
}

export type EntryOrigin = Omit<ImportProblem, 'reason'>;

interface ValidEntry {
  origin: EntryOrigin;
  item: ImportedItem;
  /** The hash by which `storeItem` finds a duplicate. A note has none. */
  contentHash?: string;
  /** Names the data that the item is saved without. */
  warning?: string;
}

interface InvalidEntry {
  origin: EntryOrigin;
  failureReason: string;
}

/** One bookmark, CSV row or exported item. It is stored as JSON in `import_entries`. */
export type ImportEntry = ValidEntry | InvalidEntry;

/** Where the items of an exported category go. */
export interface CategoryTarget {
  /** Absent when the top-level category did not fit; its items then go to Other. */
  categoryId?: string;
  /** The names of the categories that did not fit. */
  tags: string[];
}
