import { moveFile } from '@dr.pogodin/react-native-fs';
import type { Thumbnailer } from '@sitecairn/capture-core';
import { MAX_THUMBNAIL_BYTES } from '@sitecairn/contracts';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import NativeLibraryFiles from '../../../specs/NativeLibraryFiles';
import { factsAt, removeAt } from '../storage/disk';
import { fileUriOf, pathOfFileUri } from '../storage/file-uri';
import { inLibrary } from '../storage/library-path';

/** In one step, Android would skip most of the pixels and leave a grainy picture. */
const LONG_SIDE_STEPS = [1280, 640, 320];
/** The second is for gravel and foliage, which compress badly. */
const QUALITIES = [0.7, 0.3];

async function shrink(pictureUri: string, target: string): Promise<void> {
  // The library turns a picture upright as it loads it.
  const context = ImageManipulator.manipulate(pictureUri);
  // A decoded photo takes about 50 MB, which must not wait for the garbage collector.
  const held: { release(): void }[] = [context];
  try {
    const full = await context.renderAsync();
    held.push(full);
    const longSide = full.width >= full.height ? 'width' : 'height';
    for (const pixels of LONG_SIDE_STEPS) context.resize({ [longSide]: pixels });
    const small = await context.renderAsync();
    held.push(small);

    for (const compress of QUALITIES) {
      const saved = pathOfFileUri(
        (await small.saveAsync({ format: SaveFormat.JPEG, compress })).uri,
      );
      const facts = await factsAt(saved);
      if (facts && facts.sizeBytes < MAX_THUMBNAIL_BYTES) {
        await removeAt(target);
        await moveFile(saved, target);
        return await NativeLibraryFiles.flush(target);
      }
      await removeAt(saved);
    }
    throw new Error('The thumbnail is too large.');
  } finally {
    held.forEach((image) => image.release());
  }
}

export function createThumbnailer(scratchSwept: Promise<void>): Thumbnailer {
  return {
    async make(type, source, target) {
      await scratchSwept;
      const sourceUri = fileUriOf(inLibrary(source));
      if (type === 'photo') return shrink(sourceUri, inLibrary(target));

      const frame = await getThumbnailAsync(sourceUri);
      await shrink(frame.uri, inLibrary(target)).finally(() => removeAt(pathOfFileUri(frame.uri)));
    },
  };
}
