import { DeviceEventEmitter } from 'react-native';
import { freshEachTest, isIos } from './support';

type Options = { enableHighAccuracy?: boolean; distanceFilter?: number };

export const location = freshEachTest(() => ({
  /** Android's approximate permission, which closes GPS to the app. */
  approximateOnly: false,
  asksForPermission: true,
  observing: null as Options | null,
  startCount: 0,
  networkRequests: [] as ((position: object) => void)[],
}));

const positionWith = (accuracy: number) => ({
  coords: { latitude: -33.86, longitude: 151.21, accuracy },
  timestamp: Date.now(),
});

/** The receiver measures again, with the phone standing still. */
export function measureByGps(accuracy: number) {
  if (location.observing?.distanceFilter !== 0) return;
  DeviceEventEmitter.emit('geolocationDidChange', positionWith(accuracy));
}

export function measureByNetwork(accuracy: number) {
  location.networkRequests.splice(0).forEach((answer) => answer(positionWith(accuracy)));
}

export const RNCGeolocation = {
  addListener() {},
  removeListeners() {},
  setConfiguration({ skipPermissionRequests }: { skipPermissionRequests: boolean }) {
    location.asksForPermission = !skipPermissionRequests;
  },
  startObserving(options: Options) {
    location.startCount += 1;
    if (isIos || !location.approximateOnly) location.observing = options;
    else setTimeout(() => DeviceEventEmitter.emit('geolocationError', { code: 2 }));
  },
  stopObserving: () => void (location.observing = null),
  getCurrentPosition({ enableHighAccuracy }: Options, answer: (position: object) => void) {
    // On iOS this ends a running watch for good.
    if (isIos) location.observing = null;
    else if (!enableHighAccuracy) location.networkRequests.push(answer);
  },
};

export const NativeLocationPermission = {
  check: async () => 'granted',
  request: async () => 'granted',
};
