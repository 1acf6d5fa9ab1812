export const CREATE_NOTEBOOK = [
  `CREATE TABLE map_books (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    purpose TEXT,
    colour TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT`,

  // `note` is last, so that reading the other columns skips its overflow pages.
  // `image_count` and `cover_image_path` spare list queries two lookups per marker.
  // `insertion_order` breaks ties in `created_at`. AUTOINCREMENT keeps a deleted
  // marker's value free, so that a restore returns it to the same list index.
  `CREATE TABLE markers (
    insertion_order INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    map_id TEXT NOT NULL REFERENCES map_books (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    latitude REAL NOT NULL CHECK (latitude BETWEEN -90 AND 90),
    longitude REAL NOT NULL CHECK (longitude BETWEEN -180 AND 180),
    icon_id TEXT NOT NULL,
    icon_colour TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    image_count INTEGER NOT NULL DEFAULT 0,
    cover_image_path TEXT,
    phone TEXT,
    website TEXT,
    note TEXT NOT NULL
  ) STRICT`,

  // Covers the marker counts and coordinates of the map list.
  `CREATE INDEX markers_by_map
    ON markers (map_id, created_at, latitude, longitude)`,

  // Results of normalizeSearchText, in a separate table so that a search scans no other column.
  `CREATE TABLE marker_search_texts (
    marker_id TEXT PRIMARY KEY REFERENCES markers (id) ON DELETE CASCADE,
    search_title TEXT NOT NULL,
    search_note TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE marker_images (
    id TEXT PRIMARY KEY,
    marker_id TEXT NOT NULL REFERENCES markers (id) ON DELETE CASCADE,
    relative_path TEXT NOT NULL UNIQUE,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    size_bytes INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    sort_index INTEGER NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT`,

  `CREATE INDEX marker_images_by_marker
    ON marker_images (marker_id, sort_index)`,

  `CREATE TABLE tags (
    name TEXT PRIMARY KEY,
    display_name TEXT NOT NULL,
    search_name TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE marker_tags (
    marker_id TEXT NOT NULL REFERENCES markers (id) ON DELETE CASCADE,
    tag_name TEXT NOT NULL REFERENCES tags (name) ON UPDATE CASCADE,
    sort_index INTEGER NOT NULL,
    PRIMARY KEY (marker_id, tag_name)
  ) STRICT, WITHOUT ROWID`,

  'CREATE INDEX marker_tags_by_tag ON marker_tags (tag_name)',

  // A trigger also fires for the rows that ON DELETE CASCADE removes.
  `CREATE TRIGGER delete_unused_tag AFTER DELETE ON marker_tags
    WHEN NOT EXISTS (SELECT 1 FROM marker_tags WHERE tag_name = OLD.tag_name)
    BEGIN
      DELETE FROM tags WHERE name = OLD.tag_name;
    END`,

  `CREATE TABLE preferences (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    units TEXT NOT NULL CHECK (units IN ('km', 'mi')),
    marker_sort TEXT NOT NULL DEFAULT 'newest'
      CHECK (marker_sort IN ('newest', 'name', 'distance')),
    map_type TEXT NOT NULL DEFAULT 'standard'
      CHECK (map_type IN ('standard', 'satellite', 'terrain')),
    last_map_id TEXT REFERENCES map_books (id) ON DELETE SET NULL
  ) STRICT`,

  "INSERT INTO preferences (id, units) VALUES (1, 'km')",
];
