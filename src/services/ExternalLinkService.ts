export interface ExternalLinkService {
  /** True where the system offers its own choice of apps for a `geo:` URL. */
  hasSystemMapChooser: boolean;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  canOpenUrl(url: string): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
