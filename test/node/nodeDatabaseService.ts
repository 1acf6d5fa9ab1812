import {DatabaseSync} from 'node:sqlite';

import type {DatabaseService, SqlRow} from '@/services/DatabaseService';

export function createNodeDatabaseService(path: string): DatabaseService {
  return {
    async openConnection() {
      // op-sqlite opens with foreign keys off, so the app must turn them on.
      const database = new DatabaseSync(path, {
        enableForeignKeyConstraints: false,
      });
      return {
        async execute(sql, parameters = []) {
          return database.prepare(sql).all(...parameters) as SqlRow[];
        },
        async close() {
          database.close();
        },
      };
    },
  };
}
