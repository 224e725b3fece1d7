import Clipboard from '@react-native-clipboard/clipboard';
import type { Ports } from '@sitecairn/capture-core';
import { Linking } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { getLocales, uses24HourClock } from 'react-native-localize';
import NativeBuildSettings from '../../specs/NativeBuildSettings';
import type { Services } from '../services';
import { createBilling } from './billing';
import { createCamera } from './camera/camera';
import { createViewfinder } from './camera/Viewfinder';
import { createAppActivity } from './device/app-activity';
import { createClock } from './device/clock';
import { readDeviceFacts } from './device/device-facts';
import { createLocator } from './device/locator';
import { createNetwork } from './device/network';
import { createPermissions } from './device/permissions';
import { reportError } from './errors';
import { createMicrophone } from './media/microphone';
import { createPhotoLibrary } from './media/photo-library';
import { Player } from './media/Player';
import { createShare } from './media/share';
import { createThumbnailer } from './media/thumbnailer';
import { createFileStore } from './storage/file-store';
import { createRecordStore } from './storage/record-store';
import { sweepScratch } from './storage/scratch';
import { createSecureStore } from './storage/secure-store';
import { createWatchLink } from './watch-link';

export { AudioSessionKeeper } from './media/Player';

/** The phone, as the core and the screens see it. Call it once a launch. */
export function createPlatform(): { ports: Ports; services: Services } {
  const camera = createCamera();
  const clock = createClock();
  const scratchSwept = sweepScratch();

  return {
    ports: {
      // Only XMLHttpRequest takes the file store's `{ base64 }` bodies.
      server: { baseUrl: NativeBuildSettings.getConstants().serverUrl, http: { adapter: 'xhr' } },
      files: createFileStore(),
      records: createRecordStore(),
      secrets: createSecureStore(),
      clock,
      network: createNetwork(),
      activity: createAppActivity(),
      locator: createLocator(clock),
      device: readDeviceFacts(),
      camera: camera.port,
      microphone: createMicrophone(),
      thumbnailer: createThumbnailer(scratchSwept),
      photoLibrary: createPhotoLibrary(),
      watchLink: createWatchLink(),
      reportError,
    },
    services: {
      Viewfinder: createViewfinder(camera),
      Player,
      permissions: createPermissions(),
      billing: createBilling(),
      share: createShare(scratchSwept),
      copyText: (text) => Clipboard.setString(text),
      openUrl: (url) => Linking.openURL(url),
      languages: getLocales().map(({ languageTag }) => languageTag),
      uses24HourClock: uses24HourClock(),
      appVersion: getVersion(),
      reportError,
    },
  };
}
