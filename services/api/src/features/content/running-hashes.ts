import { createHash, type Hash } from 'node:crypto';
import type { ByteRange } from '@sitecairn/contracts';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Capture } from '../../db/schema';
import type { Storage } from '../../storage';
import { readContent } from './reader';

const UPLOADS_REMEMBERED = 10_000;
const READERS = 4;
/** Readers take turns this often, so that one huge file does not hold up the photos. */
const TURN_BYTES = 32 * 1024 * 1024;

interface Progress {
  hash: Hash;
  hashedBytes: number;
  wantedBytes: number;
  reading: Promise<void> | null;
}

/**
 * The SHA-256 of each upload's leading bytes, so that completing it reads next to nothing. A part
 * that arrives in order is hashed on its way in; others are read back once the gap before them
 * closes. This is only a cache: a node without an entry starts from the first byte.
 */
export interface RunningHashes {
  /** A private copy to feed a body into, if the hash has reached exactly `position`. */
  fork(capture: Capture, position: number): Hash | null;
  /** Takes a fork back, once all that it was fed is on record as `range`. */
  adopt(capture: Capture, fork: Hash, range: ByteRange): void;
  /** Starts hashing whatever leading bytes are stored and not yet hashed. */
  advance(capture: Capture): void;
  /** The digest of a capture with no bytes missing. */
  digest(capture: Capture): Promise<string>;
  forget(capture: Capture): void;
}

export function createRunningHashes(storage: Storage): RunningHashes {
  const uploads = new LRUCache<string, Progress>({
    max: UPLOADS_REMEMBERED,
    memoMethod: () => ({
      hash: createHash('sha256'),
      hashedBytes: 0,
      wantedBytes: 0,
      reading: null,
    }),
  });
  const takeTurn = pLimit(READERS);
  const keyOf = (capture: Capture): string => `${capture.contentId}/${capture.contentRevision}`;

  async function readBack(contentId: string, progress: Progress): Promise<void> {
    try {
      while (progress.hashedBytes < progress.wantedBytes) {
        await takeTurn(async () => {
          const end = Math.min(progress.wantedBytes, progress.hashedBytes + TURN_BYTES);
          for await (const bytes of readContent(storage, contentId, [progress.hashedBytes, end])) {
            progress.hash.update(bytes);
            progress.hashedBytes += bytes.length;
          }
        });
      }
    } finally {
      progress.reading = null;
    }
  }

  async function catchUp(capture: Capture): Promise<Hash> {
    const progress = uploads.memo(keyOf(capture));
    const firstGap = capture.missing[0]?.[0] ?? capture.sizeBytes;
    progress.wantedBytes = Math.max(progress.wantedBytes, firstGap);
    if (progress.hashedBytes < progress.wantedBytes) {
      await (progress.reading ??= readBack(capture.contentId, progress));
    }
    return progress.hash;
  }

  function restingAt(capture: Capture, position: number): Progress | null {
    const progress = uploads.memo(keyOf(capture));
    return !progress.reading && progress.hashedBytes === position ? progress : null;
  }

  return {
    fork: (capture, position) => restingAt(capture, position)?.hash.copy() ?? null,
    adopt(capture, hash, [start, end]) {
      const progress = restingAt(capture, start);
      if (progress) Object.assign(progress, { hash, hashedBytes: end });
    },
    // `digest` meets the same failure again, and has someone to tell.
    advance: (capture) => void catchUp(capture).catch(() => {}),
    digest: async (capture) => (await catchUp(capture)).copy().digest('hex'),
    forget: (capture) => void uploads.delete(keyOf(capture)),
  };
}
