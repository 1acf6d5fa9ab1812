import type {Element} from '@xmldom/xmldom';

import {createSourceItem} from './createSourceItem';
import {parseDescription} from './html';
import {type LabeledValue, type Property, createProperties} from './property';
import type {SourceItem, SourcePosition} from './sourceFile';
import {
  findChildren,
  findDescendants,
  getChildText,
  getMarkup,
  getText,
  indexChildren,
} from './xml';

interface PlacemarkContext {
  geometry: SourcePosition;
  styleColor: string | null;
  layerNames: string[];
  /** Whether Pinfolio wrote the file, in which case ExtendedData holds no HTML. */
  isOwnExport: boolean;
}

/** The entry in which Google My Maps lists image URLs, separated by spaces. */
const MEDIA_LINKS_LABEL = 'gx_media_links';

/** Reads text from the DOM, because togeojson lets ExtendedData overwrite the name and style. */
export function readPlacemark(
  placemark: Element,
  {geometry, styleColor, layerNames, isOwnExport}: PlacemarkContext,
): SourceItem {
  const children = indexChildren(placemark);
  const extendedData = children.get('ExtendedData');
  const {text, imageReferences} = parseDescription(
    getMarkup(children.get('description') ?? children.get('Snippet')),
  );

  const entries: LabeledValue[] = [];
  for (const {label, value} of readExtendedData(extendedData)) {
    if (label === MEDIA_LINKS_LABEL) {
      imageReferences.push(...(value.match(/\S+/g) ?? []));
    } else if (isOwnExport) {
      entries.push({label, value});
    } else {
      const content = parseDescription(value);
      entries.push({label, value: content.text});
      imageReferences.push(...content.imageReferences);
    }
  }
  for (const element of findDescendants(children.get('Carousel'), 'ImageUrl')) {
    imageReferences.push(getText(element));
  }

  const note = isListOfEntries(text, entries) ? '' : text;
  const link = children.get('link')?.getAttribute('href') ?? '';
  const properties: Property[] = [
    {field: 'title', label: 'Name', value: getText(children.get('name'))},
    {field: 'note', label: 'Description', value: note},
    {
      field: 'address',
      label: 'Address',
      value: getText(children.get('address')),
    },
    {
      field: 'phone',
      label: 'Phone',
      value: getText(children.get('phoneNumber')),
    },
    {field: 'website', label: 'Link', value: link},
    // Organic Maps writes <mwm:icon>.
    {field: 'icon', label: 'Icon', value: getChildText(extendedData, 'icon')},
  ];
  const item = createSourceItem(
    properties.concat(createProperties(entries)),
    geometry,
  );
  item.tags = layerNames.concat(item.tags ?? []);
  item.color = styleColor ?? item.color;
  item.imageReferences = Array.from(new Set(imageReferences));
  return item;
}

export function readExtendedData(
  extendedData: Element | undefined,
): LabeledValue[] {
  if (extendedData === undefined) {
    return [];
  }
  const untypedEntries = findChildren(extendedData, 'Data').map(data => ({
    label:
      parseDescription(getChildText(data, 'displayName')).text ||
      (data.getAttribute('name') ?? ''),
    value: getChildText(data, 'value'),
  }));
  const typedEntries = findChildren(extendedData, 'SchemaData')
    .flatMap(schemaData => findChildren(schemaData, 'SimpleData'))
    .map(data => ({
      label: data.getAttribute('name') ?? '',
      value: getText(data),
    }));
  return [...untypedEntries, ...typedEntries];
}

/** Google My Maps and Pinfolio generate the description by listing the ExtendedData entries. */
function isListOfEntries(text: string, entries: LabeledValue[]): boolean {
  if (entries.length === 0) {
    return false;
  }
  let remainingText = removeWhitespace(text);
  for (const entry of entries) {
    const value = removeWhitespace(entry.value);
    const prefix = [`${removeWhitespace(entry.label)}:${value}`, value].find(
      candidate => remainingText.startsWith(candidate),
    );
    remainingText = remainingText.slice(prefix?.length);
  }
  return remainingText === '';
}

function removeWhitespace(text: string): string {
  return text.replace(/\s+/g, '');
}
