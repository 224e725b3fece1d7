import {
  type BoxHeader,
  boxHeaderAt,
  LONG_HEADER_BYTES,
  type Movie,
  readFragment,
  readMovie,
  type Samples,
  SHORT_HEADER_BYTES,
} from './mp4-boxes';
import {
  isBlankFrom,
  type ScannedFile,
  type Scanner,
  viewOf,
  type WholePart,
} from './scanned-file';

const MIB = 1024 * 1024;
const MAX_INDEX_BYTES = 32 * MIB;
/** A tail far longer than any fragment so far is damage in mid-file, with good video behind it. */
const TAIL_ALLOWANCE = { fragments: 3, bytes: 16 * MIB };

interface Box extends BoxHeader {
  start: number;
  end: number;
}

/** The box at `start`, or `null` where the file is cut or blank from there. */
async function wholeBoxAt(file: ScannedFile, start: number): Promise<Box | null> {
  const bytesLeft = file.sizeBytes - start;
  if (bytesLeft < SHORT_HEADER_BYTES) return null;
  const header = boxHeaderAt(
    viewOf(await file.read(start, start + LONG_HEADER_BYTES)),
    0,
    bytesLeft,
  );
  if (!header) return null;
  if (!/^[ -~]{4}$/.test(header.type) || header.sizeBytes < header.headerBytes) {
    if (await isBlankFrom(file, start + SHORT_HEADER_BYTES)) return null;
    throw new RangeError('This is not a box.');
  }
  return header.sizeBytes <= bytesLeft ? { ...header, start, end: start + header.sizeBytes } : null;
}

async function contentsOf(file: ScannedFile, box: Box): Promise<DataView> {
  if (box.sizeBytes > MAX_INDEX_BYTES) throw new RangeError('An index box is too large.');
  return viewOf(await file.read(box.start + box.headerBytes, box.end));
}

const longest = (msByTrack: Map<number, number>): number => Math.max(0, ...msByTrack.values());

/**
 * A fragment is whole when both its index and its data are. MP4 writers put the index first and
 * QuickTime puts it last, so this follows the index's offsets and assumes no order.
 */
async function walk(file: ScannedFile): Promise<WholePart | null> {
  let box = await wholeBoxAt(file, 0);
  if (box?.type !== 'ftyp') return null;

  const keptMs = new Map<number, number>();
  let keptBytes = 0;
  let largestFragment = 0;
  let hasData = false;
  let movie: Movie | undefined;
  let awaited: Samples | null = null;

  for (; box; box = await wholeBoxAt(file, box.end)) {
    if (box.type === 'moov') {
      movie = readMovie(await contentsOf(file, box));
      const dataFollows = longest(movie.msByTrack) > 0 && !hasData;
      awaited = { msByTrack: movie.msByTrack, dataEnd: dataFollows ? box.end + 1 : 0 };
    } else if (box.type === 'moof') {
      if (!movie || awaited) return null;
      awaited = readFragment(await contentsOf(file, box), box.start, movie);
    } else if (box.type === 'mdat') {
      hasData = true;
    } else {
      // What closes a finished file, such as its `mfra` box, stays.
      if (box.start === keptBytes) keptBytes = box.end;
      continue;
    }

    if (awaited && awaited.dataEnd <= box.end) {
      awaited.msByTrack.forEach((ms, track) => keptMs.set(track, (keptMs.get(track) ?? 0) + ms));
      largestFragment = Math.max(largestFragment, box.end - keptBytes);
      keptBytes = box.end;
      awaited = null;
      // Android's camera rewrites its one index as it records. Newer samples follow, in no box.
      if (!movie?.fragmented) break;
    }
  }

  const durationMs = longest(keptMs);
  if (!movie?.fragmented) {
    return durationMs > 0 ? { sizeBytes: file.sizeBytes, durationMs } : null;
  }
  const allowedTail = TAIL_ALLOWANCE.bytes + TAIL_ALLOWANCE.fragments * largestFragment;
  if (file.sizeBytes - keptBytes > allowedTail) return null;
  return { sizeBytes: durationMs > 0 ? keptBytes : 0, durationMs };
}

export const scanMp4: Scanner = (file) =>
  walk(file).catch((error: unknown) => {
    if (error instanceof RangeError) return null;
    throw error;
  });
