import type {DatabaseService} from '@/services/DatabaseService';

import {createNodeDatabaseService} from '../node/nodeDatabaseService';

/** Real SQLite with fault injection. */
export interface FakeDatabase extends DatabaseService {
  path: string;
  /** While set, each statement that matches `pattern` rejects with `error`. */
  failure: {pattern: RegExp; error: Error} | null;
}

export function createFakeDatabase(path: string): FakeDatabase {
  const database: FakeDatabase = {
    path,
    failure: null,
    async openConnection() {
      const connection = await createNodeDatabaseService(path).openConnection();
      return {
        close: connection.close,
        async execute(sql, parameters) {
          if (database.failure?.pattern.test(sql)) {
            throw database.failure.error;
          }
          // Objects from node:sqlite belong to another realm than the test's,
          // which breaks `instanceof Error` and React Query's structural sharing.
          const rows = await connection
            .execute(sql, parameters)
            .catch(cause => {
              throw new Error(cause.message, {cause});
            });
          return Array.from(rows, row => ({...row}));
        },
      };
    },
  };
  return database;
}
