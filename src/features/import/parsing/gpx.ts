import type {Element} from '@xmldom/xmldom';

import {GPX_CREATOR} from '@/features/export/formats/fileIdentifiers';

import {findPaletteColor} from './colors';
import {createSourceItem} from './createSourceItem';
import type {FieldName} from './fieldNames';
import {readCoordinate} from './geometry';
import {type HtmlContent, parseDescription} from './html';
import type {Property} from './property';
import type {SourceFile, SourceItem, SourcePosition} from './sourceFile';
import {
  findChildren,
  findDescendants,
  getChildText,
  getMarkup,
  getText,
  parseXml,
} from './xml';

interface WaypointContext {
  /** The colors of OsmAnd's groups, by group name. */
  groupColors: Map<string | null, string | null>;
  /** Whether Pinfolio wrote the file, in which case descriptions hold no HTML. */
  isOwnExport: boolean;
}

/** Guru Maps writes an icon number in <type>, and Garmin writes "user". */
const NON_GROUP_TYPE = /^(\d+|user)$/;
const GARMIN_ADDRESS_NAMES = [
  'StreetAddress',
  'City',
  'State',
  'PostalCode',
  'Country',
];

/** Reads the DOM, because togeojson omits invalid waypoints and GPX 1.0 links without a report. */
export function readGpx(text: string): SourceFile {
  const root = parseXml(text).documentElement ?? undefined;
  // GPX 1.0 has no <metadata>.
  const [metadata = root] = findChildren(root, 'metadata');
  const groups = findDescendants(findChildren(root, 'extensions')[0], 'group');
  const context: WaypointContext = {
    groupColors: new Map(
      groups.map(group => [
        group.getAttribute('name'),
        group.getAttribute('color'),
      ]),
    ),
    isOwnExport: root?.getAttribute('creator') === GPX_CREATOR,
  };
  const waypoints = findChildren(root, 'wpt').map(waypoint =>
    readWaypoint(waypoint, context),
  );
  const lines = [
    ...findChildren(root, 'rte'),
    ...findChildren(root, 'trk'),
  ].map((line): SourceItem => ({
    position: 'notPoint',
    title: getChildText(line, 'name'),
  }));
  return {
    kind: 'source',
    name: getChildText(metadata, 'name'),
    purpose: readDescription(getChildText(metadata, 'desc'), context).text,
    items: [...waypoints, ...lines],
  };
}

function readWaypoint(waypoint: Element, context: WaypointContext): SourceItem {
  const extensions = findDescendants(
    findChildren(waypoint, 'extensions')[0],
    '*',
  );
  const type = getChildText(waypoint, 'type');
  const symbol = getChildText(waypoint, 'sym');
  const descriptions = ['desc', 'cmt'].map(localName =>
    readDescription(getMarkup(findChildren(waypoint, localName)[0]), context),
  );
  // Garmin puts the color in the symbol, as in "Flag, Blue".
  const colorText =
    selectTexts(extensions, ['color'])[0] ??
    context.groupColors.get(type) ??
    symbol.split(', ')[1];

  const properties = [
    ...createFieldProperties(
      'note',
      'Description',
      descriptions.map(({text}) => text),
    ),
    ...readContactProperties(waypoint, extensions),
  ];
  return {
    ...createSourceItem(properties, readPosition(waypoint)),
    title: getChildText(waypoint, 'name'),
    tags: [
      NON_GROUP_TYPE.test(type) ? '' : type,
      ...selectTexts(extensions, ['Category']),
    ],
    iconName: selectTexts(extensions, ['icon'])[0] ?? symbol,
    color: findPaletteColor(colorText ?? ''),
    imageReferences: descriptions.flatMap(content => content.imageReferences),
  };
}

/** Garmin's extension names are capitalized, and OsmAnd's are lower case. */
function readContactProperties(
  waypoint: Element,
  extensions: Element[],
): Property[] {
  const addresses = [
    ...selectTexts(extensions, ['address']),
    selectTexts(extensions, GARMIN_ADDRESS_NAMES).join(', '),
  ];
  const phones = selectTexts(extensions, [
    'PhoneNumber',
    'phone',
    'osm_tag_phone',
  ]);
  const links = [
    ...selectTexts(extensions, ['website', 'osm_tag_website']),
    ...findChildren(waypoint, 'link').map(
      link => link.getAttribute('href') ?? '',
    ),
    getChildText(waypoint, 'url'),
  ];
  const openingHours = selectTexts(extensions, [
    'opening_hours',
    'amenity_opening_hours',
  ]);
  return [
    ...createFieldProperties('address', 'Address', addresses),
    ...createFieldProperties('phone', 'Phone', phones),
    ...createFieldProperties('website', 'Link', links),
    ...createFieldProperties(null, 'Opening hours', openingHours),
  ];
}

/** Returns the non-empty texts of the `elements` with `localNames`, in the order of the names. */
function selectTexts(elements: Element[], localNames: string[]): string[] {
  return localNames
    .flatMap(name => elements.filter(({localName}) => localName === name))
    .map(getText)
    .filter(text => text !== '');
}

function readPosition(waypoint: Element): SourcePosition {
  const latitude = waypoint.getAttribute('lat');
  const longitude = waypoint.getAttribute('lon');
  return latitude && longitude
    ? [readCoordinate(latitude, longitude)]
    : 'noPosition';
}

function readDescription(
  text: string,
  {isOwnExport}: WaypointContext,
): HtmlContent {
  return isOwnExport ? {text, imageReferences: []} : parseDescription(text);
}

function createFieldProperties(
  field: FieldName | null,
  label: string,
  values: string[],
): Property[] {
  return values.map(value => ({field, label, value}));
}
