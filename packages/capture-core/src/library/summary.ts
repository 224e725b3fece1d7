import type { CaptureState } from '@sitecairn/contracts';
import type { BackupState, Capture } from '../captures/capture';
import { isFreeable, isOutgoing } from '../captures/rules';

export interface LibrarySummary {
  /** False while earlier captures are still being read. The other figures are partial until then. */
  loaded: boolean;
  /** Moves when a capture is added or changes state or project, and not for progress. */
  revision: number;
  total: number;
  byState: Record<CaptureState, number>;
  byBackupState: Record<BackupState, number>;
  localBytes: number;
  freeableCount: number;
  freeableBytes: number;
  /** Captures that the phone will send by itself, and their bytes that are still to go. */
  outgoingCount: number;
  outgoingBytes: number;
}

export const EMPTY_SUMMARY: LibrarySummary = {
  loaded: false,
  revision: 0,
  total: 0,
  byState: { queued: 0, uploading: 0, staged: 0, delivered: 0, failed: 0, held: 0 },
  byBackupState: { none: 0, pending: 0, stored: 0, storage_full: 0, declined: 0 },
  localBytes: 0,
  freeableCount: 0,
  freeableBytes: 0,
  outgoingCount: 0,
  outgoingBytes: 0,
};

/** Counts one capture in or out, so a change costs the same in a library of any size. */
export function tally(summary: LibrarySummary, capture: Capture, sign: 1 | -1): LibrarySummary {
  const { state, backupState, sizeBytes } = capture;
  const local = capture.localFile === 'present' ? sign : 0;
  const freeable = isFreeable(capture) ? sign : 0;
  const outgoing = isOutgoing(capture) ? sign : 0;
  return {
    ...summary,
    total: summary.total + sign,
    byState: { ...summary.byState, [state]: summary.byState[state] + sign },
    byBackupState: {
      ...summary.byBackupState,
      [backupState]: summary.byBackupState[backupState] + sign,
    },
    localBytes: summary.localBytes + local * sizeBytes,
    freeableCount: summary.freeableCount + freeable,
    freeableBytes: summary.freeableBytes + freeable * sizeBytes,
    outgoingCount: summary.outgoingCount + outgoing,
    outgoingBytes: summary.outgoingBytes + outgoing * (sizeBytes - capture.uploadedBytes),
  };
}
