export const CREATE_ACCOUNT = [
  `CREATE TABLE account (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    user_id TEXT NOT NULL UNIQUE,
    email TEXT NOT NULL,
    signed_in_at TEXT NOT NULL
  ) STRICT`,
];
