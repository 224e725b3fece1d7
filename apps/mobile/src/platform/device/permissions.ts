import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { type PermissionStatus as CameraStatus, VisionCamera } from 'react-native-vision-camera';
import NativeLocationPermission from '../../../specs/NativeLocationPermission';
import type { PermissionName, Permissions, PermissionStatus } from '../../services';
import { reportError } from '../errors';

const ANDROID_13 = 33;

interface Permission {
  check(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

function capturePermission(status: () => CameraStatus, ask: () => Promise<boolean>): Permission {
  // Android says "not determined" after a refusal too, for as long as it would ask again.
  let refused = false;
  return {
    async check() {
      if (status() === 'authorized') return 'granted';
      return status() === 'not-determined' && !refused ? 'unasked' : 'denied';
    },
    async request() {
      refused = status() !== 'authorized' && !(await ask());
      return refused ? 'denied' : 'granted';
    },
  };
}

async function askForMicrophone(): Promise<boolean> {
  const granted = await VisionCamera.requestMicrophonePermission();
  // For the recording's notification. Asked at the record button, it would cost the first words.
  if (granted && Platform.OS === 'android' && Platform.Version >= ANDROID_13) {
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS').catch(reportError);
  }
  return granted;
}

export function createPermissions(): Permissions {
  const permissions: Record<PermissionName, Permission> = {
    camera: capturePermission(
      () => VisionCamera.cameraPermissionStatus,
      () => VisionCamera.requestCameraPermission(),
    ),
    microphone: capturePermission(() => VisionCamera.microphonePermissionStatus, askForMicrophone),
    location: NativeLocationPermission,
  };
  return {
    check: (name) => permissions[name].check(),
    request: (name) => permissions[name].request(),
    openSettings: () => Linking.openSettings(),
  };
}
