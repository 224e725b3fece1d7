import type { AccountParts } from '../account/parts';
import type { Capture } from '../captures/capture';
import { thumbnailPathOf } from '../captures/paths';
import { SECOND, sleep } from '../support/time';
import { createTurns } from '../support/turns';

/** A decoder that hangs on a cut video would hold up every later thumbnail, and a sign-out. */
const TIME_LIMIT_MS = 30 * SECOND;

export interface Thumbnails {
  /** Resolves at once for a capture that has one, or can have none. */
  make(capture: Capture): Promise<void>;
  /** Catches up on those that a kill prevented. */
  makeMissing(): Promise<void>;
}

export function createThumbnails({ clock, library, scope, thumbnailer }: AccountParts): Thumbnails {
  // Decoding a burst of full-size photos at once would exhaust the phone's memory.
  const inTurn = createTurns();

  async function make(capture: Capture): Promise<void> {
    const { id, type, localPath } = capture;
    if (type === 'audio' || scope.signal.aborted) return;
    const over = new AbortController();
    const made = await Promise.race([
      thumbnailer.make(type, localPath, thumbnailPathOf(capture)).then(() => true),
      sleep(clock, TIME_LIMIT_MS, over.signal),
    ])
      // A file that was cut short may have no picture to take. It shows its type's icon instead.
      .catch(() => false);
    over.abort();
    if (made) await library.apply(id, { type: 'thumbnail_made' });
  }

  function isLacking({ id }: Capture): boolean {
    const capture = library.get(id);
    return capture?.localFile === 'present' && capture.type !== 'audio' && !capture.hasThumbnail;
  }

  async function makeIfLacking(capture: Capture): Promise<void> {
    if (!isLacking(capture)) return;
    await inTurn(async () => {
      if (isLacking(capture)) await make(capture);
    });
  }

  return {
    make: makeIfLacking,
    async makeMissing() {
      for (const capture of library.list().filter(isLacking)) await makeIfLacking(capture);
    },
  };
}
