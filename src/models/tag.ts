export interface Tag {
  /** The case-insensitive key. */
  name: string;
  displayName: string;
  useCount: number;
}
