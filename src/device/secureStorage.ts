import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {
  SecureItemName,
  SecureStorageService,
} from '@/services/SecureStorageService';

/** On iOS the passcode moves to a new phone with the data; a session does not. */
const ACCESSIBILITY_BY_ITEM: Record<SecureItemName, ACCESSIBLE> = {
  passcode: ACCESSIBLE.WHEN_UNLOCKED,
  sessionToken: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function createSecureStorageService(): SecureStorageService {
  return {
    async readItem(name) {
      const item = await getGenericPassword({service: getServiceName(name)});
      return item === false ? null : item.password;
    },
    async writeItem(name, value) {
      await setGenericPassword(name, value, {
        service: getServiceName(name),
        accessible: ACCESSIBILITY_BY_ITEM[name],
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },
    async deleteItem(name) {
      await resetGenericPassword({service: getServiceName(name)});
    },
  };
}

function getServiceName(name: SecureItemName): string {
  return `app.pinfolio.${name}`;
}
