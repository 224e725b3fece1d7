import type { CaptureState } from '@sitecairn/contracts';
import type { AccountStorage } from '../account/account-storage';
import { type Capture, captureSchema } from '../captures/capture';
import { thumbnailPathOf } from '../captures/paths';
import { type CaptureEvent, transition } from '../captures/transition';
import type { Clock, Release } from '../ports';
import { batchesOf, mapInBatches } from '../support/batches';
import { createLive, type Live } from '../support/live';
import { decodeStored, encodeStored } from '../support/stored-format';
import { readRow } from '../support/stored-value';
import { createTurns } from '../support/turns';
import { appendRecord, passesMilestone } from './record-file';
import { createShelves, type ProjectGroup } from './shelves';
import { EMPTY_SUMMARY, type LibrarySummary, tally } from './summary';

const ROW_PREFIX = 'capture/';
/** Few enough that parsing them never holds up a frame. */
const ROWS_A_READ = 100;

export interface LibraryView {
  readonly summary: Live<LibrarySummary>;
  get(id: string): Capture | undefined;
  /** Reports every change of one capture, progress included. */
  watch(id: string, onChange: () => void): Release;
  /** Reports every new capture and every change. */
  watchAll(onChange: (capture: Capture, before: Capture | undefined) => void): Release;
  /** In no particular order. */
  list(): Capture[];
  /** By project, then day, with the project of the latest capture first. */
  groups(state?: CaptureState): ProjectGroup[];
  mediaUri(capture: Capture): string | null;
  thumbnailUri(capture: Capture): string | null;
}

/** One account's captures. Nothing shows here before it is stored. */
export interface Library extends LibraryView {
  load(signal: AbortSignal): Promise<void>;
  /** After a failure it can be called again with the same capture. */
  add(capture: Capture): Promise<void>;
  /** Enters a capture that its record file already holds. */
  restore(capture: Capture): Promise<void>;
  /** Events for one capture take turns, so a refile and a first attempt cannot cross. */
  apply(id: string, ...events: CaptureEvent[]): Promise<Capture>;
}

export function createLibrary({ files, records }: AccountStorage, clock: Clock): Library {
  const captures = new Map<string, Capture>();
  const shelves = createShelves();
  const summary = createLive(EMPTY_SUMMARY);
  const watchers = new Map<string, Set<() => void>>();
  const watchersOfAll = new Set<Parameters<LibraryView['watchAll']>[0]>();
  const inTurn = createTurns();
  const recorded = new WeakSet<Capture>();
  let figures = EMPTY_SUMMARY;

  function show(capture: Capture): void {
    const before = captures.get(capture.id);
    captures.set(capture.id, capture);
    figures = tally(before ? tally(figures, before, -1) : figures, capture, 1);
    if (before?.state !== capture.state || before.projectId !== capture.projectId) {
      shelves.put(capture, before);
      figures.revision += 1;
    }
    if (figures.loaded) summary.set(figures);
    watchers.get(capture.id)?.forEach((notify) => notify());
    watchersOfAll.forEach((notify) => notify(capture, before));
  }

  async function save(capture: Capture): Promise<void> {
    await records.set(ROW_PREFIX + capture.id, encodeStored(capture));
    show(capture);
  }

  const relaunched = (capture: Capture): Capture =>
    transition(capture, { type: 'relaunched' }, clock.now());

  /** A row that cannot be read is passed over here, and recovery rebuilds it. */
  const readRows = (keys: string[]): Promise<(string | null)[]> =>
    records.getMany(keys).catch(() => mapInBatches(keys, (key) => readRow(records, key)));

  return {
    summary,
    get: (id) => captures.get(id),
    list: () => [...captures.values()],
    groups: shelves.groups,
    mediaUri: (capture) =>
      capture.localFile === 'present' ? files.uriOf(capture.localPath) : null,
    thumbnailUri: (capture) =>
      capture.hasThumbnail ? files.uriOf(thumbnailPathOf(capture)) : null,

    watch(id, onChange) {
      const ofCapture = watchers.get(id) ?? new Set();
      watchers.set(id, ofCapture.add(onChange));
      return () => {
        if (ofCapture.delete(onChange) && ofCapture.size === 0) watchers.delete(id);
      };
    },
    watchAll(onChange) {
      watchersOfAll.add(onChange);
      return () => void watchersOfAll.delete(onChange);
    },

    async load(signal) {
      const keys = (await records.keys()).filter((key) => key.startsWith(ROW_PREFIX));
      for (const batch of batchesOf(keys, ROWS_A_READ)) {
        if (signal.aborted) return;
        for (const text of await readRows(batch)) {
          const row = decodeStored(captureSchema, text);
          // Every launch derives the same from the same row, so this needs no write of its own.
          if (row && !captures.has(row.id)) show(relaunched(row));
        }
      }
      figures = { ...figures, loaded: true };
      summary.set(figures);
    },

    async add(capture) {
      if (!recorded.has(capture)) await appendRecord(files, capture, { capture });
      recorded.add(capture);
      await save(capture);
    },
    restore: (capture) => save(relaunched(capture)),

    apply: (id, ...events) =>
      inTurn(async () => {
        const before = captures.get(id);
        if (!before) throw new Error(`The library has no capture ${id}.`);
        const capture = events.reduce(
          (current, event) => transition(current, event, clock.now()),
          before,
        );
        if (capture === before) return before;
        if (passesMilestone(before, capture)) await appendRecord(files, capture, { capture });
        await save(capture);
        return capture;
      }, id),
  };
}
