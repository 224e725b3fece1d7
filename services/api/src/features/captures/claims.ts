import { RELAY_RETENTION_DAYS } from '@sitecairn/contracts';
import type { Capture } from '../../db/schema';
import { DAY_MS } from '../../time';

export const RETENTION_MS = RELAY_RETENTION_DAYS * DAY_MS;

export function relayClaims({ delivery, keepUntil }: Capture): boolean {
  return delivery === 'uploading' || delivery === 'staged' || keepUntil !== null;
}

export function backupClaims({ backup }: Capture): boolean {
  return backup === 'pending' || backup === 'stored';
}

/** The relay and the backup share one copy of the bytes, which lives while either claims it. */
export function isClaimed(capture: Capture): boolean {
  return relayClaims(capture) || backupClaims(capture);
}

/** True once the phone has been told that the server holds the whole file. */
export function isPromised({ delivery, backup }: Capture): boolean {
  return delivery === 'staged' || backup === 'stored';
}
