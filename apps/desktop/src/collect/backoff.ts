const DELAYS_MS = [250, 1_000, 2_000, 5_000, 15_000, 30_000];
const LONGEST_DELAY_MS = 60_000;

/** A run that has to end gives up after this many failures in a row. */
export const TRIES_WHEN_ONCE = 4;

export function delayAfter(failures: number): number {
  return DELAYS_MS[failures - 1] ?? LONGEST_DELAY_MS;
}
