import {splitWords} from './words';

/** The meaning of a CSV column, a GeoJSON property or an ExtendedData entry. */
export type FieldName =
  | 'map'
  | 'title'
  | 'note'
  | 'address'
  | 'phone'
  | 'website'
  | 'tags'
  | 'icon'
  | 'color'
  | 'latitude'
  | 'longitude'
  /** WKT, or any text that `parseCoordinateInput` reads. */
  | 'position'
  | 'mapLink'
  | 'ignored';

interface FieldMatch {
  field: FieldName;
  /** The lowest rank wins when several labels match one field. */
  rank: number;
}

/** Whole labels, without their spaces and punctuation. */
const PRIMARY_LABELS = indexLabels([
  ['map', 'map mapname'],
  ['title', 'title name nom nombre nome naam namn navn nimi nazwa název'],
  ['title', 'titel titre título titolo название имя 名前 名称 タイトル 이름'],
  ['title', 'назва наименование 名稱'],
  ['note', 'note notes description desc comment comments usercomment remarks'],
  ['note', 'memo details notiz notizen beschreibung kommentar commentaire'],
  ['note', 'nota notas descripción descrição descrizione opis описание メモ'],
  ['address', 'address adresse adres dirección indirizzo endereço адрес 住所'],
  [
    'phone',
    'phone phonenumber telephone tel telefon teléfono telefone телефон',
  ],
  ['website', 'website web url link homepage webseite siteweb sitioweb сайт'],
  ['tags', 'tags tag category categories group layer folder keywords labels'],
  ['tags', 'kategorie catégorie categoría etiquetas'],
  ['icon', 'icon iconid markersymbol sym'],
  ['color', 'color colour markercolor iconcolor iconcolour farbe couleur'],
  ['latitude', 'latitude lat latitud latitudine breitengrad breedtegraad'],
  ['latitude', 'szerokośćgeograficzna zeměpisnášířka enlem'],
  ['latitude', 'широта 緯度 纬度 위도'],
  ['longitude', 'longitude lon lng long longitud longitudine längengrad'],
  ['longitude', 'lengtegraad долгота 経度 经度 經度 경도'],
  ['longitude', 'długośćgeograficzna zeměpisnádélka boylam довгота'],
  ['position', 'wkt geometry geom thegeom coordinates coordinate coords'],
  ['position', 'latlon latlng latlong latitudelongitude pluscode'],
  ['position', 'gpscoordinates geocoordinates geolocation geopoint'],
  ['position', 'koordinaten coordonnées coordenadas координаты'],
  [
    'mapLink',
    'googlemapsurl googlemapslink googlemaps maplink mapslink mapurl',
  ],
  ['ignored', 'imagecount'],
]);

/** One word of a longer label, as in "GPS latitude (deg)" or "Business name". */
const LABEL_WORDS = indexLabels([
  ['title', 'name title'],
  ['address', 'address'],
  ['phone', 'phone telephone'],
  ['website', 'website'],
  ['latitude', 'latitude lat'],
  ['longitude', 'longitude lon lng long'],
  ['position', 'wkt'],
]);

/** Whole labels that often mean something else. */
const SECONDARY_LABELS = indexLabels([
  ['title', 'place label site poi venue waypoint ort bezeichnung lieu lugar'],
  ['title', 'customer client company business store kunde firma contactname'],
  ['phone', 'mobile'],
  ['latitude', 'y ycoord pointy breite'],
  ['longitude', 'x xcoord pointx länge'],
  ['position', 'position location gps'],
]);

const REPEATABLE_FIELDS: FieldName[] = ['note', 'tags', 'position'];

/** Returns the field of each label, or null. Equally good labels share a field. */
export function matchFields(labels: readonly string[]): (FieldName | null)[] {
  const matches = labels.map(matchField);
  const bestRanks = new Map<FieldName, number>();
  for (const {field, rank} of matches.filter(match => match !== null)) {
    bestRanks.set(field, Math.min(rank, bestRanks.get(field) ?? rank));
  }
  return matches.map(match =>
    match !== null &&
    (match.rank === bestRanks.get(match.field) ||
      REPEATABLE_FIELDS.includes(match.field))
      ? match.field
      : null,
  );
}

/** Whether `label` names the longitude before the latitude, as "Lon/Lat" does. */
export function isLongitudeFirst(label: string): boolean {
  return matchWords(splitWords(label))[0] === 'longitude';
}

/** Returns how many of `fields` are a latitude, and how many a longitude. */
export function countAxisFields(
  fields: readonly (FieldName | null)[],
): number[] {
  return ['latitude', 'longitude'].map(
    axis => fields.filter(field => field === axis).length,
  );
}

function matchWords(words: string[]): FieldName[] {
  return words.flatMap(word => LABEL_WORDS.get(word) ?? []);
}

function matchField(label: string): FieldMatch | null {
  const words = splitWords(label);
  const key = words.join('');
  const wordFields = SECONDARY_LABELS.has(key) ? [] : matchWords(words);
  const hasBothAxes =
    wordFields.includes('latitude') && wordFields.includes('longitude');
  const candidates: (FieldName | undefined)[] = [
    PRIMARY_LABELS.get(key),
    hasBothAxes ? 'position' : wordFields[0],
    SECONDARY_LABELS.get(key),
  ];
  const field = candidates.find(Boolean);
  return field === undefined ? null : {field, rank: candidates.indexOf(field)};
}

/** Each entry holds a field and its labels, separated by spaces. */
function indexLabels(entries: [FieldName, string][]): Map<string, FieldName> {
  return new Map(
    entries.flatMap(([field, labels]) =>
      splitWords(labels).map(label => [label, field] as const),
    ),
  );
}
