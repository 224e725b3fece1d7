import type { Capture, CaptureEnd, CaptureOrigin } from '../captures/capture';
import { folderOf, recordPathOf } from '../captures/paths';
import { newCapture } from '../captures/transition';
import { appendRecord } from '../library/record-file';
import type { FileStore, Ports } from '../ports';
import { finaliseFile } from '../recovery/finalise';

/** Comes before the first byte of media, so that recovery knows the project, time and place. */
export async function recordOrigin(
  files: FileStore,
  origin: CaptureOrigin,
  end?: CaptureEnd,
): Promise<void> {
  await files.makeFolder(folderOf(origin));
  await appendRecord(files, origin, { origin, end });
}

/** Clears up after a capture that left no usable bytes. */
export async function discard(files: FileStore, origin: CaptureOrigin): Promise<void> {
  await files.remove(origin.localPath);
  await files.remove(recordPathOf(origin));
}

/**
 * Turns a written file into a capture: finalised if it was cut short, flushed, then hashed. Nothing
 * changes the file afterwards. `end` is missing when the app died first. Gives `null` when there
 * are no usable bytes.
 */
export async function seal(
  { files, clock }: Pick<Ports, 'files' | 'clock'>,
  origin: CaptureOrigin,
  end: CaptureEnd | undefined,
): Promise<Capture | null> {
  const path = origin.localPath;
  const writtenBytes = (await files.stat(path))?.sizeBytes;
  if (!writtenBytes) return null;

  const whole = mayBeCut(origin, end) ? await finaliseFile(files, path, writtenBytes) : null;
  const sizeBytes = whole?.sizeBytes ?? writtenBytes;
  if (sizeBytes === 0) return null;

  await files.flush(path);
  const durationMs = whole?.durationMs ?? end?.durationMs ?? null;
  return newCapture(
    {
      ...origin,
      sizeBytes,
      sha256: await files.sha256(path),
      durationMs: durationMs === null ? null : Math.max(0, Math.round(durationMs)),
      interruptReason: end ? end.interruptReason : reasonAfterExit(origin, whole !== null),
    },
    clock.now(),
  );
}

function mayBeCut({ source }: CaptureOrigin, end: CaptureEnd | undefined): boolean {
  // The watch has hashed its file already.
  return source === 'phone' && end?.interruptReason !== null;
}

function reasonAfterExit(
  { type }: CaptureOrigin,
  recognised: boolean,
): CaptureEnd['interruptReason'] {
  if (!recognised) return 'unfinished_after_exit';
  return type === 'photo' ? null : 'finalised_after_exit';
}
