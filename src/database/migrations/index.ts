import {CREATE_NOTEBOOK} from './001-createNotebook';
import {CREATE_ACCOUNT} from './002-createAccount';
import {CREATE_LOCK_SETTINGS} from './003-createLockSettings';
import {CREATE_ENTITLEMENT} from './004-createEntitlement';
import {CREATE_BACKUPS} from './005-createBackups';
import {CREATE_RECENTLY_DELETED} from './006-createRecentlyDeleted';
import {CREATE_MARKER_DRAFT} from './007-createMarkerDraft';

/** SQL statements that run in one transaction. */
export type Migration = readonly string[];

/**
 * `PRAGMA user_version` counts the applied entries, so a released entry is
 * never edited, removed or reordered.
 */
export const MIGRATIONS: readonly Migration[] = [
  CREATE_NOTEBOOK,
  CREATE_ACCOUNT,
  CREATE_LOCK_SETTINGS,
  CREATE_ENTITLEMENT,
  CREATE_BACKUPS,
  CREATE_RECENTLY_DELETED,
  CREATE_MARKER_DRAFT,
];
