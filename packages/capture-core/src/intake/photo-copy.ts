import type { AccountParts } from '../account/parts';
import type { Capture } from '../captures/capture';

/** Runs after the capture is safe, and never fails it. */
export async function copyToPhotoLibrary(
  { notices, photoLibrary, settings }: AccountParts,
  { type, localPath }: Capture,
): Promise<void> {
  if (type === 'audio' || !settings.getState().copyToPhotos) return;
  try {
    // Access may have been withdrawn since the switch went on.
    if (await photoLibrary.requestAccess()) await photoLibrary.add(type, localPath);
    else await settings.notePhotosDenied();
  } catch {
    notices.post({ kind: 'photo_copy_failed' });
  }
}
