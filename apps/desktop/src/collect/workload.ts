import { isRefusal } from '@sitecairn/api-client';
import type { RelayItem } from '@sitecairn/contracts';
import type { ProjectFolder } from '../folder/layout';
import { type Problem, problemOf } from '../problems';
import { delayAfter, TRIES_WHEN_ONCE } from './backoff';
import { createLane, type Lane } from './lane';
import type { CollectOutcome, Run } from './options';

/** The captures that a run has seen, each retried by itself until it is delivered or gone. */
interface Workload {
  /** True if that changes which projects are collected, or where to. */
  setProjects(projects: ProjectFolder[]): boolean;
  /** Starts on the items of a listing that are new, and counts them. */
  take<Page extends { items: RelayItem[] }>(
    list: () => Promise<Page>,
  ): Promise<{ page: Page; started: number }>;
  /** Call only after a full listing: it deletes unfinished files of captures that were not in it. */
  tidy(): void;
  settled(): Promise<void>;
  counts(): Omit<CollectOutcome, 'ended'>;
}

/** A capture is staged again if the server's copy was damaged or expired. */
function stagingOf({ key, createdAt }: RelayItem): string {
  return `${key} ${createdAt}`;
}

export function createWorkload(run: Run, once: boolean): Workload {
  let lanes = new Map<string, Lane>();
  const tasks = new Map<string, Promise<void>>();
  const tidying = new Map<Lane, Promise<void>>();
  const waiting = new Map<string, RelayItem>();
  const endedSinceListing = new Set<string>();
  let delivered = 0;

  // One listener for all pauses: adding thousands to a signal takes quadratic time.
  const pauses = new Set<AbortController>();
  run.signal.addEventListener('abort', () => pauses.forEach((each) => each.abort()));

  async function pause(ms: number): Promise<void> {
    if (run.signal.aborted) return;
    const own = new AbortController();
    pauses.add(own);
    await Promise.allSettled([run.clock.sleep(ms, own.signal)]);
    pauses.delete(own);
  }

  function finish(item: RelayItem): void {
    endedSinceListing.add(stagingOf(item));
    const latest = waiting.get(item.capture.captureId);
    if (latest && stagingOf(latest) === stagingOf(item)) waiting.delete(item.capture.captureId);
  }

  async function pursue(captureId: string): Promise<void> {
    let failures = 0;
    let mismatches = 0;
    let furthest = 0;
    for (let item; (item = waiting.get(captureId)) && !run.signal.aborted;) {
      const problem = await attempt(item, (receivedBytes) => {
        // New bytes show that the link works, though not that a damaged download will come right.
        if (receivedBytes > furthest) [furthest, failures] = [receivedBytes, mismatches];
      });
      if (!problem) continue;
      if (problem.code === 'integrity') [furthest, mismatches] = [0, mismatches + 1];
      failures++;
      const needsUser = problem.code === 'folder_missing' || problem.code === 'disk_full';
      if (once && (needsUser || failures >= TRIES_WHEN_ONCE)) break;
      await pause(delayAfter(failures));
    }
    tasks.delete(captureId);
  }

  async function attempt(
    item: RelayItem,
    onProgress: (receivedBytes: number) => void,
  ): Promise<Problem | void> {
    const lane = lanes.get(item.capture.projectId);
    if (!lane) return finish(item);
    const { project } = lane;
    try {
      const path = await lane.deliver(item, (receivedBytes) => {
        onProgress(receivedBytes);
        run.emit({ type: 'progress', project, item, receivedBytes });
      });
      delivered++;
      run.emit({ type: 'delivered', project, item, path });
    } catch (error) {
      if (run.signal.aborted) return;
      if (!isRefusal(error, 'not_found')) {
        const problem = problemOf(error);
        run.emit({ type: 'problem', problem, project, item });
        return problem;
      }
      run.emit({ type: 'gone', project, item });
    }
    finish(item);
  }

  /** True if the capture is new. One that the phone has sent again takes its older item's place. */
  function admit(item: RelayItem): boolean {
    if (endedSinceListing.has(stagingOf(item))) return false;
    const { captureId } = item.capture;
    const isNew = !waiting.has(captureId) && !tasks.has(captureId);
    waiting.set(captureId, item);
    if (isNew) tasks.set(captureId, pursue(captureId));
    return isNew;
  }

  return {
    setProjects(projects) {
      const before = lanes;
      lanes = new Map(
        projects.map((project) => {
          const lane = before.get(project.id);
          const isSame =
            lane?.project.folder === project.folder && lane.project.name === project.name;
          return [project.id, isSame ? lane : createLane(run, project)];
        }),
      );
      return before.size !== lanes.size || [...lanes].some(([id, lane]) => before.get(id) !== lane);
    },
    async take(list) {
      // A listing may be older than a receipt that overtook it.
      endedSinceListing.clear();
      const page = await list();
      return { page, started: page.items.filter(admit).length };
    },
    tidy() {
      for (const lane of lanes.values()) {
        if (tidying.has(lane)) continue;
        const task = lane
          .tidy((captureId) => waiting.has(captureId))
          .catch((error: unknown) => {
            if (run.signal.aborted) return;
            run.emit({ type: 'problem', problem: problemOf(error), project: lane.project });
          })
          .finally(() => tidying.delete(lane));
        tidying.set(lane, task);
      }
    },
    async settled() {
      await Promise.all([...tasks.values(), ...tidying.values()]);
    },
    counts: () => ({ delivered, uncollected: waiting.size }),
  };
}
