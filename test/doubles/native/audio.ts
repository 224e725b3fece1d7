import { writeFileSync } from 'node:fs';
import { DeviceEventEmitter } from 'react-native';
import { createEvent, freshEachTest, rejection } from './support';

export const audio = freshEachTest(() => ({
  recordingAt: null as string | null,
  inCall: false,
  hasFocus: false,
  isSetForPlayback: false,
  screenKeptOn: false,
  seeksInSeconds: [] as number[],
}));

export const levels = createEvent<number>();
export const recordingEnds = createEvent<{ path: string; durationMs: number; reason: string }>();

export function endAudio(reason: string) {
  const path = audio.recordingAt;
  audio.recordingAt = null;
  if (path) setImmediate(() => recordingEnds.emit({ path, durationMs: 2000, reason }));
}

export function loseAudioFocus(eventText: string) {
  if (audio.hasFocus) DeviceEventEmitter.emit('onAudioFocusChange', { eventText });
}

export const NativeAudioRecorder = {
  async start(path: string) {
    if (audio.recordingAt || audio.inCall) throw rejection('failed');
    writeFileSync(path, 'sound');
    audio.recordingAt = path;
    audio.isSetForPlayback = false;
  },
  stop: (path: string) => void (path === audio.recordingAt && endAudio('requested')),
  stopIfInCall: () => void (audio.inCall && endAudio('call')),
  prepareForPlayback: () => void (audio.isSetForPlayback = !audio.recordingAt),
  onLevel: levels.subscribe,
  onEnded: recordingEnds.subscribe,
};

/** `start`, which switches the phone to call audio, is left out, so calling it fails. */
export const InCallManager = {
  requestAudioFocusJS: async () => void (audio.hasFocus = true),
  abandonAudioFocusJS: async () => void (audio.hasFocus = false),
  setKeepScreenOn: (on: boolean) => void (audio.screenKeptOn = on),
};

export const VideoManager = {
  seekCmd: (_view: number, seconds: number) => void audio.seeksInSeconds.push(seconds),
};
