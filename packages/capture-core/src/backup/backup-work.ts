import { isRefusal } from '@sitecairn/api-client';
import { MAX_THUMBNAIL_BYTES, type Upload } from '@sitecairn/contracts';
import type { AccountParts } from '../account/parts';
import { type Capture, TEMPORARY_PROJECT_ID, wireRecordOf } from '../captures/capture';
import { thumbnailPathOf } from '../captures/paths';
import type { CaptureEvent } from '../captures/transition';
import { requireIntactFile } from '../outbox/failure';
import type { Transfer } from '../outbox/transfer';
import { cloudAccessOf } from './cloud-files';

/** `release` gives back space that was reserved for a backup that is no longer wanted. */
type BackupStep = 'store' | 'thumbnail' | 'release';

const NOT_STORED: CaptureEvent = { type: 'backup_changed', backupState: 'none', from: 'pending' };

export function wantsBackup({ profile, settings }: AccountParts, capture: Capture): boolean {
  return (
    (capture.backupState === 'none' || capture.backupState === 'pending') &&
    capture.projectId !== TEMPORARY_PROJECT_ID &&
    capture.localFile === 'present' &&
    cloudAccessOf(profile.getState(), settings.getState()) === 'active'
  );
}

/** What a backup needs apart from delivery. A capture on its way to the relay is backed up in passing. */
export function nextBackupStep(parts: AccountParts, capture: Capture): BackupStep | null {
  const { state, lastError, backupState } = capture;
  if (backupState === 'stored')
    return capture.hasThumbnail && !capture.backupHasThumbnail ? 'thumbnail' : null;
  if (!wantsBackup(parts, capture)) return backupState === 'pending' ? 'release' : null;
  const pastUpload =
    state === 'staged' || state === 'delivered' || (state === 'failed' && lastError === 'expired');
  return pastUpload ? 'store' : null;
}

/** What a finished upload says of its backup. */
export function backupOutcomeOf({ backupKey }: Pick<Upload, 'backupKey'>): CaptureEvent {
  return backupKey ? { type: 'backup_stored', backupKey } : NOT_STORED;
}

/** Claims the space. Gives the upload that still has to bring the bytes, if there is one. */
export async function requestBackup(
  { api, library, profile }: AccountParts,
  capture: Capture,
  transfer: Transfer,
): Promise<Upload | null> {
  const { id } = capture;
  // Stored first, so that a reservation whose reply is lost can still be released.
  const { backupState } = await library.apply(id, {
    type: 'backup_changed',
    backupState: 'pending',
    from: 'none',
  });
  if (backupState !== 'pending') return null;
  try {
    const reply = await transfer.call((call) => api.requestBackup(id, wireRecordOf(capture), call));
    if (reply.state === 'pending') return reply.upload;
    await library.apply(id, backupOutcomeOf(reply));
  } catch (error) {
    if (isRefusal(error, 'subscription_required')) await profile.refresh();
    if (!isRefusal(error, 'storage_full')) throw error;
    await library.apply(id, {
      type: 'backup_changed',
      backupState: 'storage_full',
      from: 'pending',
    });
  }
  return null;
}

export async function releaseBackup(
  { api, library }: AccountParts,
  { id }: Capture,
  transfer: Transfer,
): Promise<void> {
  await transfer.call((call) => api.cancelBackup(id, call)).catch(ignoreNotFound);
  await library.apply(id, NOT_STORED);
}

async function storeBackup(
  parts: AccountParts,
  capture: Capture,
  transfer: Transfer,
): Promise<void> {
  const upload = await requestBackup(parts, capture, transfer);
  if (!upload) return;
  // An old file that has changed would otherwise be sent and refused over and over.
  await requireIntactFile(parts.files, capture).catch(async (error: unknown) => {
    await releaseBackup(parts, capture, transfer);
    throw error;
  });
  await transfer.sendMissing(upload);
  await parts.library.apply(capture.id, backupOutcomeOf(await transfer.complete(upload)));
}

async function sendThumbnail(
  { api, files, library }: AccountParts,
  capture: Capture,
  transfer: Transfer,
): Promise<void> {
  const path = thumbnailPathOf(capture);
  const sizeBytes = (await files.stat(path))?.sizeBytes;
  if (sizeBytes && sizeBytes <= MAX_THUMBNAIL_BYTES) {
    const jpeg = await files.readBody(path, 0, sizeBytes);
    await transfer
      .call((call) => api.putThumbnail(capture.id, jpeg, call))
      .catch((error: unknown) => {
        // The backup is good without its thumbnail, and sending this one again cannot help.
        if (!isRefusal(error, 'invalid_request', 'not_found')) throw error;
      });
  }
  await library.apply(capture.id, { type: 'backup_thumbnail_sent' });
}

function ignoreNotFound(error: unknown): void {
  if (!isRefusal(error, 'not_found')) throw error;
}

const STEPS = { store: storeBackup, thumbnail: sendThumbnail, release: releaseBackup };

export async function advanceBackup(
  parts: AccountParts,
  capture: Capture,
  transfer: Transfer,
): Promise<void> {
  const step = nextBackupStep(parts, capture);
  if (step) await STEPS[step](parts, capture, transfer);
}
