import {findPaletteColor} from './colors';
import {type JsonObject, readText} from './json';

/** KML multiplies an icon by its color, so white leaves the icon's own color. */
const NO_TINT = /^#(fff|ffffff)$/i;

/** Where apps put the color in an icon URL or a style id. */
const EMBEDDED_COLOR_PATTERNS = [
  // Google My Maps
  /#icon-\d+-([\da-f]{6})/i,
  // Google Earth on the web
  /[?&]color=([\da-f]{6})/i,
  // Google Earth Pro
  /\/([a-z]+)-(?:pushpin|blank|circle|diamond|square|stars|dot)\b/,
  // Organic Maps
  /placemark-([a-z]+)/,
];

/** Returns a function from togeojson's feature properties to a palette color, memoized by style. */
export function createStyleColorReader(): (
  properties: JsonObject,
) => string | null {
  const cache = new Map<string, string | null>();
  return properties => {
    const tint = readText(properties['icon-color']);
    const urls = `${readText(properties.icon)} ${readText(properties.styleUrl)}`;
    const key = tint + urls;
    if (!cache.has(key)) {
      cache.set(key, findStyleColor(tint, urls));
    }
    return cache.get(key) ?? null;
  };
}

function findStyleColor(tint: string, urls: string): string | null {
  const colorTexts = [
    NO_TINT.test(tint) ? '' : tint,
    ...EMBEDDED_COLOR_PATTERNS.map(pattern => pattern.exec(urls)?.[1] ?? ''),
  ];
  return colorTexts.map(findPaletteColor).find(Boolean) ?? null;
}
