const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;
const LONE_SURROGATES =
  /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;
const CONTROL_CHARACTERS = /(?![\t\n])\p{Cc}/gu;
const LINE_BREAKS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
/** Soft hyphen, direction marks, zero-width characters and variation selectors. */
const INVISIBLE_CHARACTERS =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|[\ufe00-\ufe0f]/g;
/** Includes U+30FC, which the hyphen key of a Japanese keyboard produces. */
const DASHES = /[\u2010-\u2015\u2212\u30fc]/g;
/** Arabic-Indic, Persian, Devanagari, Bengali, Thai and Myanmar. */
const ZERO_DIGIT_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}

/** Returns at most `maxLength` code points, of which the last is an ellipsis if text was cut. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength || countCodePoints(text) <= maxLength) {
    return text;
  }
  // A code point has at most two code units.
  const codePoints = [...text.slice(0, 2 * maxLength)].slice(0, maxLength - 1);
  return `${codePoints.join('').trimEnd()}…`;
}

/** Returns `text` unchanged when it is not valid percent-encoding, as in "100% Pizza". */
export function decodePercentEncoding(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/**
 * Returns trimmed text that UTF-8 and SQLite store without loss, or '' if no
 * character is visible. Joiners stay, because emoji and Persian need them.
 */
export function normalizeMultilineText(text: string): string {
  const storableText = text
    .replace(LONE_SURROGATES, '\ufffd')
    .replace(LINE_BREAKS, '\n')
    .replace(CONTROL_CHARACTERS, '')
    .trim();
  const isBlank = removeInvisibleCharacters(storableText).trim() === '';
  return isBlank ? '' : storableText;
}

export function normalizeSingleLineText(text: string): string {
  return normalizeMultilineText(text).replace(/[ \t\n]+/g, ' ');
}

/** Converts the digits, signs and spaces of a phone number or a coordinate to ASCII. */
export function normalizeNumericText(text: string): string {
  return normalizeSingleLineText(
    removeInvisibleCharacters(text.normalize('NFKC'))
      .replace(DASHES, '-')
      .replace(/\p{Nd}/gu, convertDigitToAscii),
  );
}

function convertDigitToAscii(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zeroCodePoint = ZERO_DIGIT_CODE_POINTS.find(
    zero => codePoint >= zero && codePoint <= zero + 9,
  );
  return zeroCodePoint === undefined
    ? digit
    : String(codePoint - zeroCodePoint);
}
