import type { AccountParts } from '../account/parts';
import type { Capture } from '../captures/capture';
import { isRemoteError } from '../errors';
import { holdWhile } from '../support/hold';
import { createLive, type Live } from '../support/live';
import { MINUTE } from '../support/time';
import { LocalFileError } from './failure';
import { createJobQueue } from './job-queue';
import { type Job, jobFor, LANE_COUNT } from './jobs';
import { createLinkModel } from './link-model';
import { createRequestGate } from './request-gate';
import { measureSpeed } from './speed-meter';
import { createTransfer, type Transfer } from './transfer';

/** The next upload is opened while this many windows of bytes are still ahead of it. */
const LOOKAHEAD_WINDOWS = 2;
const MIN_OPEN_JOBS = 2;
/** A backoff up to this long is worth keeping the phone awake for. */
const AWAKE_FOR_RETRY_MS = 2 * MINUTE;

export type TransferObstacle = 'paused' | 'offline' | 'needs_wifi';

export interface TransferStatus {
  /** Why nothing is being sent. */
  obstacle: TransferObstacle | null;
  /** False when the phone has a connection and the server does not answer over it. */
  serverAnswers: boolean;
  bytesPerSecond: number;
}

export interface Outbox {
  readonly status: Live<TransferStatus>;
  /** Called once the library is loaded. */
  start(): void;
  isWorkingOn(id: string): boolean;
  noteServer(answers: boolean): void;
}

interface RunningJob {
  job: Job;
  transfer: Transfer;
  abort(): void;
}

export function createOutbox(parts: AccountParts): Outbox {
  const { activity, clock, connection, library, network, profile, scope, settings } = parts;
  const link = createLinkModel(clock, network.uploadSlots);
  const gate = createRequestGate(clock, link, network.uploadSlots, admit);
  const queue = createJobQueue(parts, admit);
  const running = new Map<string, RunningJob>();
  const status = createLive<TransferStatus>({
    obstacle: findObstacle(),
    serverAnswers: true,
    bytesPerSecond: 0,
  });
  let started = false;

  function show<Key extends keyof TransferStatus>(key: Key, value: TransferStatus[Key]): void {
    if (status.getState()[key] !== value) status.set({ ...status.getState(), [key]: value });
  }

  const stayAwake = holdWhile(activity.keepAwake);
  const meterSpeed = holdWhile(() =>
    measureSpeed(clock, link.acknowledgedBytes, (speed) => show('bytesPerSecond', speed)),
  );

  function findObstacle(): TransferObstacle | null {
    const { paused, wifiOnly } = settings.getState();
    const { online, wifi } = connection.getState();
    if (paused) return 'paused';
    if (!online) return 'offline';
    return wifiOnly && !wifi ? 'needs_wifi' : null;
  }

  /** Opening an upload ends its chance of a refile, so none is opened before the link needs it. */
  function hasRoomIn(lane: number): boolean {
    const ahead = [...running.values()].filter(({ job }) => job.lane <= lane);
    const backlog = ahead.reduce((sum, { transfer }) => sum + transfer.unacknowledgedBytes(), 0);
    const linkWantsMore =
      ahead.length < MIN_OPEN_JOBS || backlog < LOOKAHEAD_WINDOWS * link.windowBytes();
    return linkWantsMore && ahead.length < network.uploadSlots;
  }

  function admit(): void {
    const open = started && !scope.signal.aborted && !findObstacle();
    for (let lane = 0; open && lane < LANE_COUNT; lane += 1) {
      while (hasRoomIn(lane)) {
        const next = queue.take(lane);
        if (!next) break;
        scope.run(() => run(next.capture, next.job));
      }
    }
    meterSpeed(open && running.size > 0);
    stayAwake(open && (running.size > 0 || queue.nextDueInMs() <= AWAKE_FOR_RETRY_MS));
  }

  async function run(capture: Capture, job: Job): Promise<void> {
    const controller = new AbortController();
    const transfer = createTransfer(parts, gate, capture, job.lane, controller.signal);
    running.set(capture.id, { job, transfer, abort: () => controller.abort() });
    await job.run(parts, capture, transfer).catch((error: unknown) => {
      if (!isRemoteError(error) && !(error instanceof LocalFileError)) parts.reportError(error);
    });

    const interrupted = controller.signal.aborted;
    controller.abort();
    running.delete(capture.id);
    if (scope.signal.aborted) return;
    const latest = library.get(capture.id) ?? capture;
    if (!interrupted && jobFor(parts, latest)?.name === job.name) queue.rest(capture.id, job);
    queue.place(latest);
    admit();
  }

  function reconsider(capture: Capture): void {
    const current = running.get(capture.id);
    if (!current) queue.place(capture);
    else if (jobFor(parts, capture)?.name !== current.job.name) current.abort();
  }

  function reconsiderAll(): void {
    if (!started) return;
    const dated = library.list().map((capture) => ({
      capture,
      at: jobFor(parts, capture) ? Date.parse(capture.capturedAt) : 0,
    }));
    for (const { capture } of dated.sort((a, b) => a.at - b.at)) reconsider(capture);
    admit();
  }

  function abortAll(): void {
    for (const { abort } of running.values()) abort();
    admit();
  }

  /** Open requests may be dead without knowing it, and old failures say nothing about now. */
  function startOver(): void {
    show('obstacle', findObstacle());
    abortAll();
    if (!findObstacle()) queue.wake();
  }

  scope.own(abortAll);
  scope.own(
    connection.subscribe(() => {
      link.reset();
      show('serverAnswers', true);
      startOver();
    }),
  );
  scope.own(
    settings.subscribe((now, before) => {
      if (findObstacle() !== status.getState().obstacle) startOver();
      if (now.cloudBackup !== before.cloudBackup) reconsiderAll();
    }),
  );
  scope.own(
    profile.subscribe((now, before) => {
      if (now.subscriptionActive !== before.subscriptionActive) reconsiderAll();
    }),
  );

  return {
    status,
    start() {
      started = true;
      scope.own(parts.foreground.subscribe(queue.checkDue));
      scope.own(
        library.watchAll((capture) => {
          reconsider(capture);
          admit();
        }),
      );
      if (!scope.signal.aborted) reconsiderAll();
    },
    isWorkingOn: (id) => running.has(id),
    noteServer(answers) {
      // Leaving a dead spot or passing a Wi-Fi login page is a reconnect that the system never reports.
      if (answers && !status.getState().serverAnswers) queue.wake();
      show('serverAnswers', answers);
    },
  };
}
