import type { CaptureType } from '@sitecairn/contracts';
import { v4 as uuid } from 'uuid';
import type { AccountParts } from '../account/parts';
import type { Capture, CaptureEnd, CaptureOrigin, Filing } from '../captures/capture';
import { mediaPath } from '../captures/paths';
import { CoreError } from '../errors';
import { appendRecord } from '../library/record-file';
import { createLive, type Live } from '../support/live';
import { localTime } from '../support/time';
import { copyToPhotoLibrary } from './photo-copy';
import { type GuardedRecording, guardRecording } from './recording-guard';
import { discard, recordOrigin, seal } from './seal';
import type { Thumbnails } from './thumbnails';

export type RecordingType = Exclude<CaptureType, 'photo'>;

export interface RunningRecording extends Filing {
  type: RecordingType;
  /** On the clock's `uptime`; `null` while the recorder is still starting. */
  startedAt: number | null;
}

export interface IntakeStatus {
  recording: RunningRecording | null;
  /** Captures that are being written or hashed, and are not in the library yet. */
  savingCount: number;
  lastSavedId: string | null;
}

export interface Intake extends Live<IntakeStatus> {
  /** The microphone's loudness, from 0 to 1. */
  readonly level: Live<number>;
  /** Resolves once the photo is hashed and stored. Presses may overlap. */
  takePhoto(): Promise<Capture>;
  startRecording(type: RecordingType): Promise<void>;
  /** Gives the stored capture, or `null` if nothing was recorded. */
  stopRecording(): Promise<Capture | null>;
}

export interface IntakeKeeper extends Intake {
  /** True for captures of this launch, which recovery must leave alone. */
  hasStarted(id: string): boolean;
  /** Ends a running recording because the account is closing. */
  endRecording(): Promise<void>;
}

export function createIntake(parts: AccountParts, thumbnails: Thumbnails): IntakeKeeper {
  const { camera, clock, device, diskSpace, files, library, notices, scope, settings } = parts;
  const { set, ...status } = createLive<IntakeStatus>({
    recording: null,
    savingCount: 0,
    lastSavedId: null,
  });
  const level = createLive(0);
  const startedIds = new Set<string>();
  const delayedIds = new Set<string>();
  let take: { started: Promise<GuardedRecording>; saved: Promise<Capture | null> } | null = null;

  const show = (changes: Partial<IntakeStatus>): void => set({ ...status.getState(), ...changes });

  function originNow(type: CaptureType, mimeType: string): CaptureOrigin {
    const identity = { id: uuid(), mimeType, capturedAt: localTime(clock.now(), clock) };
    startedIds.add(identity.id);
    return {
      ...identity,
      ...settings.activeFiling(),
      ...parts.location.placeNow(),
      type,
      localPath: mediaPath(parts.userId, identity),
      deviceModel: device.model,
      osVersion: device.osVersion,
      source: 'phone',
    };
  }

  function saving<T>(work: Promise<T>): Promise<T> {
    const count = (change: number): void =>
      show({ savingCount: status.getState().savingCount + change });
    count(1);
    return scope.track(work).finally(() => count(-1));
  }

  /** The user must hear at once that nothing was captured, so what stays is left to recovery. */
  const clearUp = (origin: CaptureOrigin): Promise<void> =>
    discard(files, origin).catch(parts.reportError);

  async function commit(origin: CaptureOrigin, end: CaptureEnd): Promise<Capture | null> {
    const onDelay = (): void => {
      delayedIds.add(origin.id);
      notices.post({ kind: 'save_delayed' });
    };
    const capture = await scope.persist(() => seal(parts, origin, end), onDelay);
    await (capture ? scope.persist(() => library.add(capture), onDelay) : clearUp(origin));
    if (delayedIds.delete(origin.id) && delayedIds.size === 0) notices.dismiss('save_delayed');
    scope.run(diskSpace.check);
    if (!capture) return null;

    show({ lastSavedId: capture.id });
    if (capture.interruptReason) {
      notices.post({ kind: 'interrupted', captureId: capture.id, reason: capture.interruptReason });
    }
    scope.run(() => thumbnails.make(capture));
    scope.run(() => copyToPhotoLibrary(parts, capture));
    return capture;
  }

  /** A camera or recorder that fails may still have written something, and that is kept. */
  const salvage = (origin: CaptureOrigin): Promise<Capture | null> =>
    commit(origin, { durationMs: null, interruptReason: 'system' });

  async function failure(cause?: unknown): Promise<CoreError> {
    return new CoreError(
      (await diskSpace.check()).level === 'full' ? 'phone_full' : 'capture_failed',
      cause,
    );
  }

  /** Should this fail, the camera or recorder is never started, so there is nothing to salvage. */
  async function prepare(origin: CaptureOrigin): Promise<void> {
    try {
      await recordOrigin(files, origin);
    } catch (error) {
      await clearUp(origin);
      throw await failure(error);
    }
  }

  async function shoot(origin: CaptureOrigin): Promise<Capture> {
    if (parts.frozen.getState()) throw new CoreError('capture_failed');
    await prepare(origin);
    try {
      await camera.takePhoto(origin.localPath);
    } catch (error) {
      return (await salvage(origin)) ?? Promise.reject(await failure(error));
    }
    return (
      (await commit(origin, { durationMs: null, interruptReason: null })) ??
      Promise.reject(await failure())
    );
  }

  async function beginRecording(
    type: RecordingType,
    origin: CaptureOrigin,
  ): Promise<GuardedRecording> {
    const running = { type, projectId: origin.projectId, projectName: origin.projectName };
    show({ recording: { ...running, startedAt: null } });
    try {
      if ((await diskSpace.check()).level === 'full') throw new CoreError('phone_full');
      await prepare(origin);
    } catch (error) {
      clearRecording();
      throw error;
    }
    try {
      const recording = await recorderFor(type).start(origin.localPath, level.set);
      show({ recording: { ...running, startedAt: clock.uptime() } });
      return guardRecording(parts, recording, origin.localPath);
    } catch (error) {
      clearRecording();
      await saving(salvage(origin));
      throw await failure(error);
    }
  }

  async function saveRecording(origin: CaptureOrigin, end: CaptureEnd): Promise<Capture | null> {
    const release = parts.activity.keepAwake();
    try {
      // Hashing a long video takes a while. Should the app die meanwhile, this tells recovery that
      // the recording was finished; without it, recovery merely calls it partial.
      await files
        .flush(origin.localPath)
        .then(() => appendRecord(files, origin, { end }))
        .catch(() => undefined);
      const capture = await commit(origin, end);
      if (!capture) notices.post({ kind: 'recording_lost' });
      return capture;
    } finally {
      release();
    }
  }

  function clearRecording(): void {
    take = null;
    level.set(0);
    show({ recording: null });
  }

  const recorderFor = (type: RecordingType): AccountParts['microphone'] =>
    type === 'video' ? camera.video : parts.microphone;

  const runningRecording = async (): Promise<GuardedRecording | undefined> =>
    take?.started.catch(() => undefined);

  return {
    ...status,
    level,
    hasStarted: (id) => startedIds.has(id),
    takePhoto: () => saving(shoot(originNow('photo', camera.photoMimeType))),

    async startRecording(type) {
      if (take) throw new CoreError('already_recording');
      if (scope.signal.aborted || parts.frozen.getState()) throw new CoreError('capture_failed');
      const origin = originNow(type, recorderFor(type).mimeType);
      const started = beginRecording(type, origin);
      const saved = started.then(
        async ({ ended }) => {
          const saved = saving(saveRecording(origin, await ended));
          clearRecording();
          return saved;
        },
        () => null,
      );
      take = { started, saved };
      scope.run(() => saved);
      await started;
    },

    async stopRecording() {
      const saved = take?.saved ?? null;
      (await runningRecording())?.stop(null);
      return saved;
    },

    async endRecording() {
      const recording = await runningRecording();
      recording?.stop('signed_out');
      await recording?.ended;
    },
  };
}
