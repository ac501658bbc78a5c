import { DateTime, Info } from 'luxon';

export interface DateOptions {
  /** Applies to a date without an offset. */
  timezone: string;
  /** Applies to a date such as 01/02/2024. */
  isDayFirst: boolean;
}

const MAX_DATE_LENGTH = 100;
// Anything earlier is a placeholder, such as 0: the web had no bookmarks yet.
const MIN_YEAR = 1990;
const MAX_YEAR = 2099;
const SPREADSHEET_EPOCH = '1899-12-30';

const DIGIT_GROUPS = /^\d{1,3}([,.' ’])\d{3}\1\d{3}(\1\d{3})*/;
const NUMBER = /^\d+([.,]\d+)?$/;
// With fewer digits, as in 1.7E+09, a spreadsheet has rounded the day away.
const PRECISE_EXPONENTIAL = /^\d[.,]\d{5,}e\+?\d+$/i;

const WEEKDAY = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const ORDINAL_SUFFIX = /(?<=\d)(st|nd|rd|th)( of)?/i;
const TIME =
  /(?:T|\bat |\b)(?<hour>\d{1,2}):(?<minute>\d\d)(?::(?<second>\d\d)(?:[.,]\d+)?)? ?(?<meridiem>[ap]m)? ?(?<utc>z|utc|gmt)?(?<offset>[+-]\d\d(?::?\d\d)?)?/i;
const MONTH_NAMES = Info.months('long', { locale: 'en' }).map(name =>
  name.toLowerCase(),
);

function isPlausible(date: DateTime): boolean {
  return date.year >= MIN_YEAR && date.year <= MAX_YEAR;
}

/** The plausible ranges of these units do not overlap, so at most one candidate is plausible. */
function listNumberCandidates(text: string, zone: string): DateTime[] {
  const value = Number(text.replace(',', '.'));
  if (value < 100_000) {
    const wallTime = DateTime.fromISO(SPREADSHEET_EPOCH, { zone: 'utc' }).plus({
      seconds: Math.round(value * 86_400),
    });
    return [wallTime.setZone(zone, { keepLocalTime: true })];
  }
  if (/^\d{8}$/.test(text)) return [DateTime.fromISO(text, { zone })];
  // Unix time in seconds, milliseconds or microseconds.
  return [value * 1000, value, value / 1000].map(milliseconds =>
    DateTime.fromMillis(Math.round(milliseconds), { zone: 'utc' }),
  );
}

function parseMonth(token: string): number {
  // A shorter abbreviation, such as "Ma", is ambiguous, and gives NaN.
  if (token.length < 3) return Number(token);
  return (
    MONTH_NAMES.findIndex(name => name.startsWith(token.toLowerCase())) + 1
  );
}

function parseYear(token: string): number {
  const year = Number(token);
  if (token.length > 2) return year;
  return year + (1900 + year >= MIN_YEAR ? 1900 : 2000);
}

/** Reads 2024/03/05, 5 March 2024, Mar 5th, 2024, 05-Mar-24, 5.3.2024 and the like. */
function parseCalendarDay(text: string, isDayFirst: boolean) {
  const [first, second, third, ...extraParts] =
    text
      .replace(WEEKDAY, '')
      .replace(ORDINAL_SUFFIX, '')
      .match(/\d+|\p{L}+/gu) ?? [];
  if (!first || !second || !third || extraParts.length > 0) return undefined;

  if (/^\d{4}$/.test(first)) {
    return {
      year: Number(first),
      month: parseMonth(second),
      day: Number(third),
    };
  }
  const startsWithDay =
    NUMBER.test(first) && (isDayFirst || !NUMBER.test(second));
  const [day, month] = startsWithDay ? [first, second] : [second, first];
  return { year: parseYear(third), month: parseMonth(month), day: Number(day) };
}

function parseTimeOfDay(text: string) {
  const {
    hour = 0,
    minute = 0,
    second = 0,
    meridiem,
    utc,
    offset,
  } = TIME.exec(text)?.groups ?? {};
  const afternoonHours = meridiem?.toLowerCase() === 'pm' ? 12 : 0;
  return {
    hour: meridiem ? (Number(hour) % 12) + afternoonHours : Number(hour),
    minute: Number(minute),
    second: Number(second),
    zone: offset
      ? `UTC${offset.replace(/(\d\d)(\d\d)/, '$1:$2')}`
      : utc && 'UTC',
  };
}

function listTextCandidates(
  text: string,
  { timezone, isDayFirst }: DateOptions,
): DateTime[] {
  // Luxon would read a time alone as today.
  const isoDate =
    /^\d{4}/.test(text) &&
    DateTime.fromISO(text, { zone: timezone, setZone: true });
  if (isoDate && isoDate.isValid) return [isoDate];

  const day = parseCalendarDay(text.replace(TIME, ' '), isDayFirst);
  if (!day || Object.values(day).some(Number.isNaN)) return [];
  const { zone = timezone, ...time } = parseTimeOfDay(text);
  return [DateTime.fromObject({ ...day, ...time }, { zone })];
}

/** Returns the instant as ISO 8601, or nothing if `value` is no plausible date. */
export function parseDate(
  value: string,
  options: DateOptions,
): string | undefined {
  if (value.length > MAX_DATE_LENGTH) return undefined;
  const text = value
    .replace(/\s+/g, ' ')
    .trim()
    .replace(DIGIT_GROUPS, groups => groups.replace(/\D/g, ''));
  const candidates =
    NUMBER.test(text) || PRECISE_EXPONENTIAL.test(text)
      ? listNumberCandidates(text, options.timezone)
      : listTextCandidates(text, options);
  return candidates.find(isPlausible)?.toJSDate().toISOString();
}
