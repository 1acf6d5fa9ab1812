import {openAsync} from '@op-engineering/op-sqlite';

import type {DatabaseService, SqlRow} from '@/services/DatabaseService';

const DATABASE_FILE_NAME = 'pinfolio.sqlite';

export function createDatabaseService(): DatabaseService {
  return {
    async openConnection() {
      const database = await openAsync({name: DATABASE_FILE_NAME});
      return {
        async execute(sql, parameters) {
          const {rows} = await database.execute(sql, parameters);
          // The schema has no BLOB column, and SQLite returns no booleans.
          return rows as SqlRow[];
        },
        close: () => database.closeAsync(),
      };
    },
  };
}
