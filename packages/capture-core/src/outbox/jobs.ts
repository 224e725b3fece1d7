import type { AccountParts } from '../account/parts';
import { advanceBackup, nextBackupStep } from '../backup/backup-work';
import type { Capture } from '../captures/capture';
import { attemptDelivery } from './delivery';
import type { Transfer } from './transfer';

const MIB = 1024 * 1024;
/** Smaller captures go first, so that a long video holds up no photo. Within a size, the oldest does. */
const SIZE_LIMITS = [16 * MIB, 256 * MIB, Infinity];
/** Backups take what delivery leaves. */
const BACKUP_LANE = SIZE_LIMITS.length;

export const LANE_COUNT = BACKUP_LANE + 1;

/** The network work that a capture needs next. */
export interface Job {
  name: string;
  lane: number;
  run(parts: AccountParts, capture: Capture, transfer: Transfer): Promise<void>;
}

export function jobFor(parts: AccountParts, capture: Capture): Job | null {
  if (
    (capture.state === 'queued' || capture.state === 'uploading') &&
    !capture.awaitsProjectCheck
  ) {
    const lane = SIZE_LIMITS.findIndex((limit) => capture.sizeBytes <= limit);
    return { name: 'deliver', lane, run: attemptDelivery };
  }
  const step = nextBackupStep(parts, capture);
  return step && { name: step, lane: BACKUP_LANE, run: advanceBackup };
}
