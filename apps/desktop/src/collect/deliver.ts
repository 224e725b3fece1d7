import { rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { dayOf, type RelayItem } from '@sitecairn/contracts';
import type { LimitFunction } from 'p-limit';
import { exists, hashFile, makeFolder } from '../folder/disk';
import { MEDIA_FOLDER, type ProjectFolder, RECORDS_FOLDER, workFolderOf } from '../folder/layout';
import type { Ledger } from '../folder/ledger';
import type { FolderLock } from '../folder/lock';
import { findPlacement, findSaved, type Placement } from '../folder/placement';
import { type DeliveryRecord, type Entry, writeEntry } from '../folder/records';
import { Problem } from '../problems';
import { download } from './download';
import type { Run } from './options';

interface Destination {
  project: ProjectFolder;
  ledger: Ledger;
  lock: FolderLock;
  leaveDownloadSlot(): void;
  inFilingSlot: LimitFunction;
}

function recordOf(
  { account, clock }: Run,
  project: ProjectFolder,
  item: RelayItem,
): DeliveryRecord {
  return {
    version: 1,
    capture: item.capture,
    account: { id: account.id, email: account.email },
    project: { id: project.id, name: project.name },
    stagedAt: item.createdAt,
    receivedAt: new Date(clock.now()).toISOString(),
  };
}

async function makeDayFolder(dayFolder: string): Promise<void> {
  const recordsFolder = join(dayFolder, RECORDS_FOLDER);
  if (await exists(recordsFolder)) return;
  for (const folder of [dirname(dayFolder), dayFolder, recordsFolder]) await makeFolder(folder);
}

/**
 * One attempt at one capture. The receipt deletes the relay's copy, so it comes last, and every step
 * before it takes up whatever a killed attempt left. Resolves to the saved file's path.
 */
export async function deliver(
  run: Run,
  { project, ledger, lock, leaveDownloadSlot, inFilingSlot }: Destination,
  item: RelayItem,
  onProgress: (receivedBytes: number) => void,
): Promise<string> {
  const { key, capture } = item;
  const { signal } = run;
  const day = dayOf(capture.capturedAt);
  const dayFolder = join(project.folder, MEDIA_FOLDER, day);
  const workPath = join(workFolderOf(project), capture.captureId);
  const partPath = `${workPath}.part`;

  async function placeDownload(): Promise<Placement> {
    const sha256 = await hashFile(partPath, capture.sizeBytes, signal);
    if (sha256 !== capture.sha256) {
      await rm(partPath, { force: true });
      await run.receipts.reportMismatch({ key, sha256 });
      throw new Problem('integrity', 'The download did not match its digest and was discarded.');
    }
    // Only now: a download can take hours, and someone may use a name meanwhile.
    const placement = await findPlacement(dayFolder, capture, signal);
    if (placement.isSaved) await rm(partPath, { force: true });
    return placement;
  }

  async function file({ fileName, isSaved, entry }: Placement): Promise<Entry> {
    await lock.assertHeld();
    await makeDayFolder(dayFolder);
    if (!isSaved) await rename(partPath, join(dayFolder, fileName));
    return (
      entry ?? writeEntry(dayFolder, fileName, recordOf(run, project, item), `${workPath}.draft`)
    );
  }

  const saved = await findSaved(dayFolder, capture, signal);
  if (!saved) await download(run, item, partPath, onProgress);
  const entry = await inFilingSlot(async () => {
    // No sooner, or unfiled downloads would pile up on a slow drive.
    leaveDownloadSlot();
    return file(saved ?? (await placeDownload()));
  });
  await ledger.commit(day, entry);
  await lock.assertHeld();
  await run.receipts.confirm({ key, sha256: capture.sha256 });
  return join(dayFolder, entry.fileName);
}
