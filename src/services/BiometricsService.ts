/** `faceId` and `touchId` are iOS; the others are Android. */
export type BiometricKind =
  'faceId' | 'touchId' | 'fingerprint' | 'face' | 'iris';

/** A prompt changes the lifecycle state, and `active` follows when it closes. */
export interface BiometricsService {
  /** Also null during the system's own lockout, so null must not clear a preference. */
  getEnrolledKind(): Promise<BiometricKind | null>;
  /** Prompts, and resolves with true if `authenticate` can succeed from now on. Never rejects. */
  enable(promptTitle: string): Promise<boolean>;
  /** Resolves with false on a cancel, on any failure, and unless `enable` succeeded on this phone. */
  authenticate(promptTitle: string): Promise<boolean>;
  /** Succeeds if not enabled. On iOS the enabled state outlives a reinstall. */
  disable(): Promise<void>;
}
