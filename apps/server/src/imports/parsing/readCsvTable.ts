import { CsvError, parse, type Options } from 'csv-parse/sync';
import { ApiError } from '../../http/ApiError';
import { assertEntryCountWithinLimit } from '../limits';

const DELIMITERS = [',', ';', '\t', '|'];
// A title, blank rows or Excel's "sep=;" may precede the header.
const HEADER_SEARCH_BYTES = 10_000;

/** Header names are compared in lower case, and by their letters only. */
const HEADER_NAMES = {
  url: ['url', 'link', 'href'],
  title: ['title', 'name'],
  note: ['note', 'notes'],
  highlights: ['highlights', 'selection'],
  description: ['excerpt', 'description'],
  folder: ['folder', 'collection'],
  tags: ['tags', 'labels'],
  date: ['created', 'timestamp', 'date', 'createdat', 'dateadded', 'savedat'],
  pocketDate: ['timeadded'],
  favorite: ['favorite', 'favourite', 'starred'],
  cover: ['cover'],
  password: ['password'],
};
type Column = keyof typeof HEADER_NAMES;

const COLUMN_BY_HEADER_NAME = new Map(
  Object.entries(HEADER_NAMES).flatMap(([column, names]) =>
    names.map(name => [name, column as Column]),
  ),
);

export interface CsvRow {
  lineNumber: number;
  cells: Partial<Record<Column, string>>;
}

interface Header {
  /** In the file's order, with `undefined` for a column that is not used. */
  columns: (Column | undefined)[];
  delimiter: string;
  lineNumber: number;
  /** The byte offset of the header line. */
  offset: number;
}

function findColumn(headerName: string): Column | undefined {
  return COLUMN_BY_HEADER_NAME.get(
    headerName.toLowerCase().replace(/\P{L}/gu, ''),
  );
}

function countKnownColumns({ columns }: Header): number {
  return columns.filter(Boolean).length;
}

/** Returns the line and the delimiter that give a URL column and the most other known ones. */
function findHeader(content: Buffer): Header | undefined {
  const text = content.toString('utf8', 0, HEADER_SEARCH_BYTES);
  const lines = [...text.matchAll(/[^\r\n]*\r?\n?/g)];
  const candidates = lines.flatMap((line, index) =>
    DELIMITERS.map(delimiter => ({
      columns: line[0].split(delimiter).map(findColumn),
      delimiter,
      lineNumber: index + 1,
      offset: Buffer.byteLength(text.slice(0, line.index)),
    })),
  );
  return candidates
    .filter(({ columns }) => columns.includes('url'))
    .sort(
      (first, second) => countKnownColumns(second) - countKnownColumns(first),
    )[0];
}

/** Of two columns with the same meaning, the first that has a value counts. */
function selectCells({ columns }: Header, values: string[]): CsvRow['cells'] {
  const cells: CsvRow['cells'] = {};
  values.forEach((value, index) => {
    const column = columns[index];
    if (column) cells[column] ||= value.trim();
  });
  return cells;
}

function readRows(content: Buffer, header: Header): CsvRow[] {
  const rows: CsvRow[] = [];
  let lineNumber = header.lineNumber;
  const options: Options = {
    bom: true,
    delimiter: header.delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    on_record(values) {
      const cells = selectCells(header, values);
      const isBlank = values.every(value => !value.trim());
      // Files that were joined together repeat the header.
      const isHeader = findColumn(cells.url ?? '') === 'url';
      if (!isBlank && !isHeader) rows.push({ lineNumber, cells });
      assertEntryCountWithinLimit(rows.length);
      // The parser's own count takes a CRLF inside a cell for two lines.
      lineNumber += values.join().split(/\r\n?|\n/).length;
      return null;
    },
  };

  try {
    parse(content.subarray(header.offset), options);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ApiError(
      'invalid_request',
      `Line ${lineNumber}: a quotation mark is never closed. The file may be incomplete.`,
    );
  }
  return rows;
}

/** `content` is UTF-8. Returns nothing if no line near the start is a header with a URL column. */
export function readCsvTable(
  content: Buffer,
): { columns: Header['columns']; rows: CsvRow[] } | undefined {
  const header = findHeader(content);
  return header && { columns: header.columns, rows: readRows(content, header) };
}
