import {parse} from 'csv-parse/sync';
import {readFileSync} from 'node:fs';

import {StorageFullError} from '@/models/errors';

import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {runWithNotebook, seedMapBook, seedMarker} from '../../../test/seed';
import {exportCsv} from './exportCsv';

type SeededFields = Parameters<typeof seedMarker>[2];

async function exportMarker(fields: SeededFields, mapName = 'Tokyo coffee') {
  const services = createFakeServices();
  await seedMapBook(services, {name: 'Empty map'});
  const {id} = await seedMapBook(services, {name: mapName});
  await seedMarker(services, id, fields);
  const {path} = await runWithNotebook(services, notebook =>
    exportCsv(notebook, services.files),
  );
  return readFileSync(path, 'utf8');
}

async function exportAndParseRow(fields: SeededFields, mapName?: string) {
  return parse(await exportMarker(fields, mapName), {
    bom: true,
    columns: true,
  })[0];
}

it('writes a byte order mark, the header and a CRLF-terminated row', async () => {
  const csv = await exportMarker({
    note: 'Window seats',
    phone: '555 0142',
    website: 'https://example.org',
    tags: ['food', 'work'],
    iconId: 'coffee',
    imageCount: 2,
  });

  expect(csv).toBe(
    '\uFEFFmap,title,note,phone,website,latitude,longitude,tags,icon,image count\r\n' +
      'Tokyo coffee,Corner Roastery,Window seats,555 0142,https://example.org,35.68124,139.76713,"food;work",coffee,2\r\n',
  );
});

it.each(['He said "hi", twice', 'one\ntwo', '☕🗺️', '大地原点'])(
  'preserves %j for an independent reader',
  async note => {
    expect(await exportAndParseRow({note})).toMatchObject({note});
  },
);

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\tx', '\rx', '=1\n+1', "'=1"])(
  'puts an apostrophe before %j',
  async note => {
    expect(await exportAndParseRow({note})).toMatchObject({note: `'${note}`});
  },
);

it('protects every text column', async () => {
  const row = await exportAndParseRow(
    {title: '=title', phone: '+1-555-0100', tags: ['@tag']},
    '=map',
  );

  expect(row).toMatchObject({
    map: "'=map",
    title: "'=title",
    phone: "'+1-555-0100",
    tags: "'@tag",
  });
});

it('writes coordinates as plain decimals', async () => {
  const row = await exportAndParseRow({latitude: -33.8568, longitude: 5e-7});

  expect(row).toMatchObject({latitude: '-33.8568', longitude: '0.0000005'});
});

it('rejects with StorageFullError when the disk is full', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.files, 'writeText')
    .mockRejectedValue(new Error('ENOSPC: no space left on device'));

  const exporting = runWithNotebook(services, notebook =>
    exportCsv(notebook, services.files),
  );

  await expect(exporting).rejects.toThrow(StorageFullError);
});
