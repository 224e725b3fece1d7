import type { FileStore } from '../ports';
import { scanAdts } from './scan-adts';
import { scanJpeg } from './scan-jpeg';
import { scanMp4 } from './scan-mp4';
import type { ScannedFile, WholePart } from './scanned-file';

/** Trims a cut file to its whole part. One that no scanner recognises is left alone: `null`. */
export async function finaliseFile(
  files: FileStore,
  path: string,
  sizeBytes: number,
): Promise<WholePart | null> {
  const file: ScannedFile = { sizeBytes, read: (start, end) => files.read(path, start, end) };
  for (const scan of [scanJpeg, scanAdts, scanMp4]) {
    const whole = await scan(file);
    if (!whole) continue;
    if (whole.sizeBytes < sizeBytes) await files.truncate(path, whole.sizeBytes);
    return whole;
  }
  return null;
}
