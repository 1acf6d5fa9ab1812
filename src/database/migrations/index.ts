import {CREATE_NOTEBOOK} from './001-createNotebook';

/** SQL statements that run in one transaction. */
export type Migration = readonly string[];

/**
 * `PRAGMA user_version` counts the applied entries, so a released entry is
 * never edited, removed or reordered.
 */
export const MIGRATIONS: readonly Migration[] = [CREATE_NOTEBOOK];
