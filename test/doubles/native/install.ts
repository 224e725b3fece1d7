// Puts the doubles where React Native, Expo and Nitro look for native code. The libraries' own
// JavaScript then runs unchanged on top of them.

import { afterAll, beforeEach, jest } from '@jest/globals';
import { randomBytes } from 'node:crypto';
import { NativeModules } from 'react-native';
import { version } from 'react-native-nitro-modules/package.json';
import { InCallManager, NativeAudioRecorder, VideoManager } from './audio';
import { CameraFactory } from './camera';
import { NativeStoreBilling, NativeWatchLink } from './companions';
import { emptyContainer, NativeLibraryFiles, ReactNativeFs, removeContainer } from './files';
import { NativeLocationPermission, RNCGeolocation } from './location';
import { Networking } from './networking';
import { ExpoImageManipulator, ExpoMediaLibrary, ExpoVideoThumbnails, RNShare } from './pictures';
import { RNAsyncStorage, RNKeychainManager } from './stores';
import { resetStates } from './support';
import {
  AppState,
  NativeBuildSettings,
  NativeTimeZone,
  PermissionsAndroid,
  PlatformConstants,
  RNBackgroundTimer,
  RNCClipboard,
  RNCNetInfo,
  RNDeviceInfo,
  RNLocalize,
  setAppState,
} from './system';

jest.unmock('react-native/Libraries/AppState/AppState');

const modules = {
  AppState,
  InCallManager,
  NativeAudioRecorder,
  NativeBuildSettings,
  NativeLibraryFiles,
  NativeLocationPermission,
  NativeStoreBilling,
  NativeTimeZone,
  NativeWatchLink,
  Networking,
  PermissionsAndroid,
  PlatformConstants,
  ReactNativeFs,
  RNAsyncStorage,
  RNBackgroundTimer,
  RNCClipboard,
  RNCGeolocation,
  RNCNetInfo,
  RNDeviceInfo,
  RNGetRandomValues: { getRandomBase64: (count: number) => randomBytes(count).toString('base64') },
  RNKeychainManager,
  RNLocalize,
  RNShare,
  VideoManager,
};
for (const [name, value] of Object.entries(modules)) {
  Object.defineProperty(NativeModules, name, { configurable: true, value });
}

// The preset's own double of this module lacks the call.
NativeModules.RNGestureHandlerModule.install = () => true;

Object.assign(globalThis.expo.modules, {
  ExpoImageManipulator,
  ExpoMediaLibrary,
  ExpoVideoThumbnails,
});

Object.defineProperties(globalThis, {
  NitroModulesProxy: {
    value: {
      version,
      createHybridObject: (name: string) => (name === 'CameraFactory' ? CameraFactory : {}),
    },
  },
  XMLHttpRequest: {
    value: jest.requireActual<{ default: unknown }>('react-native/Libraries/Network/XMLHttpRequest')
      .default,
  },
  // Without it, react-native-get-random-values believes that it runs in a remote debugger.
  nativeCallSyncHook: { value: () => undefined },
  requestIdleCallback: { value: (run: () => void) => setTimeout(run) },
  // Hermes has none.
  crypto: { value: undefined, writable: true },
});

beforeEach(() => {
  setAppState('active');
  resetStates();
  emptyContainer();
});
afterAll(removeContainer);

// An app's timers die with its process. Here, those of its caches would keep Jest from ending.
const timers: NodeJS.Timeout[] = [];
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(start, self, parameters) {
    timers.push(Reflect.apply(start, self, parameters));
    return timers.at(-1);
  },
});
afterAll(() => timers.forEach((timer) => clearTimeout(timer)));
