export interface StreetViewConfiguration {
  /** The Street View Static API's metadata endpoint, without a query. */
  metadataUrl: string;
  /** Empty if the build has no key. */
  metadataKey: string;
}

export interface Configuration {
  /** Has no trailing slash. Empty if the build names no server, so every request fails. */
  apiBaseUrl: string;
  appVersion: string;
  /** The native map crashes without a key, so it mounts only when true. */
  hasMapsKey: boolean;
  streetView: StreetViewConfiguration;
}
