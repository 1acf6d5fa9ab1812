import pLimit from 'p-limit';

import {translateStorageError} from '@/models/errors';
import type {DatabaseConnection, SqlValue} from '@/services/DatabaseService';

/** SQLITE_MAX_VARIABLE_NUMBER. */
const MAX_PARAMETER_COUNT = 32766;

/** Follows a column name. Its one parameter is a JSON array of any length. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

export interface DatabaseReader {
  /** `Row` declares the columns that `sql` selects, and is not checked. */
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends DatabaseReader {
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
}

/** Runs reads and transactions one at a time, in the order of the calls. */
export interface Database extends DatabaseReader {
  /** `callback` must use its `transaction`: awaiting the Database deadlocks. */
  runTransaction<Result>(
    callback: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

export function createDatabase(connection: DatabaseConnection): Database {
  // A statement outside the queue would join whichever transaction is open.
  const enqueue = pLimit(1);

  const transaction: Transaction = {
    async selectRows<Row>(sql: string, parameters?: SqlValue[]) {
      return (await connection.execute(sql, parameters)) as Row[];
    },
    async execute(sql, parameters) {
      await connection.execute(sql, parameters);
    },
  };

  return {
    selectRows: <Row>(sql: string, parameters?: SqlValue[]) =>
      enqueue(() => transaction.selectRows<Row>(sql, parameters)),
    runTransaction: callback =>
      enqueue(() => runAtomically(transaction, callback)),
    close: () => enqueue(() => connection.close()),
  };
}

/** `sql` must select one row with a column named `count`. */
export async function selectCount(
  reader: DatabaseReader,
  sql: string,
  parameters?: SqlValue[],
): Promise<number> {
  const [row] = await reader.selectRows<{count: number}>(sql, parameters);
  return row?.count ?? 0;
}

/**
 * Appends a VALUES clause to `insertSql`, and inserts `rows` in as few
 * statements as possible, because each is an asynchronous native call.
 */
export async function insertRows(
  transaction: Transaction,
  insertSql: string,
  rows: readonly SqlValue[][],
): Promise<void> {
  const [firstRow] = rows;
  if (firstRow === undefined) {
    return;
  }
  const rowSql = `(${firstRow.map(() => '?').join()})`;
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / firstRow.length);
  for (let index = 0; index < rows.length; index += batchSize) {
    const batch = rows.slice(index, index + batchSize);
    await transaction.execute(
      `${insertSql} VALUES ${batch.map(() => rowSql).join()}`,
      batch.flat(),
    );
  }
}

async function runAtomically<Result>(
  transaction: Transaction,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  try {
    await transaction.execute('BEGIN IMMEDIATE');
    const result = await callback(transaction);
    await transaction.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or an I/O error, SQLite may have rolled back already.
    // ROLLBACK then fails, and that failure must not replace `error`.
    await Promise.allSettled([transaction.execute('ROLLBACK')]);
    throw translateStorageError(error);
  }
}
