import type { Clock } from '@sitecairn/api';

export interface ShiftableClock extends Clock {
  /** A negative amount turns it back. */
  advance(ms: number): void;
  offsetMs(): number;
}

/** Runs with real time, ahead of it by as much as it has been advanced. */
export function createShiftableClock(initialOffsetMs = 0): ShiftableClock {
  let offset = initialOffsetMs;
  return {
    now: () => new Date(Date.now() + offset),
    advance: (ms) => void (offset += ms),
    offsetMs: () => offset,
  };
}
