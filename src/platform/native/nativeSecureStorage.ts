import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {SecureStorageAdapter} from '@/platform/secureStorage';

const KEYCHAIN_SERVICE = 'app.doormark.session';

export const nativeSecureStorage: SecureStorageAdapter = {
  async getCredentials() {
    const entry = await getGenericPassword({service: KEYCHAIN_SERVICE});
    return entry ? {uid: entry.username, token: entry.password} : null;
  },

  async setCredentials({uid, token}) {
    const result = await setGenericPassword(uid, token, {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Keychain write failed: service=${KEYCHAIN_SERVICE}`);
    }
  },

  async clearCredentials() {
    await resetGenericPassword({service: KEYCHAIN_SERVICE});
  },
};
