export const CREATE_MARKER_DRAFT = [
  // The target is the map of a new marker, or the marker that is being edited.
  `CREATE TABLE marker_draft (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    map_id TEXT REFERENCES map_books (id) ON DELETE CASCADE,
    marker_id TEXT REFERENCES markers (id) ON DELETE CASCADE,
    form_values TEXT NOT NULL,
    CHECK ((map_id IS NULL) <> (marker_id IS NULL))
  ) STRICT`,

  // Indexes the images in the JSON of `form_values`.
  `CREATE TABLE marker_draft_images (
    relative_path TEXT PRIMARY KEY,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    draft_id INTEGER NOT NULL DEFAULT 1
      REFERENCES marker_draft (id) ON DELETE CASCADE
  ) STRICT`,

  // Every row that keeps an image file from being removed.
  `CREATE VIEW image_references AS
    SELECT relative_path, width, height FROM marker_images
    UNION ALL
    SELECT relative_path, width, height FROM deleted_marker_images
    UNION ALL
    SELECT relative_path, width, height FROM marker_draft_images`,
];
