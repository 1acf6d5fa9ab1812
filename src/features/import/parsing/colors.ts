import {PALETTE_HEX} from '@/models/palette';

interface HsvColor {
  /** In degrees. */
  hue: number;
  /** In percent. */
  saturation: number;
  /** In percent. */
  value: number;
}

/** RGB, RRGGBB, or Android's AARRGGBB. */
const HEX_COLOR = /^#?(?:([\da-f]{3})|(?:[\da-f]{2})?([\da-f]{6}))$/i;
/** Below this saturation or value, a color has no perceptible hue. */
const GRAY_THRESHOLD_PERCENT = 15;

/** Parts of color names in CSS, Organic Maps and Google Earth. The first match applies. */
const COLOR_NAME_PATTERNS: [RegExp, string][] = [
  [/gr[ae]y|black|silver|slate$/i, PALETTE_HEX.slate],
  [/pink|magenta|fuchsia/i, PALETTE_HEX.pink],
  [/purple|violet|orchid|plum/i, PALETTE_HEX.purple],
  [/indigo|navy/i, PALETTE_HEX.indigo],
  [/teal|cyan|aqua|turquoise/i, PALETTE_HEX.teal],
  [/olive|khaki/i, PALETTE_HEX.olive],
  [/green|grn|lime|chartreuse/i, PALETTE_HEX.green],
  [/amber|yellow|ylw|gold/i, PALETTE_HEX.amber],
  [/orange|coral|salmon/i, PALETTE_HEX.orange],
  [/brown|chocolate|sienna/i, PALETTE_HEX.brown],
  [/(\b|dark|indian)red|crimson|maroon|firebrick|tomato/i, PALETTE_HEX.red],
  [/blue?$/i, PALETTE_HEX.blue],
];

const PALETTE_COLORS = Object.values(PALETTE_HEX).map(hex => ({
  hex,
  ...convertToHsv(hex.slice(1)),
}));

/** Returns the palette color nearest to a hex color or a color name, or null for other text. */
export function findPaletteColor(text: string): string | null {
  const [, shortDigits, longDigits] = HEX_COLOR.exec(text) ?? [];
  const digits = shortDigits?.replace(/./g, '$&$&') ?? longDigits;
  if (digits !== undefined) {
    return findNearestColor(convertToHsv(digits));
  }
  return (
    COLOR_NAME_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? null
  );
}

/** Ignores brightness, because every palette color is dark enough for a white glyph. */
function findNearestColor(color: HsvColor): string {
  if (Math.min(color.saturation, color.value) < GRAY_THRESHOLD_PERCENT) {
    return PALETTE_HEX.slate;
  }
  return PALETTE_COLORS.reduce((nearest, candidate) =>
    getDistance(candidate, color) < getDistance(nearest, color)
      ? candidate
      : nearest,
  ).hex;
}

function getDistance(first: HsvColor, second: HsvColor): number {
  const hueDifference = Math.abs(first.hue - second.hue);
  return Math.hypot(
    Math.min(hueDifference, 360 - hueDifference),
    first.saturation - second.saturation,
  );
}

function convertToHsv(digits: string): HsvColor {
  const [red = 0, green = 0, blue = 0] = [0, 2, 4].map(
    index => parseInt(digits.slice(index, index + 2), 16) / 255,
  );
  const max = Math.max(red, green, blue);
  const min = Math.min(red, green, blue);
  const hueRadians = Math.atan2(
    Math.sqrt(3) * (green - blue),
    2 * red - green - blue,
  );
  return {
    hue: (hueRadians * 180) / Math.PI,
    saturation: max === 0 ? 0 : (100 * (max - min)) / max,
    value: 100 * max,
  };
}
