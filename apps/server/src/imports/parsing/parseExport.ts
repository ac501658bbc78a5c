import type { ZodError } from 'zod';
import {
  EXPORT_VERSION,
  exportedItemSchema,
  getStoredHash,
  ITEMS_PATH,
  MANIFEST_PATH,
  manifestSchema,
  type ExportedItem,
  type Manifest,
} from '../../exports/exportFormat';
import { ApiError } from '../../http/ApiError';
import { hashUrl } from '../../items/normalizeUrl';
import type { ImportedItem, ImportEntry } from '../importEntry';
import { assertEntryCountWithinLimit } from '../limits';
import { createOrigin, normalizeTags } from './entryFields';
import { parseJson } from './parseJson';

/** Whole lines of `items.jsonl`. */
interface ItemLines {
  bytes: Uint8Array;
  firstLineNumber: number;
}

export function createExportError(reason: string): ApiError {
  return new ApiError(
    'invalid_request',
    `This export can't be read: ${reason}.`,
  );
}

function describeSchemaError({ issues: [issue] }: ZodError): string {
  const field = issue?.path.join('.');
  return field ? `has an invalid “${field}”` : 'is damaged';
}

export function parseManifest(bytes: Uint8Array): Manifest {
  const json = parseJson(new TextDecoder().decode(bytes));
  const header = manifestSchema.pick({ version: true }).safeParse(json).data;
  if (header && header.version > EXPORT_VERSION) {
    throw new ApiError(
      'invalid_request',
      'This export was made by a newer version of Tuckaway than this server runs.',
    );
  }

  const { data: manifest, error } = manifestSchema.safeParse(json);
  if (error)
    throw createExportError(`${MANIFEST_PATH} ${describeSchemaError(error)}`);
  return manifest;
}

function convertItem(exportedItem: ExportedItem): ImportedItem {
  const {
    id,
    kind,
    url,
    title,
    body,
    description,
    pageText,
    previewImageUrl,
    savedAt,
    tags,
    liked,
    file,
    ...restored
  } = exportedItem;
  return {
    kind,
    title,
    savedAt,
    liked,
    tags: normalizeTags(tags),
    url: url ?? undefined,
    body: body ?? undefined,
    description: description ?? undefined,
    pageText: pageText ?? undefined,
    previewImageUrl: previewImageUrl ?? undefined,
    file: file ?? undefined,
    restored,
  };
}

function getContentHash({ kind, url, file }: ExportedItem): string | undefined {
  if (kind === 'link' && url) return hashUrl(url);
  return file ? getStoredHash(file) : undefined;
}

function parseLine(line: string, lineNumber: number): ImportEntry {
  const { data: item, error } = exportedItemSchema.safeParse(parseJson(line));
  const origin = createOrigin({
    lineNumber,
    fileName: ITEMS_PATH,
    label: item?.title ?? '',
  });
  if (error)
    return {
      origin,
      failureReason: `This line ${describeSchemaError(error)}.`,
    };
  return { origin, item: convertItem(item), contentHash: getContentHash(item) };
}

export function parseItemLines({ bytes, firstLineNumber }: ItemLines): {
  entries: ImportEntry[];
  nextLineNumber: number;
} {
  const lines = new TextDecoder().decode(bytes).split('\n');
  const nextLineNumber = firstLineNumber + lines.length - 1;
  assertEntryCountWithinLimit(nextLineNumber - 1);
  const entries = lines.flatMap((line, index) =>
    line.trim() ? [parseLine(line, firstLineNumber + index)] : [],
  );
  return { entries, nextLineNumber };
}
