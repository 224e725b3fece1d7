import type { Account, Capture, Recorder, RecordingEnd } from '@sitecairn/capture-core';
import { appFiles } from '../files/volumes';
import { pause } from '../world/pause';
import { videoRecorder } from './camera';

const MB = 1024 * 1024;
const SIZE_BYTES = 200 * MB;
const BLOCK_BYTES = 8 * MB;
const CLIP_MS = 2000;
const DRAFT_PATH = 'large-video.draft';

let draft: RecordingEnd | null = null;

/** A short real clip, filled out with a `free` box of noise, which players skip. */
async function writeDraft(): Promise<RecordingEnd> {
  await appFiles.remove(DRAFT_PATH);
  const clip = await videoRecorder.start(DRAFT_PATH, () => {});
  await pause(CLIP_MS);
  clip.stop();
  const end = await clip.ended;

  const boxBytes = SIZE_BYTES - (await appFiles.open(DRAFT_PATH)).size;
  const size = new DataView(new ArrayBuffer(4));
  size.setUint32(0, boxBytes);
  const header = new Blob([size, 'free']);
  await appFiles.append(DRAFT_PATH, header);

  const noise = new Uint32Array(BLOCK_BYTES / 4);
  for (let left = boxBytes - header.size; left > 0; left -= BLOCK_BYTES) {
    for (let at = 0; at < noise.length; at++) noise[at] = Math.random() * 2 ** 32;
    await appFiles.append(DRAFT_PATH, new Blob([noise]).slice(0, left));
  }
  return end;
}

/** The same recorder, except that it hands over the large video when one is ready. */
export function withLargeVideos(recorder: Recorder): Recorder {
  return {
    mimeType: recorder.mimeType,
    async start(path, onLevel) {
      const end = draft;
      if (!end) return recorder.start(path, onLevel);
      await appFiles.move(DRAFT_PATH, path);
      const { promise: ended, resolve } = Promise.withResolvers<RecordingEnd>();
      return { ended, stop: () => resolve(end) };
    },
  };
}

/** Takes a 200 MB video into the active project, by the same way as any other recording. */
export async function addLargeVideo({ intake }: Account): Promise<Capture | null> {
  return navigator.locks.request(DRAFT_PATH, async () => {
    draft = await writeDraft();
    try {
      await intake.startRecording('video');
    } finally {
      draft = null;
      await appFiles.remove(DRAFT_PATH);
    }
    return intake.stopRecording();
  });
}
