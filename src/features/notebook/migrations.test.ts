import {insertMapBookRow} from '@/database/mapBookRepository';
import {findMarker, insertMarkerRows} from '@/database/markerRepository';
import {MIGRATIONS} from '@/database/migrations';
import {openDatabase} from '@/database/openDatabase';

import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {buildMapBookFields, buildMarkerFields} from '../../../test/fields';
import {runWithNotebook} from '../../../test/seed';
import {deleteMarkers} from './markers';
import {restoreMarkers} from './recentlyDeleted';

it.each([1, 5, 6])(
  'deletes and restores a marker written at user_version %i',
  async version => {
    const services = createFakeServices();
    const fields = buildMarkerFields({tags: ['food']});
    const timestamp = '2026-01-01T00:00:00.000Z';
    const database = await openDatabase(
      services.database,
      MIGRATIONS.slice(0, version),
    );
    const markerId = await database.runTransaction(async transaction => {
      const {id} = await insertMapBookRow(
        transaction,
        buildMapBookFields(),
        timestamp,
      );
      return insertMarkerRows(transaction, id, fields, timestamp);
    });
    await database.close();

    const marker = await runWithNotebook(services, async notebook => {
      await deleteMarkers(notebook, [markerId]);
      await restoreMarkers(notebook, {markerIds: [markerId]});
      return findMarker(notebook.database, markerId);
    });

    expect(marker).toMatchObject(fields);
  },
);
