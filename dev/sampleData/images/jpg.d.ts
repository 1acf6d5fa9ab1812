declare module '*.jpg' {
  /** A URL under webpack, an asset id under Metro. */
  const source: string | number;
  export default source;
}
