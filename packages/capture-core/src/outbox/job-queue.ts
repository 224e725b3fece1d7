import type { AccountParts } from '../account/parts';
import { backoffMs, retryDelayOf } from '../captures/backoff';
import type { Capture } from '../captures/capture';
import { mapInBatches } from '../support/batches';
import { type Job, jobFor, LANE_COUNT } from './jobs';
import { createRetryTimers } from './retry-timers';

/** Which captures have work that may start, and which are waiting out a backoff. */
export interface JobQueue {
  /** Files a capture by what it needs now. */
  place(capture: Capture): void;
  /** Takes out the lane's oldest capture. It must be placed again when its job ends. */
  take(lane: number): { capture: Capture; job: Job } | null;
  /** Backs off a job that ended and is still needed, which the capture's own state does not record. */
  rest(id: string, job: Job): void;
  checkDue(): void;
  /** Ends every backoff. */
  wake(): void;
  nextDueInMs(): number;
}

export function createJobQueue(parts: AccountParts, onReady: () => void): JobQueue {
  const { clock, library, scope } = parts;
  const lanes = Array.from(
    { length: LANE_COUNT },
    () => new Map<string, { capture: Capture; job: Job }>(),
  );
  const setbacks = new Map<string, { jobName: string; count: number; resting: boolean }>();

  const retries = createRetryTimers(clock, (ids) => {
    scope.run(() =>
      mapInBatches(ids, (id) => scope.persist(() => library.apply(id, { type: 'retry_due' }))),
    );
    onReady();
  });
  const rests = createRetryTimers(clock, (ids) => {
    for (const id of ids) {
      const setback = setbacks.get(id);
      if (setback) setback.resting = false;
      const capture = library.get(id);
      if (capture) place(capture);
    }
    onReady();
  });
  scope.own(retries.stop);
  scope.own(rests.stop);

  function place(capture: Capture): void {
    const { id, nextAttemptAt } = capture;
    if (nextAttemptAt)
      retries.set(id, { dueAt: Date.parse(nextAttemptAt), delayMs: retryDelayOf(capture) });
    else retries.clear(id);

    const job = jobFor(parts, capture);
    if (setbacks.get(id)?.jobName !== job?.name) {
      setbacks.delete(id);
      rests.clear(id);
    }
    lanes.forEach((waiting, lane) => {
      if (job?.lane === lane && !setbacks.get(id)?.resting) waiting.set(id, { capture, job });
      else waiting.delete(id);
    });
  }

  return {
    place,
    take(lane) {
      const [oldest] = lanes[lane]?.values() ?? [];
      if (oldest) lanes[lane]?.delete(oldest.capture.id);
      return oldest ?? null;
    },
    rest(id, job) {
      const count = (setbacks.get(id)?.count ?? 0) + 1;
      setbacks.set(id, { jobName: job.name, count, resting: true });
      rests.set(id, { dueAt: clock.now() + backoffMs(count), delayMs: backoffMs(count) });
    },
    checkDue() {
      retries.checkDue();
      rests.checkDue();
    },
    wake() {
      retries.expireAll();
      rests.expireAll();
    },
    nextDueInMs: () => Math.min(retries.nextDueInMs(), rests.nextDueInMs()),
  };
}
