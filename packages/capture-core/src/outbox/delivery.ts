import { isRefusal } from '@sitecairn/api-client';
import type { Upload } from '@sitecairn/contracts';
import type { AccountParts } from '../account/parts';
import {
  backupOutcomeOf,
  nextBackupStep,
  releaseBackup,
  requestBackup,
  wantsBackup,
} from '../backup/backup-work';
import { type Capture, wireRecordOf } from '../captures/capture';
import type { CaptureEvent } from '../captures/transition';
import type { Release } from '../ports';
import { SECOND, sleep } from '../support/time';
import { captureErrorOf, requireIntactFile } from './failure';
import type { Transfer } from './transfer';

const PROGRESS_INTERVAL_MS = 300;
/** How long a finished upload waits for the answer about its backup. */
const BACKUP_GRACE_MS = 2 * SECOND;

/** One attempt to bring a queued capture to the relay. It ends with the capture's new state stored. */
export async function attemptDelivery(
  parts: AccountParts,
  { id }: Capture,
  transfer: Transfer,
): Promise<void> {
  const { clock, library, scope } = parts;
  const capture = await library.apply(id, { type: 'attempt_started' });
  if (capture.state !== 'uploading') return;

  let progress: CaptureEvent = { type: 'progressed', uploadedBytes: capture.uploadedBytes };
  let cancelSave: Release | undefined;
  function onAcknowledged(uploadedBytes: number): void {
    progress = { type: 'progressed', uploadedBytes };
    cancelSave ??= clock.after(PROGRESS_INTERVAL_MS, () => {
      cancelSave = undefined;
      scope.run(() => library.apply(id, progress));
    });
  }

  const outcome = await stage(parts, capture, transfer, onAcknowledged).then(
    (upload) => [successOf(capture, upload), backupOutcomeOf(upload)],
    (error: unknown) => [failureOf(parts, capture, transfer, error)],
  );
  cancelSave?.();
  await library.apply(id, progress, ...outcome);
}

async function stage(
  parts: AccountParts,
  capture: Capture,
  transfer: Transfer,
  onAcknowledged: (bytes: number) => void,
): Promise<Upload> {
  const { api, clock, files, library } = parts;
  const inDoubt =
    capture.lastError === 'file_changed' ||
    (capture.lastError === 'integrity' && capture.uploadedBytes === 0);
  if (inDoubt) await requireIntactFile(files, capture);

  const upload = await transfer.call((call) => api.createUpload(wireRecordOf(capture), call));
  if (upload.state !== 'uploading') return upload;

  // Reserved before `complete`, the backup shares these bytes and outlives an instant receipt.
  // Whatever goes wrong with it is left to the backup's own job.
  const reserving = wantsBackup(parts, capture)
    ? requestBackup(parts, capture, transfer).catch(() => null)
    : null;
  await transfer.sendMissing(upload, onAcknowledged);
  if (reserving) await Promise.race([reserving, sleep(clock, BACKUP_GRACE_MS, transfer.signal)]);

  if (nextBackupStep(parts, library.get(capture.id) ?? capture) === 'release') {
    await releaseBackup(parts, capture, transfer);
  }
  return transfer.complete(upload);
}

function successOf(
  { projectId }: Capture,
  { state, relayKey, expiresAt, deliveredAt }: Upload,
): CaptureEvent {
  if (state === 'delivered') return { type: 'delivered', projectId, deliveredAt };
  return state === 'staged'
    ? { type: 'staged', projectId, relayKey, expiresAt }
    : { type: 'attempt_failed', error: 'server' };
}

function failureOf(
  { reportError }: AccountParts,
  { projectId }: Capture,
  { signal }: Transfer,
  cause: unknown,
): CaptureEvent {
  if (signal.aborted || isRefusal(cause, 'unauthorized')) return { type: 'suspended' };
  if (isRefusal(cause, 'project_not_found')) return { type: 'project_removed', projectId };
  const error = captureErrorOf(cause);
  if (error === 'phone_storage') reportError(cause);
  return { type: 'attempt_failed', error };
}
