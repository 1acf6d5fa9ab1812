import {findPaletteColor} from './colors';
import {createSourceItem} from './createSourceItem';
import {readGeometry} from './geometry';
import type {ImportFailure} from './importResult';
import {
  type JsonObject,
  isJsonObject,
  readArray,
  readObject,
  readText,
} from './json';
import {type LabeledValue, createProperties} from './property';
import type {SourceFile, SourceItem, SourcePosition} from './sourceFile';

/** Drawing options of uMap and of the simplestyle convention. */
const STYLE_KEY =
  /^(_umap_options|_storage_options|marker-size|styleUrl|styleHash|(stroke|fill)(-\w+)?)$/;
const TAKEOUT_URL_KEYS = ['google_maps_url', 'Google Maps URL'];
const TAKEOUT_METADATA_KEY = /^(date|published|updated|country[ _]code)$/i;
const TAKEOUT_PLACEHOLDER_COMMENT = /^No location information is available/;

/** Throws SyntaxError if `text` is not JSON. */
export function readGeoJson(text: string): SourceFile | ImportFailure {
  const json: unknown = JSON.parse(text.trim());
  const root = readObject(json);
  const items = Array.isArray(json) ? readFeatureArray(json) : readItems(root);
  if (items === null) {
    return {kind: 'unknownFormat'};
  }
  const metadata = root.type === 'umap' ? readObject(root.properties) : root;
  return {
    kind: 'source',
    name: readText(metadata.name),
    purpose: readText(metadata.description),
    items,
  };
}

function readFeatureArray(values: unknown[]): SourceItem[] | null {
  return values.some(value => readObject(value).type === 'Feature')
    ? readFeatures(values, {})
    : null;
}

/** Returns null if `object` is not GeoJSON or a uMap backup. */
function readItems(object: JsonObject): SourceItem[] | null {
  if (object.type === 'umap') {
    return readArray(object.layers).map(readObject).flatMap(readUmapLayer);
  }
  if (Array.isArray(object.features)) {
    return readFeatures(object.features, getUmapOptions(object));
  }
  if (object.type === 'Feature') {
    return [readFeature(object, {})];
  }
  const isGeometry = 'coordinates' in object || 'geometries' in object;
  return isGeometry ? [readFeature({geometry: object}, {})] : null;
}

function readUmapLayer(layer: JsonObject): SourceItem[] {
  return readFeatures(readArray(layer.features), {
    ...readObject(layer.properties),
    ...getUmapOptions(layer),
  });
}

function readFeatures(
  features: unknown[],
  layerOptions: JsonObject,
): SourceItem[] {
  return features.map(feature =>
    readFeature(readObject(feature), layerOptions),
  );
}

function readFeature(
  feature: JsonObject,
  layerOptions: JsonObject,
): SourceItem {
  const properties = readObject(feature.properties);
  const isTakeout = TAKEOUT_URL_KEYS.some(key => key in properties);
  const entries = flattenProperties(properties, '').filter(
    entry => !(isTakeout && isTakeoutMetadata(entry)),
  );
  const item = createSourceItem(
    createProperties(entries),
    readPosition(feature),
  );
  const [firstMapstrTag] = readArray(properties.tags);
  const colorText = readText(
    getUmapOptions(properties).color ??
      readObject(firstMapstrTag).color ??
      layerOptions.color,
  );
  return {
    ...item,
    tags: [readText(layerOptions.name), ...(item.tags ?? [])],
    color: item.color ?? findPaletteColor(colorText),
  };
}

function readPosition(feature: JsonObject): SourcePosition {
  const position = readGeometry(feature.geometry);
  // Google Takeout writes [0, 0] for an unknown position.
  const isPlaceholder =
    typeof position !== 'string' &&
    position.every(
      ({latitude, longitude}) => latitude === 0 && longitude === 0,
    );
  return isPlaceholder ? 'noPosition' : position;
}

function getUmapOptions(object: JsonObject): JsonObject {
  return readObject(object._umap_options ?? object._storage_options);
}

function isTakeoutMetadata({label, value}: LabeledValue): boolean {
  return (
    TAKEOUT_METADATA_KEY.test(label) || TAKEOUT_PLACEHOLDER_COMMENT.test(value)
  );
}

function flattenProperties(
  object: JsonObject,
  labelPrefix: string,
): LabeledValue[] {
  return Object.entries(object)
    .filter(([key]) => !STYLE_KEY.test(key))
    .flatMap(([key, value]) => {
      const label = labelPrefix + key;
      if (!isJsonObject(value)) {
        return {label, value: formatValue(value)};
      }
      // Google Takeout nests the name and the address in "location".
      return flattenProperties(
        value,
        /^location$/i.test(label) ? '' : `${label} `,
      );
    });
}

function formatValue(value: unknown): string {
  if (Array.isArray(value)) {
    return value.map(formatValue).join(', ');
  }
  // A Mapstr tag is {name, color}.
  return isJsonObject(value)
    ? readText(value.name) || JSON.stringify(value)
    : readText(value);
}
