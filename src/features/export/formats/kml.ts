import {formatDegrees} from '@/models/coordinate';
import type {MapBookFields} from '@/models/mapBookForm';

import type {ExportedMarker} from './exportedMarker';
import {KML_MAP_DATA_NAMES} from './fileIdentifiers';
import {
  escapeText,
  formatElement,
  formatTextElement,
  formatXmlDocument,
} from './markup';

/** Google Earth's standard white icon, which a viewer tints with the style's color. */
const ICON_URL = 'https://maps.google.com/mapfiles/kml/paddle/wht-blank.png';
const BALLOON_IMAGE_WIDTH_PX = 320;
const TAG_SEPARATOR = ', ';

/** Returns the doc.kml of a KMZ. The caller adds the files of `imagePaths` to the archive. */
export function formatKml(
  mapBook: MapBookFields,
  markers: readonly ExportedMarker[],
): string {
  const colors = new Set(markers.map(marker => marker.iconColour));
  const document = formatElement('Document', [
    formatTextElement('name', mapBook.name),
    formatTextElement('description', formatParagraph(mapBook.purpose)),
    ...[...colors].map(formatStyle),
    formatExtendedData({
      [KML_MAP_DATA_NAMES.color]: mapBook.colour,
      [KML_MAP_DATA_NAMES.purpose]: mapBook.purpose,
    }),
    ...markers.map(formatPlacemark),
  ]);
  return formatXmlDocument(
    formatElement('kml', [document], {xmlns: 'http://www.opengis.net/kml/2.2'}),
  );
}

function formatStyle(color: string): string {
  // KML orders the channels as alpha, blue, green, red.
  const kmlColor = color.replace(/#(..)(..)(..)/, 'ff$3$2$1').toLowerCase();
  const iconStyle = formatElement('IconStyle', [
    formatTextElement('color', kmlColor),
    formatElement('Icon', [formatTextElement('href', ICON_URL)]),
    '<hotSpot x="0.5" y="0" xunits="fraction" yunits="fraction"/>',
  ]);
  return formatElement('Style', [iconStyle], {id: getStyleId(color)});
}

function getStyleId(color: string): string {
  return `marker-${color.slice(1)}`;
}

function formatPlacemark(marker: ExportedMarker): string {
  const position = `${formatDegrees(marker.longitude)},${formatDegrees(marker.latitude)}`;
  return formatElement('Placemark', [
    formatTextElement('name', marker.title),
    formatTextElement('description', formatBalloonHtml(marker)),
    formatTextElement('styleUrl', `#${getStyleId(marker.iconColour)}`),
    formatExtendedData({
      Note: marker.note,
      Phone: marker.phone,
      Website: marker.website,
      Tags: marker.tags.join(TAG_SEPARATOR),
      Icon: marker.iconId,
    }),
    formatElement('Point', [formatTextElement('coordinates', position)]),
  ]);
}

/** Import ignores this text only while it has the labels and the order of the ExtendedData. */
function formatBalloonHtml(marker: ExportedMarker): string {
  const {note, phone, website, imagePaths = []} = marker;
  const tags = marker.tags.join(TAG_SEPARATOR);
  return [
    formatParagraph(note),
    formatParagraph(phone && `Phone: ${phone}`),
    website
      ? `<p>Website: ${formatTextElement('a', website, {href: website})}</p>`
      : '',
    formatParagraph(tags && `Tags: ${tags}`),
    ...imagePaths.map(formatImage),
  ].join('');
}

function formatParagraph(text: string | null): string {
  return text ? `<p>${escapeText(text).replaceAll('\n', '<br>')}</p>` : '';
}

function formatImage(path: string): string {
  const src = path.split('/').map(encodeURIComponent).join('/');
  const width = String(BALLOON_IMAGE_WIDTH_PX);
  return `<p>${formatElement('img', [], {src, width})}</p>`;
}

function formatExtendedData(values: Record<string, string | null>): string {
  return formatElement(
    'ExtendedData',
    Object.entries(values)
      .filter(([, value]) => value)
      .map(([name, value]) =>
        formatElement('Data', [formatTextElement('value', value)], {name}),
      ),
  );
}
