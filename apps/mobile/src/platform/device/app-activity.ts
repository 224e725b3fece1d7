import type { AppActivity, Release } from '@sitecairn/capture-core';
import { AppState } from 'react-native';
import BackgroundTimer from 'react-native-background-timer';
import { sharedHold } from './shared-hold';

// React Native has this, and its types leave it out.
declare function requestIdleCallback(run: () => void): void;

/** iOS is `inactive` under a system question or Control Centre, with the app still on screen. */
export function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function watchForeground(onChange: (foreground: boolean) => void): Release {
  let reported = isForeground();
  const subscription = AppState.addEventListener('change', () => {
    if (reported === isForeground()) return;
    reported = !reported;
    onChange(reported);
  });
  onChange(reported);
  return () => subscription.remove();
}

export function createAppActivity(): AppActivity {
  return {
    watchForeground,
    whenIdle: (run) => requestIdleCallback(run),
    keepAwake: sharedHold(() => {
      // iOS takes its allowance back when it runs out, and Android drops the wake lock with the
      // activity. So it is asked for now, and again on each way in or out.
      const unwatch = watchForeground(() => BackgroundTimer.start());
      return () => {
        unwatch();
        BackgroundTimer.stop();
      };
    }),
  };
}
