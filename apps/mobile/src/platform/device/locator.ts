import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import type { Clock, LocationFix, Locator, Release } from '@sitecairn/capture-core';
import { Platform } from 'react-native';
import { sharedHold } from './shared-hold';

/** Twice this is still well within the two minutes for which the core trusts a fix. */
const CHECK_INTERVAL_MS = 20_000;

function fixOf({ coords, timestamp }: GeolocationResponse): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    measuredAt: timestamp,
  };
}

function followPosition(clock: Clock, onFix: (fix: LocationFix) => void): Release {
  let watchId: number;
  let cancelCheck: Release;
  let watchFailed = false;
  let fixCount = 0;

  function startWatch(): void {
    watchFailed = false;
    watchId = Geolocation.watchPosition(
      (position) => {
        fixCount += 1;
        onFix(fixOf(position));
      },
      () => (watchFailed = true),
      // By default the library stays silent until the phone has moved 100 m.
      { enableHighAccuracy: true, distanceFilter: 0 },
    );
  }

  /** Android watches GPS alone, which is silent indoors and closed to an approximate permission. */
  function askNetworkProvider(): void {
    if (Platform.OS !== 'android') return;
    const countBefore = fixCount;
    Geolocation.getCurrentPosition(
      (position) => {
        if (fixCount === countBefore) onFix(fixOf(position));
      },
      // The next check asks again.
      () => undefined,
      { enableHighAccuracy: false, maximumAge: CHECK_INTERVAL_MS, timeout: CHECK_INTERVAL_MS },
    );
  }

  function revive(): void {
    // iOS pauses for a phone at rest, and gives a new fix to a new watch. On Android a restart
    // would set back a receiver that is still searching, so only a failed watch gets one.
    if (Platform.OS === 'ios' || watchFailed) {
      Geolocation.clearWatch(watchId);
      startWatch();
    }
    askNetworkProvider();
  }

  function checkLater(): void {
    const countBefore = fixCount;
    cancelCheck = clock.after(CHECK_INTERVAL_MS, () => {
      if (fixCount === countBefore) revive();
      checkLater();
    });
  }

  startWatch();
  askNetworkProvider();
  checkLater();
  return () => {
    cancelCheck();
    Geolocation.clearWatch(watchId);
  };
}

export function createLocator(clock: Clock): Locator {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    authorizationLevel: 'whenInUse',
    locationProvider: 'android',
  });

  // The library gives overlapping watches the same id, so all watchers share one.
  const watchers = new Set<{ onFix(fix: LocationFix): void }>();
  const hold = sharedHold(() =>
    followPosition(clock, (fix) => watchers.forEach(({ onFix }) => onFix(fix))),
  );

  return {
    watch(onFix) {
      const watcher = { onFix };
      watchers.add(watcher);
      const release = hold();
      return () => {
        watchers.delete(watcher);
        release();
      };
    },
  };
}
