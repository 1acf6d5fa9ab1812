export const CREATE_ENTITLEMENT = [
  `CREATE TABLE entitlement (
    user_id TEXT PRIMARY KEY REFERENCES account (user_id) ON DELETE CASCADE,
    status TEXT NOT NULL,
    product_id TEXT,
    expires_at TEXT,
    last_checked_at TEXT NOT NULL
  ) STRICT`,
];
