import type { CaptureType } from '@sitecairn/contracts';
import { v4 as uuid, validate as isUuid } from 'uuid';
import type { AccountParts } from '../account/parts';
import {
  type Capture,
  type CaptureEnd,
  type CaptureOrigin,
  TEMPORARY_FILING,
} from '../captures/capture';
import { accountFolder } from '../captures/paths';
import { transition } from '../captures/transition';
import { NO_PLACE } from '../intake/location';
import { discard, seal } from '../intake/seal';
import { appendRecord, readRecordFile } from '../library/record-file';
import { rewindStatusFeed } from '../outbox/status-feed';
import { mapInBatches } from '../support/batches';
import { localTime } from '../support/time';
import type { RecoveryLog } from './report';
import { dayFolders, type Find, surveyFolder } from './survey';

/**
 * Makes the index agree with the files. Each step can be repeated, and a capture's row is always
 * its last write, so a kill at any point only leaves work for the next launch. Gives whether it
 * could deal with every file.
 */
export async function recoverLibrary(
  parts: AccountParts,
  log: RecoveryLog,
  isOfThisLaunch: (id: string) => boolean,
): Promise<boolean> {
  const { clock, files, library, notices, records, scope } = parts;
  const withFile = new Set<string>();
  let rewinding: Promise<void> | undefined;
  let complete = true;

  async function adopt(origin: CaptureOrigin, end: CaptureEnd | undefined): Promise<void> {
    const capture = await seal(parts, origin, end);
    // A watch recording that never left the inbox is still there, and so is not lost.
    if (capture || origin.source === 'phone') await log.note(origin, capture);
    await (capture ? library.add(capture) : discard(files, origin));
  }

  async function rebuild(capture: Capture, { media, hasThumbnail }: Find): Promise<void> {
    // The server knows what happened since the record's last line.
    await (rewinding ??= rewindStatusFeed(records));
    await library.restore(
      transition(
        { ...capture, hasThumbnail },
        { type: 'local_file_checked', found: !!media },
        clock.now(),
      ),
    );
  }

  async function repair(find: Find): Promise<void> {
    const row = library.get(find.name);
    if (row) {
      if (!find.recordPath) await appendRecord(files, row, { capture: row });
      if (row.localFile === 'deleted') await files.remove(row.localPath);
      return;
    }
    const { origin, end, capture } = find.recordPath
      ? await readRecordFile(files, find.recordPath)
      : {};
    if (capture) return rebuild(capture, find);
    if (origin) return adopt(origin, end);
    const stray = await originOfStray(parts, find);
    if (stray) await adopt(stray, { durationMs: null, interruptReason: 'found_without_record' });
    else if (find.recordPath) await files.remove(find.recordPath);
  }

  function needsRepair({ name, media, recordPath }: Find): boolean {
    const row = library.get(name);
    return (
      !isOfThisLaunch(name) && (!row || !recordPath || (row.localFile === 'deleted' && !!media))
    );
  }

  async function repairFolder(folder: string): Promise<void> {
    const finds = await surveyFolder(files, folder);
    for (const { name, media } of finds) if (media) withFile.add(name);
    await mapInBatches(finds.filter(needsRepair), (find) => repair(find).catch(postpone));
  }

  async function checkFile({ id, localPath }: Capture): Promise<void> {
    const found = (await files.stat(localPath)) !== null;
    await library.apply(id, { type: 'local_file_checked', found });
  }

  /** A file or folder that cannot be read must not keep the others from being recovered. */
  function postpone(error: unknown): undefined {
    complete = false;
    parts.reportError(error);
  }

  const folders = await dayFolders(files, accountFolder(parts.userId)).catch(postpone);
  for (const folder of folders ?? []) {
    // A library that stopped loading would look as if it had lost its rows.
    if (scope.signal.aborted) return false;
    await repairFolder(folder).catch(postpone);
  }

  const doubtful = library
    .list()
    .filter(({ id, localFile }) => localFile === (withFile.has(id) ? 'missing' : 'present'));
  await mapInBatches(doubtful, (capture) => checkFile(capture).catch(postpone));

  log.publish();
  if (complete) notices.dismiss('recovery_incomplete');
  else notices.post({ kind: 'recovery_incomplete' });
  return complete;
}

function typeOf(mimeType: string): CaptureType {
  if (mimeType.startsWith('image/')) return 'photo';
  return mimeType.startsWith('audio/') ? 'audio' : 'video';
}

/** Nothing says which project a file with no record was for, so it waits in Temporary. */
async function originOfStray(
  { clock, device, files }: AccountParts,
  { name, folder, media }: Find,
): Promise<CaptureOrigin | null> {
  const facts = media && (await files.stat(media.path));
  if (!facts) return null;
  const id = isUuid(name) && name === name.toLowerCase() ? name : uuid();
  const localPath = `${folder}/${id}${media.path.slice(media.path.lastIndexOf('.'))}`;
  if (localPath !== media.path) await files.move(media.path, localPath);
  return {
    id,
    ...TEMPORARY_FILING,
    ...NO_PLACE,
    type: typeOf(media.mimeType),
    mimeType: media.mimeType,
    localPath,
    capturedAt: localTime(facts.modifiedAt, clock),
    deviceModel: device.model,
    osVersion: device.osVersion,
    source: 'phone',
  };
}
