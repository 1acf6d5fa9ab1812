// Deleted rows move to tables of their own, so no other query needs a
// condition to exclude them.
export const CREATE_RECENTLY_DELETED = [
  `CREATE TABLE deleted_map_books (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    purpose TEXT,
    colour TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT NOT NULL
  ) STRICT`,

  // `map_id` has no foreign key, because a marker can outlive its map here.
  // `deleted_with_map_id` is null for a marker that was deleted on its own.
  // `tags` is a JSON array of display names.
  `CREATE TABLE deleted_markers (
    id TEXT PRIMARY KEY,
    insertion_order INTEGER NOT NULL,
    map_id TEXT NOT NULL,
    map_name TEXT NOT NULL,
    deleted_with_map_id TEXT REFERENCES deleted_map_books (id) ON DELETE CASCADE,
    deleted_at TEXT NOT NULL,
    title TEXT NOT NULL,
    latitude REAL NOT NULL,
    longitude REAL NOT NULL,
    icon_id TEXT NOT NULL,
    icon_colour TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    image_count INTEGER NOT NULL,
    cover_image_path TEXT,
    tags TEXT NOT NULL,
    phone TEXT,
    website TEXT,
    note TEXT NOT NULL
  ) STRICT`,

  `CREATE INDEX deleted_markers_by_deletion
    ON deleted_markers (deleted_with_map_id, deleted_at)`,

  `CREATE TABLE deleted_marker_images (
    id TEXT PRIMARY KEY,
    marker_id TEXT NOT NULL REFERENCES deleted_markers (id) ON DELETE CASCADE,
    relative_path TEXT NOT NULL UNIQUE,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    size_bytes INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    sort_index INTEGER NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT`,

  `CREATE INDEX deleted_marker_images_by_marker
    ON deleted_marker_images (marker_id, sort_index)`,
];
