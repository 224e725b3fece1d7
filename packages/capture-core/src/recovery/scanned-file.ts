/** A file as the format scanners see it. They read it a piece at a time. */
export interface ScannedFile {
  sizeBytes: number;
  read(start: number, end: number): Promise<Uint8Array>;
}

/** The start of a file that holds only whole frames or fragments. It is empty when none is whole. */
export interface WholePart {
  sizeBytes: number;
  durationMs: number | null;
}

/** Gives `null` unless it can account for every byte of the file. */
export type Scanner = (file: ScannedFile) => Promise<WholePart | null>;

export const SCAN_CHUNK_BYTES = 256 * 1024;

/** After a power cut, a file system may leave zeros where the last writes should be. */
export async function isBlankFrom(file: ScannedFile, start: number): Promise<boolean> {
  for (let offset = start; offset < file.sizeBytes; offset += SCAN_CHUNK_BYTES) {
    const chunk = await file.read(offset, offset + SCAN_CHUNK_BYTES);
    if (chunk.some((byte) => byte !== 0)) return false;
  }
  return true;
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
