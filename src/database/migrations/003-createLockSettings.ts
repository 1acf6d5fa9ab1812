export const CREATE_LOCK_SETTINGS = [
  `CREATE TABLE lock_settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    enabled INTEGER NOT NULL DEFAULT 0 CHECK (enabled IN (0, 1)),
    biometrics_enabled INTEGER NOT NULL DEFAULT 0
      CHECK (biometrics_enabled IN (0, enabled)),
    failed_attempts INTEGER NOT NULL DEFAULT 0 CHECK (failed_attempts >= 0)
  ) STRICT`,
  'INSERT INTO lock_settings (id) VALUES (1)',
];
