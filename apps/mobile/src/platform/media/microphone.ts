import type { Recorder, RecordingEnd, Release } from '@sitecairn/capture-core';
import { PermissionsAndroid, Platform } from 'react-native';
import NativeAudioRecorder from '../../../specs/NativeAudioRecorder';
import { reportError } from '../errors';
import { inLibrary } from '../storage/library-path';
import { watchForCalls } from './call-watch';

/** A quiet room, where the meter rests. */
const METER_FLOOR_DBFS = -60;
const ANDROID_13 = 33;

function levelOf(dbfs: number): number {
  return Math.min(1, Math.max(0, 1 - dbfs / METER_FLOOR_DBFS));
}

/** Recording works whatever the answer, but its notification shows only after a yes. */
async function askToNotify(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_13) return;
  await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS').catch(reportError);
}

export function createMicrophone(): Recorder {
  let askedToNotify: Promise<void> | undefined;

  return {
    mimeType: 'audio/aac',
    async start(path, onLevel) {
      await (askedToNotify ??= askToNotify());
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
