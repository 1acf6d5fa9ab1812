import {openAsync} from '@op-engineering/op-sqlite';

import type {DatabaseService, SqlRow} from '@/services/DatabaseService';

import {trackOperation} from '../pendingOperations';
import type {SettingsGetter} from '../previewSettings';
import {simulateFault} from './simulateFault';

const READ_PATTERN = /^\s*(SELECT|WITH)\b/i;
const WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE)\b/i;
const GROWTH_PATTERN = /^\s*(INSERT|UPDATE)\b/i;

async function simulateStatementFaults(
  getSettings: SettingsGetter,
  sql: string,
) {
  const {faultSqlPattern, isStorageFull} = getSettings();
  if (!new RegExp(faultSqlPattern, 'i').test(sql)) {
    return;
  }
  if (isStorageFull && GROWTH_PATTERN.test(sql)) {
    throw new Error('SQLITE_FULL: database or disk is full');
  }
  if (READ_PATTERN.test(sql)) {
    await simulateFault(getSettings, 'databaseReads');
  } else if (WRITE_PATTERN.test(sql)) {
    await simulateFault(getSettings, 'databaseWrites');
  }
}

/** The database is in OPFS, and only one tab at a time can open it. */
export function createBrowserDatabaseService(
  getSettings: SettingsGetter,
): DatabaseService {
  return {
    async openConnection() {
      await simulateFault(getSettings, 'databaseOpen');
      const database = await trackOperation(
        openAsync({name: 'pinfolio.sqlite'}),
      );
      return {
        async execute(sql, parameters) {
          await simulateStatementFaults(getSettings, sql);
          const {rows} = await trackOperation(
            database.execute(sql, parameters),
          );
          return rows as SqlRow[];
        },
        close: () => database.closeAsync(),
      };
    },
  };
}
