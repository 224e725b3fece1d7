import type { Release } from '@sitecairn/capture-core';

export function stopTracks(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

/**
 * Hands over the computer's camera or microphone if and when the browser allows it. Nothing waits
 * for that, since the browser's question may never be answered.
 */
export function borrowDevice(
  wanted: MediaStreamConstraints,
  onGranted: (stream: MediaStream) => void,
): Release {
  let released = false;
  const granted = navigator.mediaDevices.getUserMedia(wanted).catch(() => null);
  void granted.then((stream) => stream && !released && onGranted(stream));
  return () => {
    released = true;
    void granted.then((stream) => stream && stopTracks(stream));
  };
}
