import type {
  BiometricKind,
  BiometricsService,
} from '@/services/BiometricsService';

export interface FakeBiometrics extends BiometricsService {
  enrolledKind: BiometricKind | null;
  /** Whether a prompt recognizes the user. */
  isRecognized: boolean;
  isEnabled: boolean;
}

export function createFakeBiometrics(): FakeBiometrics {
  const isPromptAccepted = () =>
    biometrics.enrolledKind !== null && biometrics.isRecognized;
  const biometrics: FakeBiometrics = {
    enrolledKind: null,
    isRecognized: true,
    isEnabled: false,
    getEnrolledKind: async () => biometrics.enrolledKind,
    enable: jest.fn(async () => {
      biometrics.isEnabled = isPromptAccepted();
      return biometrics.isEnabled;
    }),
    authenticate: jest.fn(
      async () => biometrics.isEnabled && isPromptAccepted(),
    ),
    disable: jest.fn(async () => {
      biometrics.isEnabled = false;
    }),
  };
  return biometrics;
}
