import type {Marker, MarkerWithImages} from '@/models/marker';
import type {MarkerFields} from '@/models/markerForm';
import type {MarkerImage} from '@/models/markerImage';
import type {SqlValue} from '@/services/DatabaseService';

/** `tags` is a JSON array of display names. */
export type MarkerRow = Omit<Marker, 'tags'> & {tags: string};

/** Every property of MarkerRow except `tags`. */
export const MARKER_COLUMNS = `
  id, map_id AS mapId, title, note, phone, website, latitude, longitude,
  icon_id AS iconId, icon_colour AS iconColour,
  image_count AS imageCount, cover_image_path AS coverImagePath,
  created_at AS createdAt, updated_at AS updatedAt`;

export const TAGS_SUBQUERY = `(
  SELECT json_group_array(display_name ORDER BY sort_index)
  FROM marker_tags JOIN tags ON tags.name = tag_name
  WHERE marker_id = markers.id)`;

export const MAP_NAME_SUBQUERY =
  '(SELECT name FROM map_books WHERE map_books.id = map_id)';

export const SELECT_MARKERS = `SELECT ${MARKER_COLUMNS}, ${TAGS_SUBQUERY} AS tags FROM markers`;

/** In the order of `getFieldValues`. */
export const FIELD_COLUMNS =
  'title, note, phone, website, latitude, longitude, icon_id, icon_colour';

export function getFieldValues(fields: MarkerFields): SqlValue[] {
  return [
    fields.title,
    fields.note,
    fields.phone,
    fields.website,
    fields.latitude,
    fields.longitude,
    fields.iconId,
    fields.iconColour,
  ];
}

/** Converts `row` in place, because an export would otherwise copy 10,000 rows. */
export function parseMarkerRow(row: MarkerRow): Marker {
  return Object.assign(row, {tags: JSON.parse(row.tags)});
}

/** Gives each marker its members of `images`, in the order of `images`. */
export function attachImages(
  markers: readonly Marker[],
  images: readonly MarkerImage[],
): MarkerWithImages[] {
  const markersById = new Map<string, MarkerWithImages>(
    markers.map(marker => [marker.id, {...marker, images: []}]),
  );
  for (const image of images) {
    markersById.get(image.markerId)?.images.push(image);
  }
  return [...markersById.values()];
}
