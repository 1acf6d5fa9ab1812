import {readFileSync, writeFileSync} from 'node:fs';

import {createFakeDatabase} from '../../test/fakes/FakeDatabase';
import {createTemporaryDirectory} from '../../test/node/temporaryDirectory';
import {openDatabase} from './openDatabase';

const CREATE_ITEMS = [
  'CREATE TABLE items (name TEXT)',
  "INSERT INTO items VALUES ('first')",
];
const ADD_SIZE = ['ALTER TABLE items ADD COLUMN size INTEGER DEFAULT 1'];

function createService() {
  return createFakeDatabase(`${createTemporaryDirectory()}/test.sqlite`);
}

it.each([
  ['foreign_keys', 1],
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['temp_store', 2],
  ['busy_timeout', 5000],
])('sets %s to %s', async (pragma, expectedValue) => {
  const database = await openDatabase(createService());

  const rows = await database.selectRows<object>(`PRAGMA ${pragma}`);

  expect(rows.flatMap(Object.values)).toEqual([expectedValue]);
});

it('applies only the pending migrations', async () => {
  const service = createService();
  await (await openDatabase(service, [CREATE_ITEMS])).close();

  const database = await openDatabase(service, [CREATE_ITEMS, ADD_SIZE]);

  expect(await database.selectRows('SELECT * FROM items')).toEqual([
    {name: 'first', size: 1},
  ]);
});

it('rolls back the whole of a failed migration', async () => {
  const service = createService();
  await expect(
    openDatabase(service, [CREATE_ITEMS, [...ADD_SIZE, 'INVALID']]),
  ).rejects.toThrow('syntax error');

  const database = await openDatabase(service, [CREATE_ITEMS]);

  expect(await database.selectRows('SELECT * FROM items')).toEqual([
    {name: 'first'},
  ]);
});

it('rejects a database from a newer version without changing it', async () => {
  const service = createService();
  await (await openDatabase(service, [CREATE_ITEMS, ADD_SIZE])).close();
  const originalContent = readFileSync(service.path, 'base64');

  await expect(openDatabase(service, [CREATE_ITEMS])).rejects.toThrow(
    'Unsupported user_version 2; maximum is 1',
  );

  expect(readFileSync(service.path, 'base64')).toBe(originalContent);
});

it('rejects a corrupt file without changing it', async () => {
  const service = createService();
  writeFileSync(service.path, 'corrupt'.repeat(100));

  await expect(openDatabase(service)).rejects.toThrow('not a database');

  expect(readFileSync(service.path, 'utf8')).toBe('corrupt'.repeat(100));
});
