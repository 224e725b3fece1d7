import type { Recording, RecordingEnd, SystemStop } from '@sitecairn/capture-core';
import InCallManager from 'react-native-incall-manager';
import type { CameraVideoOutput } from 'react-native-vision-camera';
import { isForeground } from '../device/app-activity';

/** CameraX's name for it and AVFoundation's number. The library passes on only an error's text. */
const DISK_FULL = /ERROR_INSUFFICIENT_STORAGE|-11807/;

export interface VideoTake extends Recording {
  /** Closes the file properly because the camera is about to be released. */
  interrupt(): void;
}

/** `knownCause` gives what the camera has said about an interruption, if anything. */
export async function startVideoTake(
  output: CameraVideoOutput,
  filePath: string,
  knownCause: () => SystemStop | undefined,
): Promise<VideoTake> {
  const recorder = await output.createRecorder({ filePath });
  let requested: RecordingEnd | undefined;

  const systemCause = (): SystemStop =>
    knownCause() ?? (isForeground() ? 'system' : 'backgrounded');

  function endNow(stoppedBy: SystemStop | null): RecordingEnd {
    const seconds = recorder.recordedDuration;
    return { durationMs: seconds > 0 ? seconds * 1000 : null, stoppedBy };
  }

  function stop(stoppedBy: SystemStop | null): void {
    if (requested) return;
    // The duration reads 0 once the stop has been asked for.
    requested = endNow(stoppedBy);
    // This rejects when the recording has just ended by itself, and then `ended` tells how.
    recorder.stopRecording().catch(() => undefined);
  }

  let onEnd: (end: RecordingEnd) => void;
  const ended = new Promise<RecordingEnd>((resolve) => (onEnd = resolve));
  await new Promise<void>((resolve, reject) => {
    recorder
      .startRecording(
        () => {
          // Android calls it a normal stop when the camera is taken away, and if that comes before
          // the first frame, it never settles the start.
          onEnd(requested ?? endNow(systemCause()));
          resolve();
        },
        ({ message }) => {
          onEnd(
            endNow(DISK_FULL.test(message) ? 'disk_full' : (requested?.stoppedBy ?? systemCause())),
          );
        },
      )
      .then(resolve, reject);
  });

  // A screen that locks itself would end the video.
  InCallManager.setKeepScreenOn(true);
  return {
    stop: () => stop(null),
    interrupt: () => stop(systemCause()),
    ended: ended.finally(() => InCallManager.setKeepScreenOn(false)),
  };
}
