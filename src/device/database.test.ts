import {type DB, openAsync} from '@op-engineering/op-sqlite';

import {createDatabaseService} from './database';

jest.mock('@op-engineering/op-sqlite', () => ({openAsync: jest.fn()}));

function openConnection(database: Partial<DB>) {
  jest.mocked(openAsync).mockResolvedValue(database as DB);
  return createDatabaseService().openConnection();
}

it('opens pinfolio.sqlite in the default directory', async () => {
  await openConnection({});

  expect(openAsync).toHaveBeenCalledWith({name: 'pinfolio.sqlite'});
});

it('resolves with the rows of a parameterized statement', async () => {
  const execute = jest
    .fn()
    .mockResolvedValue({rowsAffected: 0, rows: [{id: 7}]});
  const connection = await openConnection({execute});

  const rows = await connection.execute('SELECT ? AS id', [7]);

  expect(execute).toHaveBeenCalledWith('SELECT ? AS id', [7]);
  expect(rows).toEqual([{id: 7}]);
});

it('closes the native connection', async () => {
  const closeAsync = jest.fn().mockResolvedValue(undefined);
  const connection = await openConnection({closeAsync});

  await connection.close();

  expect(closeAsync).toHaveBeenCalledTimes(1);
});
