// Reads the boxes of MP4 and QuickTime files (ISO/IEC 14496-12) that say which samples exist.
// A box that is shorter than its fields throws a RangeError.

export const SHORT_HEADER_BYTES = 8;
export const LONG_HEADER_BYTES = 16;

export interface BoxHeader {
  type: string;
  headerBytes: number;
  sizeBytes: number;
}

interface Track {
  timescale: number;
  defaultSampleTicks: number;
  defaultSampleBytes: number;
}

/** A set of samples: their length in each track, and the file offset where their data ends. */
export interface Samples {
  msByTrack: Map<number, number>;
  dataEnd: number;
}

export interface Movie {
  tracks: Map<number, Track>;
  fragmented: boolean;
  /** The samples that the `moov` box itself lists. */
  msByTrack: Map<number, number>;
}

/** `null` when the view ends inside the header. A size of 0 means all of `bytesLeft`. */
export function boxHeaderAt(view: DataView, at: number, bytesLeft: number): BoxHeader | null {
  if (at + SHORT_HEADER_BYTES > view.byteLength) return null;
  const size = view.getUint32(at);
  const type = String.fromCharCode(...[4, 5, 6, 7].map((index) => view.getUint8(at + index)));
  if (size !== 1) return { type, headerBytes: SHORT_HEADER_BYTES, sizeBytes: size || bytesLeft };
  if (at + LONG_HEADER_BYTES > view.byteLength) return null;
  return { type, headerBytes: LONG_HEADER_BYTES, sizeBytes: uint64(view, at + 8) };
}

function uint64(view: DataView, at: number): number {
  return view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);
}

/** The contents of each box at this path of types. */
function boxesIn(parent: DataView, type: string, ...deeper: string[]): DataView[] {
  const found: DataView[] = [];
  for (let at = 0; ;) {
    const bytesLeft = parent.byteLength - at;
    const box = boxHeaderAt(parent, at, bytesLeft);
    if (!box) break;
    if (box.sizeBytes < box.headerBytes || box.sizeBytes > bytesLeft)
      throw new RangeError('A box does not fit its parent.');
    if (box.type === type) {
      found.push(
        new DataView(
          parent.buffer,
          parent.byteOffset + at + box.headerBytes,
          box.sizeBytes - box.headerBytes,
        ),
      );
    }
    at += box.sizeBytes;
  }
  const [next, ...rest] = deeper;
  return next ? found.flatMap((box) => boxesIn(box, next, ...rest)) : found;
}

function boxIn(parent: DataView, type: string, ...deeper: string[]): DataView {
  const [box] = boxesIn(parent, type, ...deeper);
  if (!box) throw new RangeError('A required box is missing.');
  return box;
}

/** In `tkhd` and `mdhd`, the field after the two timestamps, whose width depends on the version. */
function fieldAfterTimes(box: DataView): number {
  return box.getUint32(box.getUint8(0) === 1 ? 20 : 12);
}

export function readMovie(moov: DataView): Movie {
  const defaults = boxesIn(moov, 'mvex', 'trex');
  const movie: Movie = { tracks: new Map(), fragmented: defaults.length > 0, msByTrack: new Map() };
  for (const trak of boxesIn(moov, 'trak')) {
    const id = fieldAfterTimes(boxIn(trak, 'tkhd'));
    const timescale = fieldAfterTimes(boxIn(trak, 'mdia', 'mdhd'));
    if (timescale === 0) throw new RangeError('A track has no timescale.');
    const trex = defaults.find((box) => box.getUint32(4) === id);
    movie.tracks.set(id, {
      timescale,
      defaultSampleTicks: trex?.getUint32(12) ?? 0,
      defaultSampleBytes: trex?.getUint32(16) ?? 0,
    });

    const stts = boxIn(trak, 'mdia', 'minf', 'stbl', 'stts');
    let ticks = 0;
    for (let run = 0; run < stts.getUint32(4); run += 1) {
      ticks += stts.getUint32(8 + run * 8) * stts.getUint32(12 + run * 8);
    }
    movie.msByTrack.set(id, (ticks * 1000) / timescale);
  }
  return movie;
}

/** Reads, in order, the fields that a box has only when one of its flags is set. */
function optionalFields(
  box: DataView,
): (flag: number, kind?: 'signed' | 'wide') => number | undefined {
  const flags = box.getUint32(0);
  let next = 8;
  return (flag, kind) => {
    if (!(flags & flag)) return undefined;
    const at = next;
    next += kind === 'wide' ? 8 : 4;
    if (kind === 'wide') return uint64(box, at);
    return kind === 'signed' ? box.getInt32(at) : box.getUint32(at);
  };
}

const TFHD = { baseOffset: 0x1, description: 0x2, duration: 0x8, size: 0x10, baseIsMoof: 0x20000 };
const TRUN = {
  dataOffset: 0x1,
  firstFlags: 0x4,
  duration: 0x100,
  size: 0x200,
  flags: 0x400,
  timeOffset: 0x800,
};
const MAX_SAMPLES_A_RUN = 1_000_000;

export function readFragment(moof: DataView, moofStart: number, movie: Movie): Samples {
  const samples: Samples = { msByTrack: new Map(), dataEnd: 0 };
  let position = moofStart;
  for (const traf of boxesIn(moof, 'traf')) {
    const tfhd = boxIn(traf, 'tfhd');
    const trackId = tfhd.getUint32(4);
    const track = movie.tracks.get(trackId);
    if (!track) throw new RangeError('A fragment names an unknown track.');

    const header = optionalFields(tfhd);
    const base =
      header(TFHD.baseOffset, 'wide') ??
      (tfhd.getUint32(0) & TFHD.baseIsMoof ? moofStart : position);
    header(TFHD.description);
    const sampleTicks = header(TFHD.duration) ?? track.defaultSampleTicks;
    const sampleBytes = header(TFHD.size) ?? track.defaultSampleBytes;

    let ticks = 0;
    position = base;
    for (const trun of boxesIn(traf, 'trun')) {
      const count = trun.getUint32(4);
      if (count > MAX_SAMPLES_A_RUN) throw new RangeError('A run has too many samples.');
      const field = optionalFields(trun);
      const dataOffset = field(TRUN.dataOffset, 'signed');
      if (dataOffset !== undefined) position = base + dataOffset;
      field(TRUN.firstFlags);
      for (let sample = 0; sample < count; sample += 1) {
        ticks += field(TRUN.duration) ?? sampleTicks;
        position += field(TRUN.size) ?? sampleBytes;
        field(TRUN.flags);
        field(TRUN.timeOffset);
      }
      samples.dataEnd = Math.max(samples.dataEnd, position);
    }
    samples.msByTrack.set(
      trackId,
      (samples.msByTrack.get(trackId) ?? 0) + (ticks * 1000) / track.timescale,
    );
  }
  return samples;
}
