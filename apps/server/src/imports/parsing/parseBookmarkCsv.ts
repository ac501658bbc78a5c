import { z } from 'zod';
import type { Bookmark } from './bookmark';
import { parseJson } from './parseJson';
import { readCsvTable, type CsvRow } from './readCsvTable';

/** Instapaper and Raindrop give these names to links that are in no folder. */
const BUILT_IN_FOLDER_NAME = /^(unread|archive|starred|unsorted)$/i;
// A spreadsheet writes "true" in the language of its user.
const TRUE_VALUE =
  /^(true|yes|y|x|1|wahr|vrai|vero|waar|verdadero|verdadeiro)$/i;

const jsonTagsSchema = z.array(z.string());

function splitTags(cell: string, separator: string): string[] {
  // Instapaper writes a JSON array.
  const jsonTags = cell.startsWith('[')
    ? jsonTagsSchema.safeParse(parseJson(cell)).data
    : undefined;
  return jsonTags ?? cell.split(separator);
}

function convertRow(
  { lineNumber, cells }: CsvRow,
  tagSeparator: string,
): Bookmark {
  const { url = '', title = '', tags = '', folder = '', favorite = '' } = cells;
  const folderNames = BUILT_IN_FOLDER_NAME.test(folder)
    ? []
    : folder.split('/');
  return {
    lineNumber,
    url,
    title,
    note: [cells.note, cells.highlights].filter(Boolean).join('\n\n'),
    date: cells.pocketDate ?? cells.date ?? '',
    tags: [...splitTags(tags, tagSeparator), ...folderNames],
    isFavorite: TRUE_VALUE.test(favorite) || folder.toLowerCase() === 'starred',
    description: cells.description,
    imageUrl: cells.cover,
  };
}

/** Reads the CSV of Pocket, Raindrop and Instapaper. Returns nothing for any other text. */
export function parseBookmarkCsv(content: Buffer): Bookmark[] | undefined {
  const table = readCsvTable(content);
  // A browser's export of passwords also has a URL column, and its notes are secret.
  if (!table || table.columns.includes('password')) return undefined;

  const tagSeparator = table.columns.includes('pocketDate') ? '|' : ',';
  return table.rows.map(row => convertRow(row, tagSeparator));
}
