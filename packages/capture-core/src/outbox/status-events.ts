import type { CaptureStatus } from '@sitecairn/contracts';
import type { Capture } from '../captures/capture';
import type { CaptureEvent } from '../captures/transition';

/** What the server's word on a capture means for the phone's copy of it. */
export function eventsFor(capture: Capture, status: CaptureStatus): CaptureEvent[] {
  return [deliveryEventFor(capture, status), backupEventFor(capture, status)].filter(
    (event) => event !== null,
  );
}

function deliveryEventFor(
  capture: Capture,
  { state, lastError, projectId, expiresAt, deliveredAt }: CaptureStatus,
): CaptureEvent | null {
  if (state === 'delivered') return { type: 'delivered', projectId, deliveredAt };
  if (state === 'staged') return { type: 'staged', projectId, expiresAt };
  if (lastError === 'project_removed') return { type: 'project_removed', projectId };
  // A staged capture that the server calls `uploading` was reopened after its bytes went.
  return capture.state === 'staged' ? { type: 'relay_lost', error: lastError ?? 'vanished' } : null;
}

function backupEventFor(
  { backupState }: Capture,
  { backupKey, backupDeleted }: CaptureStatus,
): CaptureEvent | null {
  if (backupKey) return { type: 'backup_stored', backupKey };
  if (backupDeleted) return { type: 'backup_reported_deleted' };
  return backupState === 'stored' ? { type: 'backup_changed', backupState: 'none' } : null;
}

/** A request that the phone gave up on has reached the server after all, and holds space there. */
export function hasStrayReservation({ backupState }: Capture, status: CaptureStatus): boolean {
  return status.backupReserved && backupState !== 'pending';
}

/** The status takes back something that the phone has been told directly. */
export function contradicts(capture: Capture, status: CaptureStatus): boolean {
  const { state, backupState, backupAskedAgain = false } = capture;
  const relayLost = state === 'staged' && status.state !== 'staged' && status.state !== 'delivered';
  const backupDiffers = status.backupKey
    ? backupState === 'declined' || backupAskedAgain
    : backupState === 'stored';
  return relayLost || backupDiffers || hasStrayReservation(capture, status);
}
