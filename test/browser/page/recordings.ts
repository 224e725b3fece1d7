import type { FileStore, Recorder } from '@sitecairn/capture-core';
import { appFiles, watchFiles } from '@sitecairn/dev/browser/files/volumes';
import { startWatchRecording } from '@sitecairn/dev/browser/watch/watch';
import { pause } from '@sitecairn/dev/browser/world/pause';

let latestPath: string | undefined;

/** The same recorder, noting where it writes. */
export const observed = (recorder: Recorder): Recorder => ({
  ...recorder,
  start: (path, onLevel) => recorder.start((latestPath = path), onLevel),
});

/** By Chromium's own decoder, which shares nothing with the app's scanners. */
export async function decodeSound(uri: string) {
  const bytes = await (await fetch(uri)).arrayBuffer();
  const sound = await new OfflineAudioContext(1, 1, 8000).decodeAudioData(bytes);
  const peak = sound.getChannelData(0).reduce((highest, sample) => Math.max(highest, sample), 0);
  return { durationMs: sound.duration * 1000, peak };
}

/** A file that is still being written may be missing, or cut anywhere. */
const playableMs = (files: FileStore, path = '') =>
  decodeSound(files.uriOf(path)).then(
    ({ durationMs }) => durationMs,
    () => 0,
  );

export const recordedMs = () => playableMs(appFiles, latestPath);

export async function recordOnWatch() {
  const earlier = await watchFiles.list('');
  const newFile = async () => (await watchFiles.list('')).find((name) => !earlier.includes(name));
  const recording = await startWatchRecording();
  while (!(await playableMs(watchFiles, await newFile()))) await pause(200);
  recording.stop();
  await recording.ended;
}
