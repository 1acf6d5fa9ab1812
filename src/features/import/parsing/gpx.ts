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
  const getExtensionTexts = (localName: string) =>
    extensions.filter(element => element.localName === localName).map(getText);

  const type = getChildText(waypoint, 'type');
  const symbol = getChildText(waypoint, 'sym');
  const descriptions = ['desc', 'cmt'].map(localName =>
    readDescription(getChildText(waypoint, localName), context),
  );
  const garminAddress = [
    'StreetAddress',
    'City',
    'State',
    'PostalCode',
    'Country',
  ]
    .flatMap(getExtensionTexts)
    .filter(Boolean)
    .join(', ');
  const links = findChildren(waypoint, 'link').map(
    link => link.getAttribute('href') ?? '',
  );
  // Garmin puts the color in the symbol, as in "Flag, Blue".
  const [colorText = context.groupColors.get(type) ?? symbol.split(', ')[1]] =
    getExtensionTexts('color');

  const properties = [
    ...createFieldProperties(
      'note',
      'Description',
      descriptions.map(({text}) => text),
    ),
    ...createFieldProperties('address', 'Address', [
      ...getExtensionTexts('address'),
      garminAddress,
    ]),
    ...createFieldProperties(
      'phone',
      'Phone',
      getExtensionTexts('PhoneNumber'),
    ),
    ...createFieldProperties('website', 'Link', [
      ...links,
      getChildText(waypoint, 'url'),
    ]),
  ];
  return {
    ...createSourceItem(properties, readPosition(waypoint)),
    title: getChildText(waypoint, 'name'),
    tags: [
      NON_GROUP_TYPE.test(type) ? '' : type,
      ...getExtensionTexts('Category'),
    ],
    iconName: getExtensionTexts('icon')[0] ?? symbol,
    color: findPaletteColor(colorText ?? ''),
    imageReferences: descriptions.flatMap(content => content.imageReferences),
  };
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
  field: FieldName,
  label: string,
  values: string[],
): Property[] {
  return values.map(value => ({field, label, value}));
}
