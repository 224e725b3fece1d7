import type { Camera, Recorder } from '@sitecairn/capture-core';
import { appFiles } from '../files/volumes';
import { onSignal } from '../world/signals';
import { stopTracks } from './devices';
import { lens, project, shoot } from './lens';
import { createRecorder, type MediaFeed, stoppedOn } from './recorder';
import { openSound } from './sound';

function openPicture(): MediaFeed {
  const canvas = document.createElement('canvas');
  const stopProjecting = project(canvas, true);
  const picture = canvas.captureStream();
  const sound = lens.getState().withSound ? openSound() : null;
  return {
    tracks: [...picture.getTracks(), ...(sound?.tracks ?? [])],
    level: () => sound?.level() ?? 0,
    close() {
      stopProjecting();
      stopTracks(picture);
      sound?.close();
    },
  };
}

export function stoppedByCalls(recorder: Recorder): Recorder {
  return stoppedOn('call', (stop) => onSignal('incomingCall', stop), recorder);
}

export const videoRecorder = createRecorder(appFiles, 'video/mp4', openPicture);

export const microphone = stoppedByCalls(createRecorder(appFiles, 'audio/mp4', openSound));

export const camera: Camera = {
  photoMimeType: 'image/jpeg',
  takePhoto: async (path) => appFiles.append(path, await shoot()),
  video: stoppedByCalls(
    stoppedOn(
      'backgrounded',
      (stop) => lens.subscribe(({ active }) => active || stop()),
      videoRecorder,
    ),
  ),
};
