import {deleteMapBook} from '@/features/notebook/mapBooks';
import {updateMarker} from '@/features/notebook/markers';

import {buildMarkerFields} from '../../test/fields';
import {openTestNotebook} from '../../test/openTestNotebook';
import {seedMapBook, seedMarker} from '../../test/seed';
import {listTags} from './tagRepository';

it('counts "Food" and "food" in different maps as one tag', async () => {
  const {services, database, mapId} = await openTestNotebook();
  const otherMap = await seedMapBook(services);
  await seedMarker(services, mapId, {tags: ['art', 'Food']});
  await seedMarker(services, otherMap.id, {tags: ['food']});

  expect(await listTags(database)).toEqual([
    {name: 'food', displayName: 'Food', useCount: 2},
    {name: 'art', displayName: 'art', useCount: 1},
  ]);
});

it('gives a marker the spelling that is already in use', async () => {
  const {services, mapId} = await openTestNotebook();
  await seedMarker(services, mapId, {tags: ['Еда']});

  const marker = await seedMarker(services, mapId, {tags: ['ЕДА']});

  expect(marker.tags).toEqual(['Еда']);
});

it('changes the spelling of a tag that only the edited marker uses', async () => {
  const {services, notebook, database, mapId} = await openTestNotebook();
  const marker = await seedMarker(services, mapId, {tags: ['wifi']});

  await updateMarker(notebook, marker.id, buildMarkerFields({tags: ['WiFi']}));

  expect(await listTags(database)).toMatchObject([{displayName: 'WiFi'}]);
});

it('removes the tags that only a deleted map used', async () => {
  const {services, notebook, database, mapId} = await openTestNotebook();
  const otherMap = await seedMapBook(services);
  await seedMarker(services, mapId, {tags: ['art', 'food']});
  await seedMarker(services, otherMap.id, {tags: ['food']});

  await deleteMapBook(notebook, mapId);

  expect(await listTags(database)).toMatchObject([{name: 'food', useCount: 1}]);
});
