import { type CaptureState, dayOf } from '@sitecairn/contracts';
import type { Capture, Filing } from '../captures/capture';

export interface DayGroup {
  day: string;
  /** Newest first. */
  captureIds: readonly string[];
}

export interface ProjectGroup extends Filing {
  count: number;
  /** Newest first. A day that has not changed is the same object as before. */
  days: DayGroup[];
}

/** Keeps captures by project and day, so that a change re-sorts one day at most. */
export interface Shelves {
  put(capture: Capture, before: Capture | undefined): void;
  groups(state?: CaptureState): ProjectGroup[];
}

interface Entry {
  id: string;
  at: number;
  state: CaptureState;
}

interface DayShelf {
  entries: Map<string, Entry>;
  sorted: Entry[] | null;
  views: Map<CaptureState | undefined, DayGroup>;
}

interface ProjectShelf extends Filing {
  latestAt: number;
  days: Map<string, DayShelf>;
}

export function createShelves(): Shelves {
  const projects = new Map<string, ProjectShelf>();

  function projectShelf({ projectId, projectName }: Capture): ProjectShelf {
    const project = projects.get(projectId) ?? {
      projectId,
      projectName,
      latestAt: 0,
      days: new Map(),
    };
    projects.set(projectId, project);
    return project;
  }

  /** The shelf is about to change, so its views are dropped. */
  function openShelf(capture: Capture): DayShelf {
    const { days } = projectShelf(capture);
    const day = dayOf(capture.capturedAt);
    const shelf = days.get(day) ?? { entries: new Map(), sorted: null, views: new Map() };
    days.set(day, shelf);
    shelf.views.clear();
    return shelf;
  }

  function viewOf(day: string, shelf: DayShelf, state: CaptureState | undefined): DayGroup {
    shelf.sorted ??= [...shelf.entries.values()].sort((a, b) => b.at - a.at);
    const view = shelf.views.get(state) ?? {
      day,
      captureIds: shelf.sorted
        .filter((entry) => !state || entry.state === state)
        .map((entry) => entry.id),
    };
    shelf.views.set(state, view);
    return view;
  }

  return {
    put(capture, before) {
      const { id, state } = capture;
      if (before && before.projectId !== capture.projectId) {
        const former = openShelf(before);
        former.entries.delete(id);
        former.sorted = null;
      }
      const shelf = openShelf(capture);
      const entry = shelf.entries.get(id);
      if (entry) {
        entry.state = state;
        return;
      }
      const at = Date.parse(capture.capturedAt);
      shelf.entries.set(id, { id, at, state });
      shelf.sorted = null;
      const project = projectShelf(capture);
      project.latestAt = Math.max(project.latestAt, at);
    },

    groups: (state) =>
      [...projects.values()]
        .sort((a, b) => b.latestAt - a.latestAt)
        .map(({ projectId, projectName, days: shelves }) => {
          const days = [...shelves]
            .map(([day, shelf]) => viewOf(day, shelf, state))
            .filter((group) => group.captureIds.length > 0)
            .sort((a, b) => (a.day < b.day ? 1 : -1));
          const count = days.reduce((sum, group) => sum + group.captureIds.length, 0);
          return { projectId, projectName, count, days };
        })
        .filter((group) => group.count > 0),
  };
}
