import type { AccountParts } from '../account/parts';
import type { Capture } from '../captures/capture';
import { thumbnailPathOf } from '../captures/paths';
import { createTurns } from '../support/turns';

export interface Thumbnails {
  make(capture: Capture): Promise<void>;
  /** Catches up on those that a kill prevented. */
  makeMissing(): Promise<void>;
}

export function createThumbnails({ library, scope, thumbnailer }: AccountParts): Thumbnails {
  // Decoding a burst of full-size photos at once would exhaust the phone's memory.
  const inTurn = createTurns();

  async function make(capture: Capture): Promise<void> {
    const { id, type, localPath } = capture;
    if (type === 'audio' || scope.signal.aborted) return;
    try {
      await thumbnailer.make(type, localPath, thumbnailPathOf(capture));
    } catch {
      // A file that was cut short may have no picture to take. It shows its type's icon instead.
      return;
    }
    await library.apply(id, { type: 'thumbnail_made' });
  }

  return {
    make: (capture) => inTurn(() => make(capture)),
    async makeMissing() {
      const lacking = library
        .list()
        .filter(
          ({ type, hasThumbnail, localFile }) =>
            type !== 'audio' && !hasThumbnail && localFile === 'present',
        );
      for (const capture of lacking) {
        await inTurn(async () => {
          if (!library.get(capture.id)?.hasThumbnail) await make(capture);
        });
      }
    },
  };
}
