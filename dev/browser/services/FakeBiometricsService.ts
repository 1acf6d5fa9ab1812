import type {BiometricsService} from '@/services/BiometricsService';

import type {SettingsGetter} from '../previewSettings';

/** Shows no prompt: the settings answer at once. */
export function createFakeBiometricsService(
  getSettings: SettingsGetter,
): BiometricsService {
  async function answerPrompt(): Promise<boolean> {
    const {biometricKind, isBiometricRecognized} = getSettings();
    return biometricKind !== 'none' && isBiometricRecognized;
  }

  return {
    async getEnrolledKind() {
      const {biometricKind} = getSettings();
      return biometricKind === 'none' ? null : biometricKind;
    },
    enable: answerPrompt,
    authenticate: answerPrompt,
    disable: () => Promise.resolve(),
  };
}
