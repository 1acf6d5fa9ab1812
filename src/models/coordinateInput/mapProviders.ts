import type {URL} from 'react-native-url-polyfill';

import {decodePercentEncoding} from '../text';
import {parseCoordinateText} from './coordinateText';
import {
  GEOHASH_ALPHABET,
  OPENSTREETMAP_ALPHABET,
  decodeInterleavedCode,
} from './interleavedCode';
import {
  type LinkTarget,
  createLinkTarget,
  parseLinkTarget,
  readQueryTargets,
} from './linkTarget';

interface MapProvider {
  /** Matches a link without its http(s) scheme and "www.". */
  pattern: RegExp;
  /** Returns the most specific target first and the viewport center last. */
  readTargets: (url: URL) => LinkTarget[];
}

export const MAP_PROVIDERS: MapProvider[] = [
  {pattern: /^geo:/i, readTargets: readGeoTargets},
  {
    pattern:
      /^(maps\.google(\.[a-z]{2,3}){1,2}[/?]|google(\.[a-z]{2,3}){1,2}\/maps|comgooglemaps:)/i,
    readTargets: readGoogleTargets,
  },
  {
    pattern: /^((beta\.)?maps\.apple\.com[/?]|maps:(\/\/|\?))/i,
    readTargets: readAppleTargets,
  },
  {
    pattern: /^(openstreetmap|osm)\.org[/?#]/i,
    readTargets: readOpenStreetMapTargets,
  },
  {pattern: /^((ul\.)?waze\.com\/|waze:\/\/)/i, readTargets: readWazeTargets},
  {pattern: /^plus\.codes\//i, readTargets: readPlusCodeTargets},
];

function readGeoTargets(url: URL): LinkTarget[] {
  const [latitude, longitude] = decodePercentEncoding(url.pathname).split(
    /[,;]/,
  );
  // "geo:0,0" means that the target is in the query.
  const isPlaceholder = Number(latitude) === 0 && Number(longitude) === 0;
  return [
    ...readQueryTargets(url, ['q']),
    isPlaceholder ? {} : createLinkTarget(latitude, longitude),
  ];
}

function readGoogleTargets(url: URL): LinkTarget[] {
  const segments = url.pathname
    .split('/')
    .filter(segment => !/^($|@|\w+=)/.test(segment))
    .map(segment => decodePercentEncoding(segment.replaceAll('+', ' ')));
  const [, mode, ...modeArguments] = segments;
  const pathTarget = parseLinkTarget(modeArguments.pop() ?? '');
  const link = decodePercentEncoding(url.href);
  const destinations = readQueryTargets(url, ['destination', 'daddr']);

  if (mode === 'dir' || destinations.length > 0) {
    // Each stop starts with "!1m", and the last one can lack a position.
    const lastStop = /!1d(-?[\d.]+)!2d(-?[\d.]+)(?!.*!1[dm])/.exec(link) ?? [];
    return [
      ...destinations,
      pathTarget,
      createLinkTarget(lastStop[2], lastStop[1]),
    ];
  }
  // Earlier pairs belong to results that the user opened before this one.
  const marker = findLastMatch(link, /!3d(-?[\d.]+)!4d(-?[\d.]+)/g);
  const viewport = findLastMatch(link, /\/@(-?[\d.]+),(-?[\d.]+)/g);
  return [
    createLinkTarget(marker[1], marker[2]),
    mode === 'place' ? pathTarget : {coordinate: pathTarget.coordinate},
    ...readQueryTargets(url, ['query', 'q', 'viewpoint', 'cbll']),
    ...readQueryTargets(url, ['ll', 'center']),
    createLinkTarget(viewport[1], viewport[2]),
  ];
}

function readAppleTargets(url: URL): LinkTarget[] {
  return [
    {title: url.searchParams.get('name')},
    ...readQueryTargets(url, ['destination', 'daddr']),
    ...readQueryTargets(url, ['coordinate', 'll', 'q', 'center']),
  ];
}

function readOpenStreetMapTargets(url: URL): LinkTarget[] {
  const {searchParams} = url;
  if (url.pathname === '/directions') {
    const lastStop = searchParams.get('route')?.split(';').at(-1);
    return [parseLinkTarget(lastStop ?? searchParams.get('to') ?? '')];
  }
  const code = /^\/go\/([\w~]{3,12})-*$/.exec(url.pathname)?.[1];
  const viewport = /map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/.exec(url.hash) ?? [];
  return [
    createLinkTarget(searchParams.get('mlat'), searchParams.get('mlon')),
    createLinkTarget(searchParams.get('lat'), searchParams.get('lon')),
    ...readQueryTargets(url, ['query']),
    code
      ? {coordinate: decodeInterleavedCode(code, OPENSTREETMAP_ALPHABET)}
      : {},
    createLinkTarget(viewport[1], viewport[2]),
  ];
}

function readWazeTargets(url: URL): LinkTarget[] {
  const geohash = /^\/ul\/h([\db-hjkmnp-z]{5,12})$/.exec(url.pathname)?.[1];
  const destination =
    /^ll\.([^,]+),(.+)$/.exec(url.searchParams.get('to') ?? '') ?? [];
  return [
    createLinkTarget(destination[1], destination[2]),
    ...readQueryTargets(url, ['ll', 'latlng', 'q']),
    geohash
      ? {coordinate: decodeInterleavedCode(geohash, GEOHASH_ALPHABET)}
      : {},
  ];
}

function readPlusCodeTargets(url: URL): LinkTarget[] {
  const code = decodePercentEncoding(url.pathname.slice(1));
  return [{coordinate: parseCoordinateText(code)}];
}

function findLastMatch(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].pop() ?? [];
}
