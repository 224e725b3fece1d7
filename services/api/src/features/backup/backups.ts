import { randomUUID } from 'node:crypto';
import { type BackupReply, type CaptureRecord, STORAGE_QUOTA_BYTES } from '@sitecairn/contracts';
import { type Capture, thumbnails } from '../../db/schema';
import { Refusal } from '../../refusal';
import type { Storage } from '../../storage';
import { requireSubscription } from '../accounts/account';
import { backupClaims } from '../captures/claims';
import { type Ledger, withLedger } from '../captures/ledger';
import { byCaptureId } from '../captures/lookups';
import { addCapture, findByRecord, recalled } from '../captures/records';
import { statusView } from '../captures/views';
import { recountKeptBytes } from '../content/damage';
import { requireOwnProject } from '../projects/projects';
import { uploadView } from '../uploads/uploads';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

async function requireCapture({ find }: Ledger, captureId: string): Promise<Capture> {
  const capture = await find(byCaptureId(captureId));
  if (!capture) throw new Refusal('not_found', 'There is no such capture.');
  return capture;
}

async function findOrAdd(ledger: Ledger, record: CaptureRecord): Promise<Capture> {
  const known = await findByRecord(ledger, record);
  if (known) return known;
  await requireOwnProject(ledger.tx, ledger.account.id, [record.projectId]);
  return addCapture(ledger, record);
}

function backupView(capture: Capture): BackupReply {
  const { backupKey } = statusView(capture);
  if (backupKey) return { state: 'stored', backupKey, upload: null };
  // While a delivery is uploading, its bytes serve the backup too.
  const ownUploadId = capture.delivery === 'uploading' ? null : capture.backupUploadId;
  return {
    state: 'pending',
    backupKey,
    upload: ownUploadId ? uploadView(capture, ownUploadId) : null,
  };
}

export async function requestBackup(
  storage: Storage,
  ownerId: string,
  captureId: string,
  record: CaptureRecord | undefined,
): Promise<BackupReply> {
  if (record && record.captureId !== captureId) {
    throw new Refusal('invalid_request', 'captureId: must be the same in the path and the record.');
  }
  await recountKeptBytes(storage, ownerId, captureId);
  const reserved = await withLedger(storage, ownerId, async (ledger) => {
    const { account, now, change } = ledger;
    requireSubscription(account, now);
    const capture = await (record ? findOrAdd(ledger, record) : requireCapture(ledger, captureId));
    if (
      !backupClaims(capture) &&
      account.storageUsedBytes + capture.sizeBytes > STORAGE_QUOTA_BYTES
    ) {
      throw new Refusal('storage_full', 'Cloud storage full');
    }
    return change(capture, {
      ...recalled(capture, record),
      backup: capture.backup === 'stored' || capture.delivery === 'staged' ? 'stored' : 'pending',
      backupUploadId: capture.backupUploadId ?? randomUUID(),
      // What is left of a lost backup is now claimed again; a failed delivery keeps its own claim.
      keepUntil: capture.delivery === 'failed' ? capture.keepUntil : null,
      touchedAt: now,
    });
  });
  return backupView(reserved);
}

export function releaseReservation(
  storage: Storage,
  ownerId: string,
  captureId: string,
): Promise<void> {
  return withLedger(storage, ownerId, async (ledger) => {
    const capture = await requireCapture(ledger, captureId);
    if (capture.backup === 'pending') await ledger.change(capture, { backup: 'none' });
  });
}

/** Changes when a backup is deleted and made again. */
export function backupVersion({ backupUploadId, uploadId }: Capture): string {
  return backupUploadId ?? uploadId;
}

/** With a `version`, a request that was held up on its way cannot delete a newer backup. */
export function deleteBackup(
  storage: Storage,
  ownerId: string,
  captureId: string,
  version: string | undefined,
): Promise<void> {
  return withLedger(storage, ownerId, async (ledger) => {
    const capture = await requireCapture(ledger, captureId);
    if (!backupClaims(capture) || (version && version !== backupVersion(capture))) return;
    await ledger.change(capture, {
      backup: capture.backup === 'stored' ? 'deleted' : 'none',
      backupUploadId: null,
    });
  });
}

export function saveThumbnail(
  storage: Storage,
  ownerId: string,
  captureId: string,
  jpeg: Buffer,
): Promise<void> {
  return withLedger(storage, ownerId, async (ledger) => {
    const capture = await requireCapture(ledger, captureId);
    if (!backupClaims(capture)) throw new Refusal('not_found', 'This capture is not backed up.');
    if (!JPEG_START.equals(jpeg.subarray(0, JPEG_START.length))) {
      throw new Refusal('invalid_request', 'body: must be a JPEG image.');
    }
    await ledger.tx
      .insert(thumbnails)
      .values({ uploadId: capture.uploadId, jpeg })
      .onConflictDoUpdate({ target: thumbnails.uploadId, set: { jpeg } });
  });
}
