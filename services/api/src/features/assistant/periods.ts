import type { ParsedComponents } from 'chrono-node';
import { GB } from 'chrono-node/en';
import { DAY_MS, later, startOfWeek } from '../../time';

// Every Date here is the user's wall clock, held in the UTC fields.

/** Whole days, both ends included. */
export interface Period {
  first: Date;
  last: Date;
}

interface Found {
  period: Period;
  /** The words that named it. */
  phrase: string;
}

const NUMBER_WORDS = 'one two three four five six seven eight nine ten'.split(' ');
const UNIT_DAYS: Record<string, number> = { day: 1, week: 7, fortnight: 14, month: 30, year: 365 };
const RECENT = new RegExp(
  `\\b(?:(?:last|past) (\\d{1,2}|few|couple of|${NUMBER_WORDS.join('|')})|past|the last) (day|week|fortnight|month|year)s?\\b`,
);
const CALENDAR_UNIT = /\b(this|last|previous|the) (weekend|week|month|year)\b/;
const WEEKDAYS = 'monday tuesday wednesday thursday friday saturday sunday'.split(' ');
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';

/** Everyday phrases that chrono misses or misreads, put into forms that it reads well. */
const REPHRASINGS: [RegExp, string][] = [
  [/\bbetween (.+?) and /, 'from $1 to '],
  [/\b(the )?day before yesterday\b/, '2 days ago'],
  [/\b(this (morning|afternoon|evening)|tonight|todays)\b/, 'today'],
  [/\b(last night|yesterdays)\b/, 'yesterday'],
  // Left in the question as a word that is not understood, since the range has no start.
  [/(?<!back |backed )\bup to\b/, 'until'],
  [/\b24 hours\b/, '2 days'],
  [/\b(from|during|for) may\b(?! \d)/, 'in may'],
  // Beside a month it may take 24 for the year 2024, and it never does so with an ordinal.
  [new RegExp(`\\b(\\d{1,2}) (${MONTH})\\b`, 'g'), '$1th $2'],
  [new RegExp(`(?<!\\d\\w\\w |of )\\b(${MONTH} \\d{1,2})\\b`, 'g'), '$1th'],
];

function dayAt(year: number, month: number, day: number): Date {
  return new Date(Date.UTC(year, month, day));
}

function addDays(day: Date, days: number): Date {
  return later(day, days * DAY_MS);
}

function oneDay(day: Date): Period {
  return { first: day, last: day };
}

function wholeMonths(year: number, month: number, length = 1): Period {
  return { first: dayAt(year, month, 1), last: dayAt(year, month + length, 0) };
}

/** "the last 3 days", "past week". */
function recentSpan(text: string, today: Date): Found | null {
  const [phrase, amount = '1', unit = ''] = RECENT.exec(text) ?? [];
  if (!phrase) return null;
  const count = Number(amount) || NUMBER_WORDS.indexOf(amount) + 1 || (amount === 'few' ? 3 : 2);
  return {
    phrase,
    period: { first: addDays(today, 1 - count * (UNIT_DAYS[unit] ?? 1)), last: today },
  };
}

/** "this week", "last month". chrono reads these as one instant, not a span. */
function calendarSpan(text: string, today: Date): Found | null {
  const [phrase, which, unit] = CALENDAR_UNIT.exec(text) ?? [];
  if (!phrase) return null;
  const back = which === 'last' || which === 'previous' ? 1 : 0;
  const year = today.getUTCFullYear();
  if (unit === 'year') return { phrase, period: wholeMonths(year - back, 0, 12) };
  if (unit === 'month') return { phrase, period: wholeMonths(year, today.getUTCMonth() - back) };

  const monday = addDays(startOfWeek(today), -7 * back);
  if (unit === 'week') return { phrase, period: { first: monday, last: addDays(monday, 6) } };
  const saturday = addDays(monday, addDays(monday, 5) > today ? -2 : 5);
  return { phrase, period: { first: saturday, last: addDays(saturday, 1) } };
}

/** "Wednesday last week", which chrono takes for the latest Wednesday. */
function weekdayOfWeek(text: string, today: Date): Found | null {
  const [phrase] =
    /\b\w+day (?:of )?(?:this|last) week\b|\b(?:this|last) week (?:on )?\w+day\b/.exec(text) ?? [];
  const weekday = WEEKDAYS.findIndex((name) => phrase?.includes(name));
  if (!phrase || weekday < 0) return null;
  return {
    phrase,
    period: oneDay(addDays(startOfWeek(today), weekday - (phrase.includes('last') ? 7 : 0))),
  };
}

/** "on the 3rd". */
function dayOfMonth(text: string, today: Date): Found | null {
  const [phrase, digits] = /\bthe (\d{1,2})(?:st|nd|rd|th)\b/.exec(text) ?? [];
  const date = Number(digits);
  const day = dayAt(
    today.getUTCFullYear(),
    today.getUTCMonth() - (date > today.getUTCDate() ? 1 : 0),
    date,
  );
  return phrase && day.getUTCDate() === date ? { phrase, period: oneDay(day) } : null;
}

/** Captures are in the past, so "Tuesday" or "3 March" is the latest such day. */
function pastPeriodOf(parts: ParsedComponents, today: Date): Period {
  const [year, month, day] = [
    parts.get('year') ?? 0,
    (parts.get('month') ?? 1) - 1,
    parts.get('day') ?? 1,
  ];
  if (parts.isCertain('month')) {
    const inYear = (candidate: number): Period =>
      parts.isCertain('day') ? oneDay(dayAt(candidate, month, day)) : wholeMonths(candidate, month);
    if (parts.isCertain('year')) return inYear(year);
    const thisYear = today.getUTCFullYear();
    return inYear(inYear(thisYear).first > today ? thisYear - 1 : thisYear);
  }
  const named = dayAt(year, month, day);
  return oneDay(named > today ? addDays(named, -7) : named);
}

/** "yesterday", "last Tuesday", "3 March", "1 to 5 March", "in February". */
function namedDays(text: string, today: Date): Found | null {
  const noon = { instant: later(today, DAY_MS / 2), timezone: 0 };
  // A bare time, such as the 12 in "site at 12", names no day; nor does "now".
  const result = GB.parse(text, noon).find(
    ({ start, text: phrase }) =>
      phrase !== 'now' && (start.isCertain('month') || start.isCertain('weekday')),
  );
  if (!result) return null;
  const { first, last } = pastPeriodOf(result.start, today);
  // The end of a range follows its start, even where that is still to come.
  const horizon = addDays(first, result.end?.isCertain('month') ? 364 : 6);
  return {
    phrase: result.text,
    period: { first, last: result.end ? pastPeriodOf(result.end, horizon).last : last },
  };
}

/** "in 2026". */
function namedYear(text: string): Found | null {
  const [phrase] = /(?<=\b(?:in|during|since) )20\d\d\b/.exec(text) ?? [];
  return phrase ? { phrase, period: wholeMonths(Number(phrase), 0, 12) } : null;
}

/** The days that a lower-case question is about, and the rest of its words. */
export function takePeriod(
  question: string,
  localNow: Date,
): { period: Period | null; rest: string } {
  const today = dayAt(localNow.getUTCFullYear(), localNow.getUTCMonth(), localNow.getUTCDate());
  const text = REPHRASINGS.reduce((words, [from, to]) => words.replace(from, to), question);
  const found = [recentSpan, weekdayOfWeek, calendarSpan, namedDays, dayOfMonth, namedYear]
    .map((read) => read(text, today))
    .find(Boolean);
  const ends = found ? [found.period.first, found.period.last] : [];
  if (!found || !ends.every((day) => day.getUTCFullYear() >= 1970 && day.getUTCFullYear() < 3000)) {
    return { period: null, rest: question };
  }
  const period = text.includes(`since ${found.phrase}`)
    ? { ...found.period, last: today }
    : found.period;
  return { period, rest: text.replace(found.phrase, ' ') };
}
