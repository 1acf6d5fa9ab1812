import {openTestNotebook} from '../../test/openTestNotebook';
import type {DatabaseReader} from './database';
import {filterUnreferencedPaths} from './imageRepository';
import {listMapBooks} from './mapBookRepository';
import {listMarkerCoordinates, listMarkers} from './markerRepository';

async function getQueryPlan(
  runQuery: (reader: DatabaseReader) => Promise<unknown>,
) {
  const {database} = await openTestNotebook();
  const selectRows = jest.fn().mockResolvedValue([]);
  await runQuery({selectRows});
  const [sql, parameters] = selectRows.mock.calls[0];
  const steps = await database.selectRows<{detail: string}>(
    `EXPLAIN QUERY PLAN ${sql}`,
    parameters,
  );
  return steps.map(step => step.detail).join('\n');
}

it('counts markers without reading their table', async () => {
  expect(await getQueryPlan(listMapBooks)).toContain(
    'SEARCH markers USING COVERING INDEX',
  );
});

it('lists coordinates without reading the markers table', async () => {
  const plan = await getQueryPlan(reader =>
    listMarkerCoordinates(reader, 'id'),
  );

  expect(plan).toContain('SEARCH markers USING COVERING INDEX');
});

it('lists the markers of a map without a full scan', async () => {
  expect(await getQueryPlan(reader => listMarkers(reader, 'id'))).not.toContain(
    'SCAN',
  );
});

it.each(['marker_images', 'deleted_marker_images', 'marker_draft_images'])(
  'looks up file references in %s by index',
  async table => {
    const plan = await getQueryPlan(reader =>
      filterUnreferencedPaths(reader, ['path']),
    );

    expect(plan).toContain(`SEARCH ${table} USING COVERING INDEX`);
  },
);
