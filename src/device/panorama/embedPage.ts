import type {Coordinate} from '@/models/coordinate';

export interface EmbedConfiguration {
  /** Empty if the build has no key. */
  embedKey: string;
  /** The page's address, which the key's website restriction must allow. It is never fetched. */
  referrerUrl?: string;
}

interface NavigationRequest {
  url: string;
  isTopFrame: boolean;
}

const EMBED_URL_PREFIX = 'https://www.google.com/maps/embed/v1/streetview?';
const COORDINATE_DECIMAL_COUNT = 6;

/** The Embed API works only inside an iframe. */
export function createEmbedPage(
  embedKey: string,
  panoramaId: string,
  {latitude, longitude}: Coordinate,
): string {
  const location = [latitude, longitude]
    .map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
    .join(',');
  // Percent-encoding leaves no character that is special in a double-quoted attribute.
  const query = Object.entries({key: embedKey, pano: panoramaId, location})
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&amp;');
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>html, body, iframe { display: block; width: 100%; height: 100%; margin: 0; border: 0; background: black; }</style>
<iframe title="Street View" referrerpolicy="strict-origin-when-cross-origin" src="${EMBED_URL_PREFIX}${query}"></iframe>`;
}

/** Allows the page and its frames. Android reports every request as top-frame. */
export function isNavigationAllowed(
  {url, isTopFrame}: NavigationRequest,
  referrerUrl = 'about:blank',
): boolean {
  // A WebView appends a slash to an address without a path.
  const pageUrls = ['about:blank', referrerUrl, `${referrerUrl}/`];
  return (
    !isTopFrame || pageUrls.includes(url) || url.startsWith(EMBED_URL_PREFIX)
  );
}
