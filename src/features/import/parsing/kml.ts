import {kmlGen} from '@tmcw/togeojson';
import {type Document, Element, type Node} from '@xmldom/xmldom';

import {KML_MAP_DATA_NAMES} from '@/features/export/formats/fileIdentifiers';

import {resolveArchivePath} from './archivePath';
import {findPaletteColor} from './colors';
import {parseDescription} from './html';
import {readObject} from './json';
import {readExtendedData, readPlacemark} from './kmlPlacemark';
import {readKmlPosition} from './kmlPosition';
import {createStyleColorReader} from './kmlStyle';
import type {SourceFile, SourceItem} from './sourceFile';
import {
  findChildren,
  findDescendants,
  getChildText,
  getText,
  parseXml,
} from './xml';

/** Names that Google's apps give to a folder that the user has not named. */
const DEFAULT_LAYER_NAME =
  /^(Untitled (layer|folder)|My Places|Temporary Places)$/i;

const OVERLAY_TAG_NAMES = new Set([
  'GroundOverlay',
  'PhotoOverlay',
  'ScreenOverlay',
]);

export function readKml(text: string, fileName: string): SourceFile {
  const document = parseUnprefixedXml(text);
  const [root = document] = findChildren(document, 'kml');
  const {isOwnExport, ...mapFields} = readMapFields(
    findChildren(root, 'Document')[0] ?? findChildren(root, 'Folder')[0],
  );
  // togeojson yields one feature per Placemark, in document order, before any other feature.
  const features = kmlGen(document);
  const readStyleColor = createStyleColorReader();
  const items: SourceItem[] = [];
  const linkedPaths = new Set<string>();

  visitElements(document, [], (element, layerNames) => {
    if (element.tagName === 'Placemark') {
      const feature = readObject(features.next().value);
      items.push(
        readPlacemark(element, {
          geometry: readKmlPosition(element, feature.geometry),
          styleColor: readStyleColor(readObject(feature.properties)),
          layerNames,
          isOwnExport,
        }),
      );
    } else if (element.tagName === 'NetworkLink') {
      const reference = getText(findDescendants(element, 'href').pop());
      const path = resolveArchivePath(reference, fileName);
      if (path === null) {
        items.push({
          position: 'externalLink',
          title: getChildText(element, 'name'),
        });
      } else {
        linkedPaths.add(path);
      }
    } else if (OVERLAY_TAG_NAMES.has(element.tagName)) {
      items.push({
        position: 'imageOverlay',
        title: getChildText(element, 'name'),
      });
    }
  });
  return {kind: 'source', ...mapFields, items, linkedPaths: [...linkedPaths]};
}

/** togeojson finds elements by qualified name, so it would miss `<kml:Placemark>`. */
function parseUnprefixedXml(text: string): Document {
  const prefix =
    text.includes(':Placemark') && /<([\w-]+):Placemark/.exec(text)?.[1];
  return parseXml(
    prefix
      ? text.replaceAll(`<${prefix}:`, '<').replaceAll(`</${prefix}:`, '</')
      : text,
  );
}

function readMapFields(container: Element | undefined) {
  const entries = readExtendedData(findChildren(container, 'ExtendedData')[0]);
  const data = new Map(entries.map(({label, value}) => [label, value]));
  return {
    isOwnExport: data.has(KML_MAP_DATA_NAMES.color),
    name: getChildText(container, 'name'),
    purpose:
      data.get(KML_MAP_DATA_NAMES.purpose) ??
      parseDescription(getChildText(container, 'description')).text,
    color: findPaletteColor(data.get(KML_MAP_DATA_NAMES.color) ?? ''),
  };
}

/** Visits the descendants of `parent` in document order, with the names of their layers. */
function visitElements(
  parent: Node,
  layerNames: string[],
  visit: (element: Element, layerNames: string[]) => void,
): void {
  for (let node = parent.firstChild; node; node = node.nextSibling) {
    if (node instanceof Element) {
      visit(node, layerNames);
      const name = isLayer(node) ? getChildText(node, 'name') : '';
      const isNamed = name !== '' && !DEFAULT_LAYER_NAME.test(name);
      visitElements(node, isNamed ? [...layerNames, name] : layerNames, visit);
    }
  }
}

/** GDAL and Google Earth also write a layer as a nested Document. */
function isLayer({tagName, parentNode}: Element): boolean {
  return (
    tagName === 'Folder' ||
    (tagName === 'Document' &&
      ['Document', 'Folder'].includes(parentNode?.nodeName ?? ''))
  );
}
