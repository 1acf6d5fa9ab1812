import {listMapBooks} from '@/database/mapBookRepository';
import {listMarkers} from '@/database/markerRepository';
import {openDatabase} from '@/database/openDatabase';

import {writeFakeImage} from '../../test/fakes/FakeImageResizer';
import {
  type FakeServices,
  createFakeServices,
} from '../../test/fakes/createFakeServices';
import {LONGEST_MAP_NAME} from './extremes/names';
import {type SampleSet, loadSampleData} from './loadSampleData';

async function loadAndRead(services: FakeServices, sampleSet: SampleSet) {
  await loadSampleData(services, sampleSet, async () =>
    writeFakeImage(services.files),
  );
  const database = await openDatabase(services.database);
  const mapBooks = await listMapBooks(database);
  const firstMapMarkers = await listMarkers(database, mapBooks[0]?.id ?? '');
  await database.close();
  return {mapBooks, firstMapMarkers};
}

describe('loadSampleData', () => {
  it('dates the everyday maps relative to the clock', async () => {
    const {mapBooks} = await loadAndRead(createFakeServices(), 'everyday');

    expect(mapBooks).toMatchObject([
      {name: 'Chicago coffee', updatedAt: '2026-05-01T10:00:00.000Z'},
      {name: 'Lisbon in May', updatedAt: '2026-04-30T10:00:00.000Z'},
      {name: 'Weekend hikes', updatedAt: '2026-04-28T12:00:00.000Z'},
      {name: 'Client offices', updatedAt: '2026-04-22T12:00:00.000Z'},
      {name: 'Date nights', updatedAt: '2026-04-08T12:00:00.000Z'},
    ]);
  });

  it('stores the first marker of a data file as the newest', async () => {
    const {firstMapMarkers} = await loadAndRead(
      createFakeServices(),
      'everyday',
    );

    expect(firstMapMarkers[0]).toMatchObject({
      title: 'Corner Roastery',
      tags: ['espresso', 'quiet', 'wifi', 'breakfast'],
      imageCount: 4,
    });
  });

  it('reaches the map, marker and image limits with the extremes set', async () => {
    const {mapBooks, firstMapMarkers} = await loadAndRead(
      createFakeServices(),
      'extremes',
    );

    expect(mapBooks).toHaveLength(100);
    expect(mapBooks[0]).toMatchObject({
      name: LONGEST_MAP_NAME,
      markerCount: 100,
    });
    expect(firstMapMarkers[0]?.imageCount).toBe(100);
  });

  it('reaches the title, note and tag limits with the extremes set', async () => {
    const {firstMapMarkers} = await loadAndRead(
      createFakeServices(),
      'extremes',
    );

    expect(firstMapMarkers[0]?.title).toHaveLength(100);
    expect(firstMapMarkers[0]?.note).toHaveLength(5000);
    expect(firstMapMarkers[0]?.tags).toHaveLength(20);
  });

  it('keeps existing maps and stops at 100', async () => {
    const services = createFakeServices();
    const existing = await loadAndRead(services, 'everyday');

    const {mapBooks} = await loadAndRead(services, 'extremes');

    expect(mapBooks).toHaveLength(100);
    expect(mapBooks).toEqual(expect.arrayContaining(existing.mapBooks));
  });

  it('deletes its temporary files', async () => {
    const services = createFakeServices();
    const {files} = services;

    await loadAndRead(services, 'everyday');

    expect(await files.listDirectory(files.cacheDirectory)).toEqual([]);
  });
});
