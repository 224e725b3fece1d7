import type { Recorder, Release, SystemStop } from '@sitecairn/capture-core';
import type { BrowserFiles } from '../files/file-store';

const FRAGMENT_MS = 1000;
const LEVEL_INTERVAL_MS = 100;

export interface MediaFeed {
  tracks: MediaStreamTrack[];
  /** From 0 to 1. */
  level(): number;
  close(): void;
}

/** Records fragmented MP4, and flushes each fragment as it comes. */
export function createRecorder(
  files: BrowserFiles,
  mimeType: 'audio/mp4' | 'video/mp4',
  openFeed: () => MediaFeed,
): Recorder {
  // A video fragment can end only at a key frame.
  const options = { mimeType, videoKeyFrameIntervalDuration: FRAGMENT_MS };

  return {
    mimeType,
    async start(path, onLevel) {
      if (!MediaRecorder.isTypeSupported(mimeType)) {
        throw new Error(`This browser cannot record ${mimeType}. Use Chromium.`);
      }
      const feed = openFeed();
      const recorder = new MediaRecorder(new MediaStream(feed.tracks), options);
      const meter = setInterval(() => onLevel(feed.level()), LEVEL_INTERVAL_MS);
      const stopped = new Promise((resolve) => (recorder.onstop = resolve));
      let written = Promise.resolve();
      let stoppedBy: SystemStop | null = 'system';

      recorder.ondataavailable = ({ data }) => {
        written = written.then(() => files.append(path, data));
        written.catch(() => recorder.stop());
      };
      recorder.start(FRAGMENT_MS);
      const startedAt = performance.now();

      return {
        stop() {
          if (recorder.state === 'inactive') return;
          stoppedBy = null;
          recorder.stop();
        },
        ended: stopped.then(() => {
          const durationMs = Math.round(performance.now() - startedAt);
          clearInterval(meter);
          feed.close();
          return written.then(
            () => ({ durationMs, stoppedBy }),
            () => ({ durationMs: null, stoppedBy: 'disk_full' as const }),
          );
        }),
      };
    },
  };
}

/** The same recorder, which the system stops whenever `watch` reports. */
export function stoppedOn(
  reason: SystemStop,
  watch: (stop: () => void) => Release,
  recorder: Recorder,
): Recorder {
  return {
    mimeType: recorder.mimeType,
    async start(path, onLevel) {
      const recording = await recorder.start(path, onLevel);
      let stoppedBy: SystemStop | null = null;
      const unwatch = watch(() => {
        stoppedBy = reason;
        recording.stop();
      });
      return {
        stop() {
          unwatch();
          recording.stop();
        },
        ended: recording.ended.then((end) => {
          unwatch();
          return { ...end, stoppedBy: end.stoppedBy ?? stoppedBy };
        }),
      };
    },
  };
}
