import { DAY } from '../support/time';
import type { Capture } from './capture';

// Each `whyNot…` gives the reason that an action is not allowed, or `null` when it is.

export type RefileObstacle = 'upload_started' | 'local_deleted';
export type RetryObstacle = 'not_failed' | 'no_local_file';
export type DeleteObstacle = 'no_local_file' | 'only_copy';

const EXPIRY_WARNING_MS = 7 * DAY;

export function whyNotRefile({ state, uploadAttempts, lastError }: Capture): RefileObstacle | null {
  if (lastError === 'local_deleted') return 'local_deleted';
  const onPhoneOnly = state === 'queued' || state === 'held' || state === 'failed';
  return onPhoneOnly && uploadAttempts === 0 ? null : 'upload_started';
}

export function whyNotRetry({ state, localFile }: Capture): RetryObstacle | null {
  if (state !== 'failed') return 'not_failed';
  return localFile === 'present' ? null : 'no_local_file';
}

/** Staged is not enough: a relay copy can expire. */
export function whyNotDeleteLocal({
  state,
  localFile,
  backupState,
}: Capture): DeleteObstacle | null {
  if (localFile !== 'present') return 'no_local_file';
  return state === 'delivered' || backupState === 'stored' ? null : 'only_copy';
}

export function isFreeable({ state, localFile }: Capture): boolean {
  return state === 'delivered' && localFile === 'present';
}

/** The phone will send it without being asked. */
export function isOutgoing({ state, nextAttemptAt }: Capture): boolean {
  return state === 'queued' || state === 'uploading' || nextAttemptAt !== null;
}

export function expiresSoon({ state, expiresAt }: Capture, now: number): boolean {
  return (
    state === 'staged' && expiresAt !== null && Date.parse(expiresAt) - now <= EXPIRY_WARNING_MS
  );
}
