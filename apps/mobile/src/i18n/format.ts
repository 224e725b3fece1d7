import type { Clock } from '@sitecairn/capture-core';
import type { TFunction } from 'i18next';
import moment, { type Moment } from 'moment';

const BYTE_UNITS = ['b', 'kb', 'mb', 'gb', 'tb'] as const;
const ISO_DAY = 'YYYY-MM-DD';

export interface Format {
  bytes(count: number): string;
  /** `2:05`, or `1:02:05` from an hour on. */
  duration(ms: number): string;
  /** A capture's time of day, as the clock read where it was made. It names its zone if the phone has left it. */
  siteTime(capturedAt: string): string;
  /** The same in full, with its date, seconds and UTC offset. */
  siteMoment(capturedAt: string): string;
  /** `Today`, `Yesterday` or the date. */
  day(day: string): string;
  /** The UTC offset where the phone is now, such as `+10:00`. */
  offset(): string;
  /** An instant's date where the phone is now. */
  date(instant: string): string;
  /** An instant where the phone is now, worded to fit inside a sentence. */
  when(instant: string, precision?: 'minute' | 'second'): string;
}

export function createFormat(
  t: TFunction,
  clock: Pick<Clock, 'now' | 'utcOffsetMinutes'>,
  uses24HourClock: boolean,
): Format {
  const hours = uses24HourClock ? 'clock24' : 'clock12';
  const here = (at: string | number): Moment =>
    moment.utc(new Date(at)).utcOffset(clock.utcOffsetMinutes());
  const offsetHere = (): string => here(clock.now()).format('Z');
  const daysAgo = (day: string): number =>
    moment.utc(here(clock.now()).format(ISO_DAY)).diff(moment.utc(day), 'days');

  return {
    bytes(count) {
      let size = count;
      let step = 0;
      for (; size >= 999.5 && step < BYTE_UNITS.length - 1; step += 1) size /= 1024;
      const amount = Number(size.toFixed(step > 1 && size < 100 ? 1 : 0));
      return t(`formats.bytes.${BYTE_UNITS[step] ?? 'b'}`, { amount });
    },
    duration(ms) {
      const wholeHours = Math.floor(moment.duration(ms).asHours());
      const rest = moment.utc(ms);
      return wholeHours > 0 ? `${wholeHours}:${rest.format('mm:ss')}` : rest.format('m:ss');
    },
    siteTime(capturedAt) {
      // The text starts with the site's own clock. Moment's parser is too slow for a flung list.
      const time = moment
        .utc(Date.parse(`${capturedAt.slice(0, 16)}Z`))
        .format(t(`formats.${hours}.minute`));
      const offset = capturedAt.endsWith('Z') ? '+00:00' : capturedAt.slice(-6);
      return offset === offsetHere() ? time : t('formats.timeInZone', { time, offset });
    },
    siteMoment(capturedAt) {
      const at = moment.parseZone(capturedAt);
      return t('formats.siteMoment', {
        date: at.format(t('formats.date')),
        time: at.format(t(`formats.${hours}.second`)),
        offset: at.format('Z'),
      });
    },
    day(day) {
      const ago = daysAgo(day);
      if (ago === 0) return t('formats.today');
      return ago === 1 ? t('formats.yesterday') : moment.utc(day).format(t('formats.weekday'));
    },
    offset: offsetHere,
    date: (instant) => here(instant).format(t('formats.date')),
    when(instant, precision = 'minute') {
      const at = here(instant);
      const time = at.format(t(`formats.${hours}.${precision}`));
      return daysAgo(at.format(ISO_DAY)) === 0
        ? t('formats.todayAt', { time })
        : t('formats.dateAt', { date: at.format(t('formats.date')), time });
    },
  };
}

/** Joins sentences into a paragraph, leaving out those that do not apply. */
export function joinSentences(...sentences: (string | false | null)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** Joins short facts into one line, leaving out those that do not apply. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
