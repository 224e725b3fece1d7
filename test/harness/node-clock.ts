import type { Clock } from '@sitecairn/capture-core';

export type NodeClock = ReturnType<typeof createNodeClock>;

/** Runs with real time, `speed` times as fast, and can be moved on so that no test has to wait. */
export function createNodeClock(speed = 1) {
  const timers = new Set<{ dueAt: number; arm(): void }>();
  const bootedAt = performance.now();
  let wallAtBoot = Date.now();
  let skippedMs = 0;
  let offsetMinutes = 0;

  const uptime = () => (performance.now() - bootedAt) * speed + skippedMs;

  const clock: Clock = {
    uptime,
    now: () => Math.floor(wallAtBoot + uptime()),
    utcOffsetMinutes: () => offsetMinutes,
    after(delayMs, run) {
      let handle: NodeJS.Timeout | undefined;
      const cancel = () => {
        clearTimeout(handle);
        timers.delete(timer);
      };
      const timer = {
        dueAt: uptime() + delayMs,
        arm() {
          clearTimeout(handle);
          handle = setTimeout(
            () => {
              cancel();
              run();
            },
            Math.max(0, Math.ceil((timer.dueAt - uptime()) / speed)),
          );
        },
      };
      timers.add(timer);
      timer.arm();
      return cancel;
    },
  };

  return {
    ...clock,
    /** Time passes, and timers that fall due fire. */
    advance(ms: number) {
      skippedMs += ms;
      for (const timer of [...timers].sort((a, b) => a.dueAt - b.dueAt)) timer.arm();
    },
    /** Someone sets the clock. Timers are unaffected. */
    set: (at: number) => void (wallAtBoot = at - uptime()),
    setUtcOffset: (minutes: number) => void (offsetMinutes = minutes),
    pendingTimers: () => timers.size,
  };
}
