import {listMarkers} from '@/database/markerRepository';
import {listTags} from '@/database/tagRepository';
import {NotFoundError} from '@/models/errors';

import {openTestNotebook} from '../../../test/openTestNotebook';
import {seedMapBook, seedMarker} from '../../../test/seed';
import {searchNotebook} from './search';
import {renameTag} from './tags';

it.each([
  ['Meals', 'meals'],
  ['FOOD', 'food'],
])('renames a tag to %j in every map', async (displayName, name) => {
  const {services, notebook, database, mapId} = await openTestNotebook();
  const {id: otherMapId} = await seedMapBook(services);
  await seedMarker(services, mapId, {tags: ['food']});
  await seedMarker(services, otherMapId, {tags: ['food']});

  await renameTag(notebook, {tagName: 'food', displayName});

  expect(await listTags(database)).toEqual([{name, displayName, useCount: 2}]);
});

it('merges into an existing tag without duplicates', async () => {
  const {services, notebook, database, mapId} = await openTestNotebook();
  await seedMarker(services, mapId, {tags: ['food', 'work']});
  await seedMarker(services, mapId, {tags: ['meals', 'food']});

  await renameTag(notebook, {tagName: 'food', displayName: 'meals'});

  expect(await listMarkers(database, mapId)).toMatchObject([
    {tags: ['meals']},
    {tags: ['meals', 'work']},
  ]);
});

it('makes the new name searchable', async () => {
  const {services, notebook, database, mapId} = await openTestNotebook();
  await seedMarker(services, mapId, {tags: ['food']});

  await renameTag(notebook, {tagName: 'food', displayName: 'Pâté'});

  expect((await searchNotebook(database, 'pate')).markerCount).toBe(1);
});

it('rejects a tag that does not exist', async () => {
  const {notebook} = await openTestNotebook();

  await expect(
    renameTag(notebook, {tagName: 'food', displayName: 'meals'}),
  ).rejects.toBeInstanceOf(NotFoundError);
});
