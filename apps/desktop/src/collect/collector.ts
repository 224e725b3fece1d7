import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApiClient, createTransport } from '@sitecairn/api-client';
import { problemOf } from '../problems';
import { delayAfter, TRIES_WHEN_ONCE } from './backoff';
import { type CollectOptions, type CollectOutcome, type Run, systemClock } from './options';
import { createReceipts } from './receipts';
import { createWorkload } from './workload';

const STALL_MS = 30_000;
const WAIT_SECONDS = 25;
const NO_PROJECTS_PAUSE_MS = 1_000;
/** Under a steady stream of captures the wait never runs out, and tidying must still get its turn. */
const WAITS_BETWEEN_LISTINGS = 100;

/** Collects an account's captures into their project folders. Nothing is running when it resolves. */
export async function collect(options: CollectOptions): Promise<CollectOutcome> {
  const { once = false, stallMs = STALL_MS, waitSeconds = WAIT_SECONDS } = options;
  const stopper = new AbortController();
  const { signal } = stopper;
  setMaxListeners(0, signal);

  let ended: CollectOutcome['ended'] | undefined;
  function end(reason: CollectOutcome['ended']): void {
    ended ??= reason;
    stopper.abort();
  }
  const stop = (): void => end('stopped');

  const connection = { ...options.connection, onUnauthorized: () => end('signed_out') };
  const api = createApiClient(connection);
  const run: Run = {
    transport: createTransport(connection),
    account: options.account,
    clock: options.clock ?? systemClock,
    stallMs,
    signal,
    receipts: createReceipts(api, { signal, timeout: stallMs }),
    emit: (event) => options.onEvent?.(event),
  };
  const workload = createWorkload(run, once);
  let cursor: string | undefined;
  let isConnected = false;

  /** Starts on the relay's next page. Resolves to how many captures were new, or null at its end. */
  async function takePage(wait: number): Promise<number | null> {
    for (let failures = 1; ; failures++) {
      signal.throwIfAborted();
      const projects = await options.projects();
      if (workload.setProjects(projects)) cursor = undefined;
      if (projects.length === 0) {
        if (wait > 0) await sleep(NO_PROJECTS_PAUSE_MS, undefined, { signal });
        return null;
      }
      try {
        // After a failure, an answer at once says that the connection is back.
        const seconds = isConnected ? wait : 0;
        const { page, started } = await workload.take(() =>
          api.listRelay(
            { projectId: projects.map(({ id }) => id), after: cursor, wait: seconds },
            { signal, timeout: seconds * 1000 + stallMs },
          ),
        );
        if (!isConnected) run.emit({ type: 'connected' });
        isConnected = true;
        cursor = page.next ?? cursor;
        return page.next === null ? null : started;
      } catch (error) {
        signal.throwIfAborted();
        isConnected = false;
        run.emit({ type: 'problem', problem: problemOf(error) });
        if (once && failures >= TRIES_WHEN_ONCE) end('unreachable');
        else await run.clock.sleep(delayAfter(failures), signal);
      }
    }
  }

  /** Goes through all that waits, and resolves to how many captures were new. */
  async function takeAll(): Promise<number> {
    cursor = undefined;
    for (let total = 0; ;) {
      const started = await takePage(0);
      if (started === null) return total;
      total += started;
    }
  }

  async function drain(): Promise<void> {
    await takeAll();
    for (let isDone = false; !isDone;) {
      // Listing now and then notices a dead server sooner than every capture timing out would.
      const isSettled = await Promise.race([
        workload.settled().then(() => true),
        sleep(stallMs, false, { signal }),
      ]);
      isDone = (await takeAll()) === 0 && isSettled;
    }
    workload.tidy();
    await workload.settled();
    end('finished');
  }

  async function watch(): Promise<never> {
    for (;;) {
      await takeAll();
      workload.tidy();
      for (let waits = 0; waits < WAITS_BETWEEN_LISTINGS; waits++) {
        if ((await takePage(waitSeconds)) === null) break;
      }
    }
  }

  options.signal?.addEventListener('abort', stop);
  if (options.signal?.aborted) stop();
  try {
    await (once ? drain() : watch());
  } catch (error) {
    if (!signal.aborted) throw error;
  } finally {
    options.signal?.removeEventListener('abort', stop);
    stopper.abort();
    await workload.settled();
  }
  return { ended: ended ?? 'stopped', ...workload.counts() };
}
