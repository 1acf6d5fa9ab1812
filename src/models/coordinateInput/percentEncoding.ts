/** Returns `text` unchanged when it is not valid percent-encoding, as in "100% Pizza". */
export function decodePercentEncoding(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}
