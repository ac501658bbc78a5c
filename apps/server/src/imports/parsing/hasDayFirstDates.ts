import { ApiError } from '../../http/ApiError';
import type { Bookmark } from './bookmark';

const MONTH_COUNT = 12;
const MAX_DAY = 31;
const NUMERIC_DATE =
  /(?<![\d:])(\d{1,2})([/. -]) ?(\d{1,2})\2 ?(\d{4}|\d\d)(?!\d)/;

function findNumericDate({
  date,
  lineNumber,
}: Pick<Bookmark, 'date' | 'lineNumber'>) {
  const match = NUMERIC_DATE.exec(date);
  if (!match) return [];
  const [text, first, separator, second] = match;
  return [
    {
      lineNumber,
      text,
      separator,
      first: Number(first),
      second: Number(second),
    },
  ];
}

/** True if the numbers are a day and a month in this order only. */
function provesOrder(day: number, month: number): boolean {
  return day > MONTH_COUNT && day <= MAX_DAY && month <= MONTH_COUNT;
}

function createAmbiguityError({
  lineNumber,
  text,
}: {
  lineNumber: number;
  text: string;
}): ApiError {
  return new ApiError(
    'invalid_request',
    `Line ${lineNumber}: “${text}” could have the day or the month first, and the other dates don't settle it. Write the dates like 2024-12-31 and import the file again.`,
  );
}

/** Settles the order of a date such as 01/02/2024 from the file's other dates, or throws. */
export function hasDayFirstDates(
  bookmarks: Pick<Bookmark, 'date' | 'lineNumber'>[],
): boolean {
  const dates = bookmarks.flatMap(findNumericDate);
  const hasDayFirst = dates.some(({ first, second }) =>
    provesOrder(first, second),
  );
  const hasMonthFirst = dates.some(({ first, second }) =>
    provesOrder(second, first),
  );
  if (hasDayFirst !== hasMonthFirst) return hasDayFirst;

  // Every locale that writes dots puts the day first.
  if (!hasMonthFirst && dates.every(({ separator }) => separator === '.'))
    return true;

  const ambiguousDate = dates.find(
    ({ first, second }) =>
      first !== second && Math.max(first, second) <= MONTH_COUNT,
  );
  if (ambiguousDate) throw createAmbiguityError(ambiguousDate);
  return true;
}
