import {StorageFullError} from '@/models/errors';

import {createFakeDatabase} from '../../test/fakes/FakeDatabase';
import type {Transaction} from './database';
import {openDatabase} from './openDatabase';

function openItemDatabase() {
  return openDatabase(createFakeDatabase(':memory:'), [
    ['CREATE TABLE items (name TEXT)'],
  ]);
}

async function insertAndThrow(transaction: Transaction) {
  await transaction.execute("INSERT INTO items VALUES ('uncommitted')");
  throw new Error('callback failed');
}

it('rolls back a transaction whose callback throws', async () => {
  const database = await openItemDatabase();

  await expect(database.runTransaction(insertAndThrow)).rejects.toThrow(
    'callback failed',
  );

  expect(await database.selectRows('SELECT * FROM items')).toEqual([]);
});

it('hides uncommitted rows from a concurrent read', async () => {
  const database = await openItemDatabase();
  let concurrentRead;

  await Promise.allSettled([
    database.runTransaction(async transaction => {
      await transaction.execute("INSERT INTO items VALUES ('uncommitted')");
      concurrentRead = database.selectRows('SELECT * FROM items');
      await insertAndThrow(transaction);
    }),
  ]);

  expect(await concurrentRead).toEqual([]);
});

it('commits a transaction that is queued behind a failed one', async () => {
  const database = await openItemDatabase();

  await Promise.allSettled([
    database.runTransaction(insertAndThrow),
    database.runTransaction(transaction =>
      transaction.execute("INSERT INTO items VALUES ('committed')"),
    ),
  ]);

  expect(await database.selectRows('SELECT * FROM items')).toEqual([
    {name: 'committed'},
  ]);
});

it('rejects with StorageFullError after SQLITE_FULL', async () => {
  const database = await openItemDatabase();
  await database.selectRows('PRAGMA max_page_count = 2');

  const write = database.runTransaction(transaction =>
    transaction.execute('INSERT INTO items VALUES (?)', ['a'.repeat(100_000)]),
  );

  await expect(write).rejects.toBeInstanceOf(StorageFullError);
});
