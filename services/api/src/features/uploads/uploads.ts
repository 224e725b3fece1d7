import {
  type CaptureRecord,
  MAX_BODY_BYTES,
  MAX_UNDELIVERED_BYTES,
  PART_SIZE_BYTES,
  type Upload,
} from '@sitecairn/contracts';
import type { Queries } from '../../db/database';
import type { Capture } from '../../db/schema';
import { Refusal } from '../../refusal';
import type { Storage } from '../../storage';
import { backupClaims, relayClaims } from '../captures/claims';
import { withLedger } from '../captures/ledger';
import { byUploadId } from '../captures/lookups';
import { addCapture, findByRecord, inGibibytes, recalled } from '../captures/records';
import { statusView } from '../captures/views';
import { recountKeptBytes } from '../content/damage';
import { projectNotFound, requireOwnProject } from '../projects/projects';
import { EXPIRED, isOverdue } from '../relay/expiry';

function uploadNotFound(): Refusal {
  return new Refusal('not_found', 'There is no such upload. Start it again.');
}

/** Refuses an upload that has ended without arriving: cancelled, expired or failed. */
export function requireOpen(capture: Capture | undefined, id: string): Capture {
  if (!capture) throw uploadNotFound();
  if (id === capture.backupUploadId) {
    if (!backupClaims(capture)) throw uploadNotFound();
  } else if (capture.delivery === 'failed' || capture.delivery === 'none') {
    throw capture.lastError === 'project_removed' ? projectNotFound() : uploadNotFound();
  }
  return capture;
}

export async function loadUpload(db: Queries, ownerId: string, id: string): Promise<Capture> {
  return requireOpen(await byUploadId(id)(db, ownerId), id);
}

export function uploadView(capture: Capture, id: string): Upload {
  const { delivery, sizeBytes } = capture;
  const awaitsBackup = id === capture.backupUploadId && capture.backup === 'pending';
  const arrived = !awaitsBackup && (delivery === 'staged' || delivery === 'delivered');
  const missing = arrived ? [] : capture.missing;
  const { expiresAt, deliveredAt, backupKey } = statusView(capture);
  return {
    id,
    state: arrived ? delivery : 'uploading',
    sizeBytes,
    receivedBytes: missing.reduce((received, [start, end]) => received - (end - start), sizeBytes),
    missing,
    partSizeBytes: PART_SIZE_BYTES,
    maxBodyBytes: MAX_BODY_BYTES,
    relayKey: delivery === 'staged' ? capture.relayKey : null,
    expiresAt,
    deliveredAt,
    backupKey,
  };
}

/** Starts, resumes, reopens or moves a capture's upload. */
export async function openUpload(
  storage: Storage,
  ownerId: string,
  record: CaptureRecord,
): Promise<Capture> {
  await recountKeptBytes(storage, ownerId, record.captureId);
  return withLedger(storage, ownerId, async (ledger) => {
    const { tx, account, now, change } = ledger;
    let known = await findByRecord(ledger, record);
    if (known?.delivery === 'delivered') return known;
    if ((await requireOwnProject(tx, ownerId, [record.projectId])).removedAt)
      throw projectNotFound();

    if (known && isOverdue(known, now)) known = await change(known, EXPIRED);
    const capture = known ?? (await addCapture(ledger, record));
    const moves = capture.projectId !== record.projectId;
    if (capture.delivery === 'staged') {
      if (moves)
        throw new Refusal(
          'project_conflict',
          'This capture is already staged for another project.',
        );
      return capture;
    }
    if (
      !relayClaims(capture) &&
      account.undeliveredBytes + capture.sizeBytes > MAX_UNDELIVERED_BYTES
    ) {
      throw new Refusal(
        'relay_full',
        `An account may have at most ${inGibibytes(MAX_UNDELIVERED_BYTES)} undelivered. Collect some on your computer first.`,
      );
    }
    return change(capture, {
      ...recalled(capture, record),
      // A late receipt from the old project's computer must not count for the new project.
      ...(moves && { projectId: record.projectId, relayKey: null }),
      delivery: 'uploading',
      lastError: null,
      expiresAt: null,
      keepUntil: null,
      touchedAt: now,
    });
  });
}

/** The change that gives up whatever is unfinished. What is staged or stored stays. */
export function withdrawn({ delivery, backup }: Capture): Pick<Capture, 'delivery' | 'backup'> {
  return {
    delivery: delivery === 'uploading' ? 'none' : delivery,
    backup: backup === 'pending' ? 'none' : backup,
  };
}

export function cancelUpload(storage: Storage, ownerId: string, id: string): Promise<void> {
  return withLedger(storage, ownerId, async ({ find, change }) => {
    const capture = await find(byUploadId(id));
    if (!capture) throw uploadNotFound();
    const { delivery, backup } = withdrawn(capture);
    await change(
      capture,
      id === capture.backupUploadId ? { backup } : { delivery, backup, keepUntil: null },
    );
  });
}
