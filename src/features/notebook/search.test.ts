import * as fc from 'fast-check';

import {listMarkers} from '@/database/markerRepository';
import {filterMarkers} from '@/models/search';
import {mergeTags} from '@/models/tag';

import {buildMarkerFields} from '../../../test/fields';
import {openTestNotebook} from '../../../test/openTestNotebook';
import {seedMapBook, seedMarker, seedMarkers} from '../../../test/seed';
import {createMarker, updateMarker} from './markers';
import {searchNotebook} from './search';

it('finds maps by name and markers in every map', async () => {
  const {services, database, mapId} = await openTestNotebook();
  const {id: otherMapId} = await seedMapBook(services, {name: 'Lisbon'});
  await seedMarker(services, mapId, {note: 'Good COFFEE'});
  await seedMarker(services, otherMapId, {tags: ['Coffée']});
  await seedMarker(services, otherMapId);

  expect(await searchNotebook(database, 'coffee')).toMatchObject({
    mapBooks: [{name: 'Tokyo coffee'}],
    markers: [{mapName: 'Lisbon'}, {mapName: 'Tokyo coffee'}],
  });
});

it('ranks whole titles, title prefixes and other title matches before notes', async () => {
  const {services, database, mapId} = await openTestNotebook();
  const titles = ['Bar', 'Barber', 'Wine bar', 'Hotel'];
  for (const title of titles) {
    await seedMarker(services, mapId, {title, note: 'Has a bar'});
  }

  const {markers} = await searchNotebook(database, 'bar');

  expect(markers.map(marker => marker.title)).toEqual(titles);
});

it('returns 50 markers and the total count', async () => {
  const {services, database, mapId} = await openTestNotebook();
  await seedMarkers(services, mapId, 70);

  const {markers, markerCount} = await searchNotebook(database, 'marker');

  expect([markers.length, markerCount]).toEqual([50, 70]);
});

it.each([
  ['roastery', 0],
  ['bakery', 1],
])('after an edit, %j matches %i markers', async (searchText, markerCount) => {
  const {services, notebook, database, mapId} = await openTestNotebook();
  const marker = await seedMarker(services, mapId, {title: 'Roastery'});

  await updateMarker(notebook, marker.id, {...marker, title: 'Bakery'});

  expect(await searchNotebook(database, searchText)).toMatchObject({
    markerCount,
  });
});

it('finds nothing for blank text', async () => {
  const {services, database, mapId} = await openTestNotebook();
  await seedMarker(services, mapId);

  expect(await searchNotebook(database, ' ')).toMatchObject({
    mapBooks: [],
    markers: [],
  });
});

it('finds the same markers as the filter of a map', async () => {
  const {notebook, database, mapId} = await openTestNotebook();
  const unit = fc.constantFrom(..."aÉesßİi%_'’ ёеパハ😀");
  const text = fc.string({unit, minLength: 1});
  for (const [title, note, ...tags] of await fc.sample(
    fc.tuple(text, text, text, text),
    {seed: 1, numRuns: 40},
  )) {
    await createMarker(
      notebook,
      mapId,
      buildMarkerFields({title, note, tags: mergeTags([], tags)}),
    );
  }
  const allMarkers = await listMarkers(database, mapId);
  const searchTexts = fc
    .string({unit, maxLength: 3})
    .filter(searchText => searchText.trim() !== '');

  await fc.assert(
    fc.asyncProperty(searchTexts, async searchText => {
      const {markers} = await searchNotebook(database, searchText);

      const expected = filterMarkers(allMarkers, {searchText, tagNames: []});
      expect(markers.map(({id}) => id).sort()).toEqual(
        expected.map(({id}) => id).sort(),
      );
    }),
    {seed: 1},
  );
});
