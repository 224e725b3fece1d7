import type { Clock } from '@sitecairn/capture-core';
import { conditions, watchConditions } from './conditions';

const skippedMs = (): number => conditions.getState().clockOffsetMs;
const uptime = (): number => performance.now() + skippedMs();

/** Real time, plus the time that was skipped. Timers that fall within a skip fire at once. */
export const clock: Clock = {
  now: () => Date.now() + skippedMs(),
  uptime,
  utcOffsetMinutes: () => -new Date(clock.now()).getTimezoneOffset(),
  after(delayMs, run) {
    const dueAt = uptime() + delayMs;
    let timer = setTimeout(fire, delayMs);
    const unwatch = watchConditions(['clockOffsetMs'], () => {
      clearTimeout(timer);
      timer = setTimeout(fire, Math.max(0, dueAt - uptime()));
    });
    function cancel(): void {
      clearTimeout(timer);
      unwatch();
    }
    function fire(): void {
      cancel();
      run();
    }
    return cancel;
  },
};
