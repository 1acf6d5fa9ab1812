export interface Configuration {
  /** The native map crashes without a key, so it mounts only when true. */
  hasMapsKey: boolean;
}
