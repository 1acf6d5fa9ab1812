import {formatDegrees} from '@/models/coordinate';
import type {MapBookFields} from '@/models/mapBookForm';
import {MARKER_ICON_LABELS} from '@/models/markerIcons';

import type {ExportedMarker} from './exportedMarker';
import {GPX_CREATOR} from './fileIdentifiers';
import {formatElement, formatTextElement, formatXmlDocument} from './markup';

const ROOT_ATTRIBUTES = {
  version: '1.1',
  creator: GPX_CREATOR,
  xmlns: 'http://www.topografix.com/GPX/1/1',
  'xmlns:gpxx': 'http://www.garmin.com/xmlschemas/GpxExtensions/v3',
  'xmlns:osmand': 'https://osmand.net',
};

/** Returns GPX 1.1 with one waypoint per marker. GPX has no images and no map color. */
export function formatGpx(
  mapBook: MapBookFields,
  markers: readonly ExportedMarker[],
): string {
  const metadata = formatElement('metadata', [
    formatTextElement('name', mapBook.name),
    formatTextElement('desc', mapBook.purpose),
  ]);
  return formatXmlDocument(
    formatElement(
      'gpx',
      [metadata, ...markers.map(formatWaypoint)],
      ROOT_ATTRIBUTES,
    ),
  );
}

function formatWaypoint(marker: ExportedMarker): string {
  return formatElement(
    'wpt',
    [
      formatTextElement('name', marker.title),
      formatTextElement('desc', marker.note),
      marker.website ? formatElement('link', [], {href: marker.website}) : '',
      formatTextElement('sym', MARKER_ICON_LABELS[marker.iconId]),
      // OsmAnd shows <type> as the waypoint's only group.
      formatTextElement('type', marker.tags[0] ?? null),
      formatElement('extensions', [
        formatTextElement('osmand:color', marker.iconColour),
        formatGarminExtension(marker),
      ]),
    ],
    {lat: formatDegrees(marker.latitude), lon: formatDegrees(marker.longitude)},
  );
}

function formatGarminExtension({tags, phone}: ExportedMarker): string {
  const categories = tags.map(tag => formatTextElement('gpxx:Category', tag));
  return formatElement('gpxx:WaypointExtension', [
    tags.length > 0 ? formatElement('gpxx:Categories', categories) : '',
    formatTextElement('gpxx:PhoneNumber', phone),
  ]);
}
