import { isBlankFrom, SCAN_CHUNK_BYTES, type Scanner, viewOf } from './scanned-file';

const HEADER_BYTES = 7;
const SAMPLES_A_BLOCK = 1024;
const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];

interface Frame {
  sizeBytes: number;
  durationMs: number;
}

function frameAt(chunk: DataView, at: number): Frame | null {
  const hasSyncWord = (chunk.getUint16(at) & 0xfff6) === 0xfff0;
  const sampleRate = SAMPLE_RATES[(chunk.getUint8(at + 2) >> 2) & 0xf];
  const sizeBytes = (chunk.getUint32(at + 3) >>> 13) & 0x1fff;
  const blocks = (chunk.getUint8(at + 6) & 0x3) + 1;
  if (!hasSyncWord || !sampleRate || sizeBytes < HEADER_BYTES) return null;
  return { sizeBytes, durationMs: (blocks * SAMPLES_A_BLOCK * 1000) / sampleRate };
}

/** AAC in ADTS is a plain run of frames, each of which states its own length. */
export const scanAdts: Scanner = async (file) => {
  if (file.sizeBytes < HEADER_BYTES) return null;
  let sizeBytes = 0;
  let durationMs = 0;
  let chunkStart = 0;
  let chunk = viewOf(new Uint8Array());

  while (sizeBytes + HEADER_BYTES <= file.sizeBytes) {
    if (sizeBytes + HEADER_BYTES > chunkStart + chunk.byteLength) {
      chunkStart = sizeBytes;
      chunk = viewOf(await file.read(chunkStart, chunkStart + SCAN_CHUNK_BYTES));
    }
    const frame = frameAt(chunk, sizeBytes - chunkStart);
    if (!frame) {
      // Good audio may follow damage, so only a blank tail is given up.
      if (sizeBytes > 0 && (await isBlankFrom(file, sizeBytes + HEADER_BYTES))) break;
      return null;
    }
    if (sizeBytes + frame.sizeBytes > file.sizeBytes) break;
    sizeBytes += frame.sizeBytes;
    durationMs += frame.durationMs;
  }
  return { sizeBytes, durationMs };
};
