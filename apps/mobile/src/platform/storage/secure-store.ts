import type { SecureStore } from '@sitecairn/capture-core';
import { Platform } from 'react-native';
import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { codeOf, reportError } from '../errors';

const service = 'com.sitecairn.app.sign-in';
const UNDECRYPTABLE_CODES: unknown[] = [ERROR_CODE.AUTH_INVALIDATED, ERROR_CODE.INTERNAL_ERROR];

export function createSecureStore(): SecureStore {
  let failedReads = 0;
  return {
    async read() {
      try {
        const entry = await getGenericPassword({ service });
        return entry ? entry.password : null;
      } catch (error) {
        // Android can lose a keystore key for good. Once a retry has failed too, the user must be
        // able to sign in again: the only other way out, clearing the app's data, erases captures.
        const keyLost = Platform.OS === 'android' && UNDECRYPTABLE_CODES.includes(codeOf(error));
        if (!keyLost || ++failedReads < 2) throw error;
        reportError(error);
        return null;
      }
    },
    async write(secret) {
      const saved = await setGenericPassword('sitecairn', secret, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) throw new Error('The keychain did not keep the sign-in.');
    },
  };
}
