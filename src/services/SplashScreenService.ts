export interface SplashScreenService {
  /** Succeeds if the splash screen is already hidden. */
  hideSplashScreen(): Promise<void>;
}
