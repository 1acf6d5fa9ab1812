import {countCodePoints} from '../text';

/** Returns at most `maxLength` code points, of which the last is an ellipsis if text was cut. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength || countCodePoints(text) <= maxLength) {
    return text;
  }
  // A code point has at most two code units.
  const codePoints = [...text.slice(0, 2 * maxLength)].slice(0, maxLength - 1);
  return `${codePoints.join('').trimEnd()}…`;
}
