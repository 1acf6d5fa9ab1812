import {
  type Coordinate,
  formatCoordinateParameter,
  formatDegrees,
} from './coordinate';

export interface TitledCoordinate extends Coordinate {
  title: string;
}

export interface MapAppLink {
  appName: string;
  url: string;
}

/** For Android, which offers every installed map app for this scheme. */
export function createGeoUrl(target: TitledCoordinate): string {
  // encodeURIComponent keeps parentheses, which would end the label early.
  const label = encodeURIComponent(target.title)
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
  return `geo:0,0?q=${formatCoordinateParameter(target)}(${label})`;
}

/** For iOS. Each scheme must be listed in Info.plist under LSApplicationQueriesSchemes. */
export function createMapAppLinks(target: TitledCoordinate): MapAppLink[] {
  const position = formatCoordinateParameter(target);
  const latitude = formatDegrees(target.latitude);
  const longitude = formatDegrees(target.longitude);
  const label = encodeURIComponent(target.title);

  return [
    {appName: 'Apple Maps', url: `maps://?ll=${position}&q=${label}`},
    {appName: 'Google Maps', url: `comgooglemaps://?q=${position}`},
    {appName: 'Waze', url: `waze://?ll=${position}&navigate=yes`},
    {appName: 'Organic Maps', url: `om://map?v=1&ll=${position}&n=${label}`},
    {
      appName: 'OsmAnd',
      url: `osmandmaps://?lat=${latitude}&lon=${longitude}&z=16&title=${label}`,
    },
  ];
}

export function createWebMapUrl(coordinate: Coordinate): string {
  return `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(formatCoordinateParameter(coordinate))}`;
}
