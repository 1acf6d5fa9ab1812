export const CREATE_BACKUPS = [
  // A cloud record goes with its account. A file record has no user_id.
  `CREATE TABLE backups (
    kind TEXT PRIMARY KEY CHECK (kind IN ('localFile', 'cloud')),
    user_id TEXT REFERENCES account (user_id) ON DELETE CASCADE,
    status TEXT NOT NULL CHECK (status IN ('uploading', 'done', 'failed')),
    created_at TEXT NOT NULL,
    size_bytes INTEGER NOT NULL
  ) STRICT`,
];
