import {execFileSync} from 'node:child_process';

import {exportGpx, exportKmz} from '@/features/export/exportMapBook';

import {createFakeServices} from '../fakes/createFakeServices';
import {runWithNotebook, seedMapBook, seedMarker} from '../seed';
import {buildControls} from '../transfer';

/** Exports a map of two markers, and returns the lines that GDAL's ogrinfo prints for it. */
async function readExportWithGdal(exportFile: typeof exportKmz) {
  const services = createFakeServices();
  const {id: mapId} = await seedMapBook(services, {name: 'Food & drink'});
  await seedMarker(services, mapId, {
    title: 'Café <Sol> & 月',
    note: 'Window seats',
    imageCount: 2,
  });
  await seedMarker(services, mapId, {
    title: 'Mercado',
    latitude: -33.4334,
    longitude: -70.6512,
  });
  const {path} = await runWithNotebook(services, notebook =>
    exportFile(notebook, services, mapId, buildControls()),
  );
  return execFileSync('ogrinfo', ['-ro', '-al', path], {encoding: 'utf8'})
    .split('\n')
    .map(line => line.trim());
}

describe.each([
  {format: 'KMZ', exportFile: exportKmz, titleField: 'Name', noteField: 'Note'},
  {format: 'GPX', exportFile: exportGpx, titleField: 'name', noteField: 'desc'},
])('ogrinfo on $format', ({exportFile, titleField, noteField}) => {
  it('reads one point for each marker', async () => {
    const lines = await readExportWithGdal(exportFile);

    expect(lines.filter(line => line.startsWith('POINT'))).toEqual([
      'POINT (139.76713 35.68124)',
      'POINT (-70.6512 -33.4334)',
    ]);
  });

  it('reads the title and the note', async () => {
    expect(await readExportWithGdal(exportFile)).toEqual(
      expect.arrayContaining([
        `${titleField} (String) = Café <Sol> & 月`,
        `${noteField} (String) = Window seats`,
      ]),
    );
  });
});
