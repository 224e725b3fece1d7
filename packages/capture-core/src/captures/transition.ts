import type { CaptureState } from '@sitecairn/contracts';
import { instant } from '../support/time';
import { retryDelayOf } from './backoff';
import {
  type BackupState,
  type Capture,
  type CaptureEnd,
  type CaptureError,
  type CaptureOrigin,
  type Filing,
  type HistoryEntry,
  PASSING_ERRORS,
  TEMPORARY_PROJECT_ID,
} from './capture';
import { isOutgoing, whyNotDeleteLocal, whyNotRefile, whyNotRetry } from './rules';

export type CaptureEvent =
  | { type: 'relaunched' }
  | { type: 'refiled'; to: Filing }
  | { type: 'project_confirmed' }
  | { type: 'project_removed'; projectId: string }
  | { type: 'attempt_started' }
  | { type: 'progressed'; uploadedBytes: number }
  | { type: 'suspended' }
  | { type: 'attempt_failed'; error: CaptureError }
  | { type: 'retry_due' }
  | { type: 'retried' }
  | { type: 'staged'; projectId: string; expiresAt: string | null; relayKey?: string | null }
  | { type: 'relay_lost'; error: CaptureError }
  | { type: 'delivered'; projectId: string; deliveredAt: string | null }
  | { type: 'backup_stored'; backupKey: string }
  | { type: 'backup_changed'; backupState: Exclude<BackupState, 'stored'>; from?: BackupState }
  | { type: 'backup_reported_deleted' }
  | { type: 'backup_asked_again' }
  | { type: 'backup_thumbnail_sent' }
  | { type: 'thumbnail_made' }
  | { type: 'local_deleted' }
  | { type: 'local_file_checked'; found: boolean };

/** A month of hourly failures must not grow a row without end, so the middle of a history goes. */
const HISTORY_HEAD = 10;
const HISTORY_TAIL = 40;

export function newCapture(
  facts: CaptureOrigin & CaptureEnd & Pick<Capture, 'sizeBytes' | 'sha256'>,
  now: number,
): Capture {
  const state = restingStateIn(facts.projectId);
  return {
    ...facts,
    interrupted: facts.interruptReason !== null,
    ...NEVER_SENT,
    state,
    history: [{ state, at: instant(now) }],
    deliveredAt: null,
    backupState: 'none',
    backupKey: null,
    backupHasThumbnail: false,
    localFile: 'present',
    hasThumbnail: false,
    awaitsProjectCheck: facts.source === 'watch' && state === 'queued',
  };
}

/**
 * The only way that a capture changes. An event that does not apply gives back the same object, so
 * a late or repeated one is harmless.
 */
export function transition(capture: Capture, event: CaptureEvent, now: number): Capture {
  const { state } = capture;
  switch (event.type) {
    case 'relaunched':
      if (state === 'uploading') return enter(capture, 'queued', now);
      return state === 'failed' &&
        capture.projectId === TEMPORARY_PROJECT_ID &&
        capture.lastError !== 'local_deleted'
        ? enter({ ...capture, ...NEVER_SENT }, 'held', now)
        : capture;

    case 'refiled':
      if (whyNotRefile(capture) || event.to.projectId === capture.projectId) return capture;
      return enter(
        { ...capture, ...NEVER_SENT, ...event.to },
        restingStateIn(event.to.projectId),
        now,
        { refiledTo: event.to.projectName },
      );

    case 'project_confirmed':
      return amend(capture, { awaitsProjectCheck: false });

    case 'project_removed': {
      const settled = state === 'delivered' || capture.lastError === 'local_deleted';
      if (settled || capture.projectId !== event.projectId) return capture;
      const error = 'project_removed';
      return enter(
        { ...capture, ...NEVER_SENT, projectId: TEMPORARY_PROJECT_ID, lastError: error },
        'held',
        now,
        { error },
      );
    }

    case 'attempt_started':
      if (state !== 'queued' || capture.awaitsProjectCheck) return capture;
      return enter({ ...capture, uploadAttempts: capture.uploadAttempts + 1 }, 'uploading', now);

    case 'progressed': {
      const { uploadedBytes } = event;
      const failureStreak = uploadedBytes > capture.uploadedBytes ? 0 : capture.failureStreak;
      return state === 'uploading' ? amend(capture, { uploadedBytes, failureStreak }) : capture;
    }

    case 'suspended':
      return state === 'uploading' ? enter(capture, 'queued', now) : capture;

    case 'attempt_failed':
      return state === 'uploading' ? fail(capture, event.error, now) : capture;

    case 'retry_due':
      return capture.nextAttemptAt ? enter(capture, 'queued', now) : capture;

    case 'retried':
      return whyNotRetry(capture) ? capture : enter(capture, 'queued', now);

    case 'staged': {
      if (state === 'delivered' || capture.projectId !== event.projectId) return capture;
      const staged = amend(capture, {
        ...fullySent(capture),
        expiresAt: event.expiresAt,
        relayKey: event.relayKey ?? capture.relayKey,
      });
      return state === 'staged' ? staged : enter(staged, 'staged', now);
    }

    case 'relay_lost':
      return state === 'staged'
        ? fail({ ...capture, uploadedBytes: 0 }, event.error, now)
        : capture;

    case 'delivered':
      return deliver(capture, event.projectId, event.deliveredAt, now);

    case 'backup_stored':
      return amend(capture, {
        backupState: 'stored',
        backupKey: event.backupKey,
        backupAskedAgain: undefined,
      });

    case 'backup_changed':
      if (event.from && event.from !== capture.backupState) return capture;
      return amend(capture, {
        backupState: event.backupState,
        backupKey: null,
        backupHasThumbnail: false,
        ...(event.backupState === 'declined' && { backupAskedAgain: undefined }),
      });

    case 'backup_reported_deleted':
      // The server goes on saying so until the new request reaches it.
      return capture.backupAskedAgain
        ? capture
        : transition(capture, { type: 'backup_changed', backupState: 'declined' }, now);

    case 'backup_asked_again':
      return capture.backupState === 'declined'
        ? { ...capture, backupState: 'none', backupAskedAgain: true }
        : capture;

    case 'backup_thumbnail_sent':
      return amend(capture, { backupHasThumbnail: capture.backupState === 'stored' });

    case 'thumbnail_made':
      return amend(capture, { hasThumbnail: true });

    case 'local_deleted': {
      if (whyNotDeleteLocal(capture)) return capture;
      const deleted: Capture = { ...capture, localFile: 'deleted' };
      return state === 'delivered' || state === 'staged'
        ? deleted
        : fail(deleted, 'local_deleted', now);
    }

    case 'local_file_checked': {
      if (capture.localFile === 'deleted') return capture;
      const checked = amend(capture, { localFile: event.found ? 'present' : 'missing' });
      return !event.found && isOutgoing(capture) ? fail(checked, 'file_missing', now) : checked;
    }
  }
}

const NEVER_SENT = {
  uploadAttempts: 0,
  uploadedBytes: 0,
  lastError: null,
  nextAttemptAt: null,
  failureStreak: 0,
  integrityFailures: 0,
  relayKey: null,
  expiresAt: null,
  awaitsProjectCheck: false,
} satisfies Partial<Capture>;

function fullySent({ sizeBytes, uploadAttempts }: Capture): Partial<Capture> {
  return {
    uploadAttempts: Math.max(uploadAttempts, 1),
    uploadedBytes: sizeBytes,
    lastError: null,
    failureStreak: 0,
    awaitsProjectCheck: false,
  };
}

function restingStateIn(projectId: string): CaptureState {
  return projectId === TEMPORARY_PROJECT_ID ? 'held' : 'queued';
}

function amend(capture: Capture, changes: Partial<Capture>): Capture {
  const fields = Object.keys(changes) as (keyof Capture)[];
  return fields.every((field) => capture[field] === changes[field])
    ? capture
    : { ...capture, ...changes };
}

function enter(
  capture: Capture,
  state: CaptureState,
  now: number,
  note: Pick<HistoryEntry, 'error' | 'refiledTo'> = {},
): Capture {
  const history = [...capture.history, { state, at: instant(now), ...note }];
  if (history.length > HISTORY_HEAD + HISTORY_TAIL) history.splice(HISTORY_HEAD, 1);
  return { ...capture, state, history, nextAttemptAt: null };
}

function fail(capture: Capture, error: CaptureError, now: number): Capture {
  const failed: Capture = {
    ...enter(capture, 'failed', now, { error }),
    lastError: error,
    failureStreak: capture.failureStreak + 1,
    integrityFailures: capture.integrityFailures + Number(error === 'integrity'),
    uploadedBytes: error === 'integrity' ? 0 : capture.uploadedBytes,
    ...(error === 'file_missing' && capture.localFile === 'present' && { localFile: 'missing' }),
    relayKey: null,
    expiresAt: null,
  };
  if (!PASSING_ERRORS.some((passing) => passing === error)) return failed;
  return { ...failed, nextAttemptAt: instant(now + retryDelayOf(failed)) };
}

/** A receipt outranks every other state, and says which project really got the file. */
function deliver(
  capture: Capture,
  projectId: string,
  deliveredAt: string | null,
  now: number,
): Capture {
  const delivered = amend(capture, {
    ...fullySent(capture),
    projectId,
    deliveredAt,
    relayKey: null,
    expiresAt: null,
  });
  if (capture.state === 'delivered') return delivered;
  // The computer can collect a file before the phone hears that it was staged.
  const staged = capture.state === 'staged' ? delivered : enter(delivered, 'staged', now);
  return enter(staged, 'delivered', now);
}
