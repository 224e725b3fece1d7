import { HOUR, MINUTE, SECOND } from '../support/time';
import type { Capture } from './capture';

const FIRST_DELAYS_MS = [5 * SECOND, 30 * SECOND, 2 * MINUTE, 10 * MINUTE];

export function backoffMs(failures: number): number {
  return FIRST_DELAYS_MS[failures - 1] ?? HOUR;
}

/** A link that damages every upload makes progress each time, so mismatches are counted apart. */
export function retryDelayOf(capture: Capture): number {
  return backoffMs(
    capture.lastError === 'integrity' ? capture.integrityFailures : capture.failureStreak,
  );
}
