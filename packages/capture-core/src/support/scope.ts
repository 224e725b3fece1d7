import { isRemoteError } from '../errors';
import type { Ports, Release } from '../ports';
import { SECOND, sleep } from './time';

const PERSIST_INTERVAL_MS = 5 * SECOND;

/** The lifetime of background work, so that closing an account leaves nothing running. */
export interface Scope {
  readonly signal: AbortSignal;
  /** Starts a task. A failed API call is routine here; any other error is reported. */
  run(task: () => Promise<unknown>): void;
  /** Makes `close` wait for work whose result someone else handles. */
  track<T>(work: Promise<T>): Promise<T>;
  /** Repeats storage work that must not be given up, until it succeeds or the scope closes. */
  persist<T>(task: () => Promise<T>, onDelay?: () => void): Promise<T>;
  own(release: Release): void;
  sleep(delayMs: number): Promise<void>;
  close(): Promise<void>;
}

export function createScope({ clock, reportError }: Pick<Ports, 'clock' | 'reportError'>): Scope {
  const closing = new AbortController();
  const running = new Set<Promise<unknown>>();
  const releases: Release[] = [];

  function track<T>(work: Promise<T>): Promise<T> {
    const tracked = work.finally(() => running.delete(tracked));
    running.add(tracked);
    return tracked;
  }

  return {
    signal: closing.signal,
    track,
    run(task) {
      if (closing.signal.aborted) return;
      track(task()).catch((error: unknown) => {
        if (!isRemoteError(error)) reportError(error);
      });
    },
    async persist(task, onDelay) {
      for (let failures = 0; ; failures += 1) {
        try {
          return await task();
        } catch (error) {
          if (closing.signal.aborted) throw error;
          if (failures === 0) {
            reportError(error);
            onDelay?.();
          }
          await sleep(clock, PERSIST_INTERVAL_MS, closing.signal);
        }
      }
    },
    own: (release) => void (closing.signal.aborted ? release() : releases.push(release)),
    sleep: (delayMs) => sleep(clock, delayMs, closing.signal),
    async close() {
      closing.abort();
      for (const release of releases.splice(0)) release();
      while (running.size > 0) await Promise.allSettled([...running]);
    },
  };
}
