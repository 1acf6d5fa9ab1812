import {Platform} from 'react-native';
import {
  ACCESSIBLE,
  ACCESS_CONTROL,
  BIOMETRY_TYPE,
  STORAGE_TYPE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type {
  BiometricKind,
  BiometricsService,
} from '@/services/BiometricsService';

// The library has no stand-alone prompt, so reading a protected item provides one.
const SENTINEL_SERVICE = 'app.pinfolio.biometrics';
const SENTINEL_VALUE = 'enabled';

const KIND_BY_BIOMETRY_TYPE: Record<BIOMETRY_TYPE, BiometricKind> = {
  [BIOMETRY_TYPE.FACE_ID]: 'faceId',
  [BIOMETRY_TYPE.TOUCH_ID]: 'touchId',
  [BIOMETRY_TYPE.OPTIC_ID]: 'iris',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
  [BIOMETRY_TYPE.FACE]: 'face',
  [BIOMETRY_TYPE.IRIS]: 'iris',
};

export function createBiometricsService(): BiometricsService {
  return {
    async getEnrolledKind() {
      const biometryType = await getSupportedBiometryType();
      return biometryType ? KIND_BY_BIOMETRY_TYPE[biometryType] : null;
    },
    enable: promptTitle => writeSentinel(promptTitle).catch(() => false),
    authenticate: verifySentinel,
    disable: deleteSentinel,
  };
}

async function writeSentinel(promptTitle: string): Promise<boolean> {
  // Android would reuse a key that removing the screen lock has invalidated.
  await deleteSentinel();
  await setGenericPassword('sentinel', SENTINEL_VALUE, {
    ...createPromptOptions(promptTitle),
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    // Without this, Android falls back to unprotected storage when nothing is enrolled.
    storage: STORAGE_TYPE.AES_GCM,
  });
  // Android prompts on a write, and iOS only on a read.
  if (Platform.OS === 'ios' && !(await verifySentinel(promptTitle))) {
    await deleteSentinel();
    return false;
  }
  return true;
}

function verifySentinel(promptTitle: string): Promise<boolean> {
  // A missing item resolves with false and shows no prompt.
  return getGenericPassword(createPromptOptions(promptTitle)).then(
    item => item !== false && item.password === SENTINEL_VALUE,
    () => false,
  );
}

async function deleteSentinel(): Promise<void> {
  await resetGenericPassword({service: SENTINEL_SERVICE});
}

function createPromptOptions(title: string) {
  return {
    service: SENTINEL_SERVICE,
    accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: {title},
  };
}
