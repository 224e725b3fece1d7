/** Undoes the call that returned it. */
export type Release = () => void;

export interface Clock {
  /** Milliseconds since 1970. It can jump either way. */
  now(): number;
  /** Milliseconds from any fixed point. It never goes back. */
  uptime(): number;
  /** Minutes ahead of UTC, here and now. */
  utcOffsetMinutes(): number;
  /** A timer that also fires in the background, for as long as the app is kept awake. */
  after(delayMs: number, run: () => void): Release;
}

export interface NetworkStatus {
  online: boolean;
  wifi: boolean;
}

export interface Network {
  /** How many upload requests may be open at once, with room left for the app's other calls. */
  readonly uploadSlots: number;
  /**
   * Reports the status as soon as it is known, then each time that the phone gains, loses or swaps
   * its connection. Open requests are restarted on each report, so signal strength is no reason.
   */
  watch(onChange: (status: NetworkStatus) => void): Release;
}

export interface AppActivity {
  /** Reports at once whether the app is on screen, then each change. */
  watchForeground(onChange: (foreground: boolean) => void): Release;
  /** Asks the system to let the app run in the background. Holds may overlap. */
  keepAwake(): Release;
  /** Calls back once the screens have nothing left to draw. It may never do so in the background. */
  whenIdle(run: () => void): void;
}

export interface LocationFix {
  lat: number;
  lon: number;
  accuracyM: number;
  /** When the position was measured, in milliseconds since 1970. */
  measuredAt: number;
}

export interface Locator {
  /** Reports fixes, also while the phone stands still. It never asks for permission. */
  watch(onFix: (fix: LocationFix) => void): Release;
}

export interface DeviceFacts {
  readonly model: string;
  /** With the system's name, as in `iOS 26.1`. */
  readonly osVersion: string;
}
