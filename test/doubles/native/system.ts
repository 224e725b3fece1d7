import { DeviceEventEmitter } from 'react-native';
import { freshEachTest, isIos } from './support';

export const system = freshEachTest(() => ({
  serverUrl: 'https://sitecairn.invalid',
  utcOffsetMinutes: 0,
  /** The wake lock on Android, the background allowance on iOS. */
  keptAwake: false,
  /** The library has no way to cancel these. */
  nativeTimers: new Set<ReturnType<typeof setTimeout>>(),
  link: { type: 'none', isConnected: false, details: null } as object,
  clipboard: '',
  permissionsAsked: [] as string[],
}));

const emitter = { addListener() {}, removeListeners() {} };

export function setAppState(state: 'active' | 'inactive' | 'background') {
  DeviceEventEmitter.emit('appStateDidChange', { app_state: state });
}

export const AppState = {
  ...emitter,
  getConstants: () => ({ initialAppState: 'active' }),
  getCurrentAppState() {},
};

/** `validated` is Android's verdict that the link reaches the internet. */
export function setLink(
  type: string,
  { details = {}, validated = type !== 'none', unannounced = false } = {},
) {
  const isConnected = type !== 'none' && type !== 'unknown';
  system.link = {
    type,
    isConnected,
    details,
    ...(isIos ? {} : { isInternetReachable: validated }),
  };
  if (!unannounced) DeviceEventEmitter.emit('netInfo.networkStatusDidChange', system.link);
}

export const RNCNetInfo = { ...emitter, configure() {}, getCurrentState: async () => system.link };

export const RNBackgroundTimer = {
  ...emitter,
  start: () => void (system.keptAwake = true),
  stop: () => void (system.keptAwake = false),
  setTimeout(id: number, delayMs: number) {
    const timer = setTimeout(() => {
      system.nativeTimers.delete(timer);
      DeviceEventEmitter.emit('backgroundTimer.timeout', id);
    }, delayMs);
    system.nativeTimers.add(timer);
  },
};

export const PlatformConstants = {
  getConstants: () => ({
    isTesting: true,
    reactNativeVersion: { major: 0, minor: 86, patch: 0 },
    ...(isIos ? { osVersion: '26.1' } : { Version: 36 }),
  }),
};

export const PermissionsAndroid = {
  async requestPermission(name: string) {
    system.permissionsAsked.push(name);
    return 'denied';
  },
};

export const RNDeviceInfo = {
  ...emitter,
  appVersion: '1.0.0',
  bundleId: 'com.sitecairn.app',
  ...(isIos
    ? {
        brand: 'Apple',
        model: 'iPhone',
        deviceId: 'iPhone19,2',
        systemName: 'iOS',
        systemVersion: '26.1',
      }
    : { brand: 'samsung', model: 'SM-S931B', deviceId: 'sun', systemVersion: '16' }),
};

export const RNLocalize = {
  getLocales: () => [{ languageTag: 'en-GB' }, { languageTag: 'fr-FR' }],
  uses24HourClock: () => true,
};

export const RNCClipboard = {
  ...emitter,
  setString: (text: string) => void (system.clipboard = text),
};

export const NativeTimeZone = { getUtcOffsetMinutes: () => system.utcOffsetMinutes };

export const NativeBuildSettings = {
  getConstants: () => ({ serverUrl: system.serverUrl, subscriptionProductId: 'monthly' }),
};
