import type { Release } from '@sitecairn/capture-core';
import { DeviceEventEmitter } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { reportError } from '../errors';

/** A notification sound only asks others to duck, which is a third kind of loss. */
const FOCUS_TAKEN = ['AUDIOFOCUS_LOSS', 'AUDIOFOCUS_LOSS_TRANSIENT'];

/**
 * Android only. Reports that something has taken the audio focus, as a call does, but so do alarms
 * and players. The library's `start` is never called: it would switch the phone to call audio.
 */
export function watchForCalls(onPossibleCall: () => void): Release {
  const subscription = DeviceEventEmitter.addListener(
    'onAudioFocusChange',
    ({ eventText }: { eventText: string }) => {
      if (FOCUS_TAKEN.includes(eventText)) onPossibleCall();
    },
  );
  InCallManager.requestAudioFocus().catch(reportError);
  return () => {
    subscription.remove();
    InCallManager.abandonAudioFocus().catch(reportError);
  };
}
