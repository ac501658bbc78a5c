export const MAX_IMPORT_TEXT_MEGABYTES = 100;
/** Applies to a ZIP file both packed and unpacked. */
export const MAX_IMPORT_ZIP_MEGABYTES = 2048;
export const MAX_IMPORT_ITEM_COUNT = 100_000;

export const IMPORT_TOO_LARGE_MESSAGE = `This file is too large. The limit is ${MAX_IMPORT_TEXT_MEGABYTES} MB of HTML or CSV, or a ZIP file of ${MAX_IMPORT_ZIP_MEGABYTES / 1024} GB, packed or unpacked.`;

/** An entry of the file that was not saved, or was saved without some of its data. */
export interface ImportProblem {
  /** Such as "Line 12" or "Line 12 of part_000001.csv". */
  location: string;
  /** The entry's title or address. It can be empty. */
  label: string;
  reason: string;
}

export interface Import {
  id: string;
  state: 'running' | 'completed' | 'failed';
  fileName: string;
  /** Equals the sum of the next three counts once the import has ended. */
  totalCount: number;
  createdCount: number;
  duplicateCount: number;
  failedCount: number;
  /** The first entries that were not saved. */
  failures: ImportProblem[];
  warningCount: number;
  /** The first entries that lost their date or a tag. */
  warnings: ImportProblem[];
  createdAt: string;
}

/** `GET /v1/imports`: the running imports, then the newest. */
export interface ImportListResponse {
  imports: Import[];
  nextCursor: string | null;
}

/** `GET /v1/export/summary`: what `GET /v1/export` would contain. */
export interface ExportSummary {
  fileName: string;
  itemCount: number;
  fileCount: number;
  fileByteCount: number;
}
