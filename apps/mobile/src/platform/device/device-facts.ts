import type { DeviceFacts } from '@sitecairn/capture-core';
import { Platform } from 'react-native';
import {
  getBrand,
  getDeviceId,
  getModel,
  getSystemName,
  getSystemVersion,
} from 'react-native-device-info';

export function readDeviceFacts(): DeviceFacts {
  return {
    // The library calls any iPhone newer than its table just "iPhone"; the hardware code is exact.
    model:
      Platform.OS === 'ios' ? `${getModel()} (${getDeviceId()})` : `${getBrand()} ${getModel()}`,
    osVersion: `${getSystemName()} ${getSystemVersion()}`,
  };
}
