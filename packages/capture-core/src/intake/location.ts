import type { CaptureOrigin } from '../captures/capture';
import type { LocationFix, Ports, Release } from '../ports';
import { createLive, type Live } from '../support/live';
import type { Scope } from '../support/scope';
import { MINUTE } from '../support/time';

const FIX_LIFETIME_MS = 2 * MINUTE;

export type Place = Pick<CaptureOrigin, 'lat' | 'lon' | 'accuracyM'>;

export const NO_PLACE: Place = { lat: null, lon: null, accuracyM: null };

/** The fix that a capture would get now, or `null`. */
export interface Location extends Live<LocationFix | null> {
  /** Runs the locator. The last fix outlives the release, until it is too old. */
  follow(): Release;
  /** For when the permission is withdrawn. */
  forget(): void;
}

export interface LocationKeeper extends Location {
  placeNow(): Place;
}

export function createLocation({ clock, locator }: Ports, scope: Scope): LocationKeeper {
  const { set, ...latest } = createLive<LocationFix | null>(null);
  let cancelExpiry: Release | undefined;

  const lifeLeft = (fix: LocationFix): number =>
    FIX_LIFETIME_MS - Math.abs(clock.now() - fix.measuredAt);

  function forget(): void {
    cancelExpiry?.();
    set(null);
  }
  scope.own(forget);

  return {
    ...latest,
    forget,
    follow: () =>
      locator.watch((fix) => {
        // iOS marks a position as invalid with a negative accuracy.
        if (!(lifeLeft(fix) >= 0 && fix.accuracyM >= 0)) return;
        cancelExpiry?.();
        cancelExpiry = clock.after(lifeLeft(fix), forget);
        set(fix);
      }),
    placeNow() {
      const fix = latest.getState();
      // Timers stand still while the app is suspended, so the age is checked again here.
      return fix && lifeLeft(fix) >= 0
        ? { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM }
        : NO_PLACE;
    },
  };
}
