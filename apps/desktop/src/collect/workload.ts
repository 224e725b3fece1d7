import { isRefusal } from '@sitecairn/api-client';
import type { RelayItem } from '@sitecairn/contracts';
import type { ProjectFolder } from '../folder/layout';
import { problemOf } from '../problems';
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

export function createWorkload(run: Run, once: boolean): Workload {
  let lanes = new Map<string, Lane>();
  const tasks = new Map<string, Promise<void>>();
  const tidying = new Map<Lane, Promise<void>>();
  const waiting = new Set<string>();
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

  /** Resolves to whether the capture still waits for this computer. */
  async function pursue(item: RelayItem): Promise<boolean> {
    let failures = 0;
    let furthest = 0;
    while (!run.signal.aborted) {
      const lane = lanes.get(item.capture.projectId);
      if (!lane) return false;
      const { project } = lane;
      try {
        const path = await lane.deliver(item, (receivedBytes) => {
          if (receivedBytes > furthest) [furthest, failures] = [receivedBytes, 0];
          run.emit({ type: 'progress', project, item, receivedBytes });
        });
        delivered++;
        run.emit({ type: 'delivered', project, item, path });
        return false;
      } catch (error) {
        if (run.signal.aborted) break;
        if (isRefusal(error, 'not_found')) {
          run.emit({ type: 'gone', project, item });
          return false;
        }
        const problem = problemOf(error);
        run.emit({ type: 'problem', problem, project, item });
        failures++;
        const needsUser = problem.code === 'folder_missing' || problem.code === 'disk_full';
        if (once && (needsUser || failures >= TRIES_WHEN_ONCE)) break;
        await pause(delayAfter(failures));
      }
    }
    return true;
  }

  function start(item: RelayItem): void {
    const id = item.capture.captureId;
    waiting.add(id);
    const task = pursue(item).then((stillWaits) => {
      if (!stillWaits) waiting.delete(id);
      endedSinceListing.add(`${id} ${item.createdAt}`);
      tasks.delete(id);
    });
    tasks.set(id, task);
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
      const fresh = page.items.filter(
        ({ capture: { captureId }, createdAt }) =>
          !waiting.has(captureId) && !endedSinceListing.has(`${captureId} ${createdAt}`),
      );
      fresh.forEach(start);
      return { page, started: fresh.length };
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
