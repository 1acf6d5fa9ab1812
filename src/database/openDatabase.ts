import type {DatabaseService} from '@/services/DatabaseService';

import {type Database, createDatabase} from './database';
import {MIGRATIONS, type Migration} from './migrations';

const BUSY_TIMEOUT_MS = 5000;

/**
 * Opens the database and applies its pending migrations. On any failure it
 * closes the connection and rejects; it never deletes or recreates the file.
 */
export async function openDatabase(
  databaseService: DatabaseService,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<Database> {
  const connection = await databaseService.openConnection();
  try {
    // When Android recreates the activity, the previous connection may still be closing.
    await connection.execute(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
    const [versionRow] = await connection.execute('PRAGMA user_version');
    const version = Number(versionRow?.user_version);
    if (!Number.isInteger(version) || version > migrations.length) {
      throw new Error(
        `Unsupported user_version ${version}; maximum is ${migrations.length}`,
      );
    }
    // These pragmas cannot be changed inside a transaction.
    await connection.execute('PRAGMA foreign_keys = ON');
    await connection.execute('PRAGMA journal_mode = WAL');
    // Image files are deleted after a commit, so a power cut must not undo one.
    await connection.execute('PRAGMA synchronous = FULL');
    // A statement that changes over 64 KB otherwise needs a temporary file, and
    // an Android app may be unable to write to any of SQLite's default directories.
    await connection.execute('PRAGMA temp_store = MEMORY');

    const database = createDatabase(connection);
    for (const [index, migration] of migrations.entries()) {
      if (index >= version) {
        await applyMigration(database, migration, index + 1);
      }
    }
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

function applyMigration(
  database: Database,
  migration: Migration,
  version: number,
): Promise<void> {
  return database.runTransaction(async transaction => {
    for (const statement of migration) {
      await transaction.execute(statement);
    }
    // PRAGMA does not accept bound parameters.
    await transaction.execute(`PRAGMA user_version = ${version}`);
  });
}
