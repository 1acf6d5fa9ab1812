import * as fc from 'fast-check';
import {readFileSync} from 'node:fs';

import {exportCsv} from '@/features/export/exportCsv';

import {
  type FakeServices,
  createFakeServices,
} from '../../../test/fakes/createFakeServices';
import {
  mapBookArbitrary,
  markerArbitrary,
} from '../../../test/fixtures/import/arbitraries';
import {
  readMapBooks,
  readMarkers,
  runWithNotebook,
  seedMapBook,
  seedMarker,
} from '../../../test/seed';
import {importDocument} from '../../../test/transfer';

const notebookArbitrary = fc.uniqueArray(
  fc.record({
    mapBook: mapBookArbitrary,
    markers: fc.uniqueArray(markerArbitrary, {
      minLength: 1,
      maxLength: 10,
      selector: ({title}) => title,
    }),
  }),
  {minLength: 1, maxLength: 3, selector: ({mapBook}) => mapBook.name},
);

/** Returns the fields that the CSV holds, keyed by map name and title. */
async function readExportedFields(services: FakeServices) {
  const fieldsByKey = new Map();
  for (const {id, name} of await readMapBooks(services)) {
    for (const marker of await readMarkers(services, id)) {
      const {title, note, phone, website, latitude, longitude, tags, iconId} =
        marker;
      fieldsByKey.set(`${name}\n${title}`, {
        note,
        phone,
        website,
        latitude,
        longitude,
        tags,
        iconId,
      });
    }
  }
  return fieldsByKey;
}

it('imports every column of an exported CSV but the image count', async () => {
  await fc.assert(
    fc.asyncProperty(notebookArbitrary, async maps => {
      const sender = createFakeServices();
      const receiver = createFakeServices();
      for (const {mapBook, markers} of maps) {
        const {id} = await seedMapBook(sender, mapBook);
        for (const marker of markers) {
          await seedMarker(sender, id, marker);
        }
      }

      const {path} = await runWithNotebook(sender, notebook =>
        exportCsv(notebook, sender.files),
      );
      await importDocument(receiver, readFileSync(path));

      expect(await readExportedFields(receiver)).toEqual(
        await readExportedFields(sender),
      );
    }),
    {seed: 6, numRuns: 20},
  );
});
