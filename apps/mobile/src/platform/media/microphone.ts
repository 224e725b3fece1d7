import type { Recorder, RecordingEnd, Release } from '@sitecairn/capture-core';
import { Platform } from 'react-native';
import NativeAudioRecorder from '../../../specs/NativeAudioRecorder';
import { inLibrary } from '../storage/library-path';
import { watchForCalls } from './call-watch';

/** A quiet room, where the meter rests. */
const METER_FLOOR_DBFS = -60;

function levelOf(dbfs: number): number {
  return Math.min(1, Math.max(0, 1 - dbfs / METER_FLOOR_DBFS));
}

export function createMicrophone(): Recorder {
  return {
    mimeType: 'audio/aac',
    async start(path, onLevel) {
      const file = inLibrary(path);

      const levels = NativeAudioRecorder.onLevel((dbfs) => onLevel(levelOf(dbfs)));
      const releases: Release[] = [() => levels.remove()];
      const release = (): void => releases.forEach((undo) => undo());
      const ended = new Promise<RecordingEnd>((resolve) => {
        const ends = NativeAudioRecorder.onEnded(({ path: endedFile, durationMs, reason }) => {
          if (endedFile !== file) return;
          resolve({ durationMs, stoppedBy: reason === 'requested' ? null : reason });
        });
        releases.push(() => ends.remove());
      });

      try {
        await NativeAudioRecorder.start(file);
      } catch (error) {
        release();
        throw error;
      }
      // On iOS the system tells the recorder itself.
      if (Platform.OS === 'android') {
        releases.push(watchForCalls(() => NativeAudioRecorder.stopIfInCall()));
      }
      return { stop: () => NativeAudioRecorder.stop(file), ended: ended.finally(release) };
    },
  };
}
