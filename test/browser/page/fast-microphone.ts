import type { RecordingEnd } from '@sitecairn/capture-core';
import { appFiles } from '@sitecairn/dev/browser/files/volumes';
import { stoppedByCalls } from '@sitecairn/dev/browser/media/camera';
import toneUrl from '../../samples/tone.aac?url';
import { decodeSound } from './recordings';

const target = Promise.withResolvers<string>();

/** Writes AAC in ADTS, as the phone's recorder does, but takes no time over it. */
export const fastMicrophone = stoppedByCalls({
  mimeType: 'audio/aac',
  async start(path) {
    target.resolve(path);
    const { promise: ended, resolve } = Promise.withResolvers<RecordingEnd>();
    // It does not say how long it ran, so the app has to read that from the file.
    return { ended, stop: () => resolve({ durationMs: null, stoppedBy: null }) };
  },
});

/** Adds about this much sound to the page's first recording. ADTS files can simply be joined. */
export async function recordFaster(ms: number) {
  const tone = await (await fetch(toneUrl)).blob();
  const copies = Math.round(ms / (await decodeSound(toneUrl)).durationMs);
  await appFiles.append(await target.promise, new Blob(Array(copies).fill(tone)));
}
