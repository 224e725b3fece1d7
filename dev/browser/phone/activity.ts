import type { AppActivity } from '@sitecairn/capture-core';
import { createStore } from 'zustand';

/** What covers the app: the system's settings page, or something else for a moment. */
export const cover = createStore<'settings' | 'moment' | null>(() => null);

const MOMENT_MS = 150;

const isOnScreen = (): boolean => !document.hidden && cover.getState() === null;
const foreground = createStore(isOnScreen);
const update = (): void => foreground.setState(isOnScreen());
cover.subscribe(update);
document.addEventListener('visibilitychange', update);

export function leaveForAMoment(): void {
  if (cover.getState()) return;
  cover.setState('moment');
  setTimeout(() => cover.setState((now) => (now === 'moment' ? null : now)), MOMENT_MS);
}

export const activity: AppActivity = {
  watchForeground(onChange) {
    onChange(foreground.getState());
    return foreground.subscribe((onScreen) => onChange(onScreen));
  },
  whenIdle: (run) => requestIdleCallback(run),
  // A tab runs on in the background unasked.
  keepAwake: () => () => {},
};
