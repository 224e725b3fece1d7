import type { Release } from '@sitecairn/capture-core';

/** Things that happen once, with what each carries. */
interface Signals {
  incomingCall: void;
  forceQuit: void;
  /** The user leaves the app and comes straight back, so it looks at its account again. */
  revisit: void;
  addLargeVideo: void;
  photoAdded: void;
  watchChanged: void;
  /** A sentence for the panel to show. */
  announce: string;
}

// A channel never hears itself, so it takes two for a signal to reach its own tab as well.
const sender = new BroadcastChannel('signals');
const receiver = new BroadcastChannel('signals');

export function signal<Name extends keyof Signals>(name: Name, detail?: Signals[Name]): void {
  sender.postMessage({ name, detail });
}

export function onSignal<Name extends keyof Signals>(
  name: Name,
  react: (detail: Signals[Name]) => void,
): Release {
  const listener = ({ data }: MessageEvent): void => {
    if (data.name === name) react(data.detail);
  };
  receiver.addEventListener('message', listener);
  return () => receiver.removeEventListener('message', listener);
}
