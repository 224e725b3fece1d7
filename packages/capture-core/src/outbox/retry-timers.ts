import type { Clock, Release } from '../ports';
import { MINUTE } from '../support/time';

/** Thousands of waits then cost a few passes a second at most. */
const MIN_SLEEP_MS = 200;
/** The clock may be changed meanwhile. */
const MAX_SLEEP_MS = MINUTE;

interface Wait {
  dueAt: number;
  delayMs: number;
}

/** Many waits on one timer, since each of the phone's timers is a native object. */
export interface RetryTimers {
  set(id: string, wait: Wait): void;
  clear(id: string): void;
  /** Timers stand still while the app is suspended, so this looks at the clock instead. */
  checkDue(): void;
  /** Ends every wait now. */
  expireAll(): void;
  /** Never later than the next wait ends; infinite when there is none. */
  nextDueInMs(): number;
  stop(): void;
}

export function createRetryTimers(clock: Clock, onDue: (ids: string[]) => void): RetryTimers {
  const waits = new Map<string, Wait>();
  let earliest = Infinity;
  let cancel: Release | undefined;

  /** A wait that has more than its whole length left means that the clock was set back. */
  const dueAtOf = ({ dueAt, delayMs }: Wait, now: number): number =>
    dueAt - now > delayMs ? now : dueAt;

  function wakeAt(dueAt: number): void {
    cancel?.();
    earliest = dueAt;
    if (dueAt === Infinity) return;
    const sleepMs = Math.max(MIN_SLEEP_MS, Math.min(dueAt - clock.now(), MAX_SLEEP_MS));
    cancel = clock.after(sleepMs, () => expire(false));
  }

  function expire(all: boolean): void {
    const now = clock.now();
    const due: string[] = [];
    let next = Infinity;
    for (const [id, wait] of waits) {
      const dueAt = dueAtOf(wait, now);
      if (all || dueAt <= now) due.push(id);
      else next = Math.min(next, dueAt);
    }
    for (const id of due) waits.delete(id);
    wakeAt(next);
    onDue(due);
  }

  return {
    set(id, wait) {
      waits.set(id, wait);
      const dueAt = dueAtOf(wait, clock.now());
      if (dueAt < earliest) wakeAt(dueAt);
    },
    clear(id) {
      if (waits.delete(id) && waits.size === 0) wakeAt(Infinity);
    },
    checkDue: () => expire(false),
    expireAll: () => expire(true),
    nextDueInMs: () => earliest - clock.now(),
    stop: () => wakeAt(Infinity),
  };
}
