import moment from 'moment';
import type { Clock } from '../ports';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The locale is pinned because others write their own digits. */
export function localTime(at: number, clock: Clock): string {
  return moment(at)
    .locale('en')
    .utcOffset(clock.utcOffsetMinutes())
    .format('YYYY-MM-DDTHH:mm:ss.SSSZ');
}

export function instant(at: number): string {
  return new Date(at).toISOString();
}

/** Resolves after the delay, or as soon as the signal aborts. */
export function sleep(clock: Clock, delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const wake = (): void => {
      cancel();
      signal.removeEventListener('abort', wake);
      resolve();
    };
    const cancel = clock.after(delayMs, wake);
    signal.addEventListener('abort', wake);
  });
}
