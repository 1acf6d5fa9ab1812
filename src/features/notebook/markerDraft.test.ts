import {findMarkerDraft} from '@/database/markerDraftRepository';
import type {MarkerFormValues} from '@/models/markerForm';

import {
  readFakeImage,
  writeFakeImage,
} from '../../../test/fakes/FakeImageResizer';
import {buildMarkerFields} from '../../../test/fields';
import {openTestNotebook} from '../../../test/openTestNotebook';
import {
  listImageFiles,
  runWithNotebook,
  seedMapBook,
  seedMarker,
} from '../../../test/seed';
import {clearMarkerDraft, saveMarkerDraft} from './markerDraft';
import {createMarker, updateMarker} from './markers';
import {replaceNotebook} from './replaceNotebook';

const VALUES: MarkerFormValues = {
  title: '',
  note: 'Half a sentence 😀 ',
  phone: 'abc',
  website: '',
  coordinate: {latitude: 1.5, longitude: 2.5},
  iconId: 'pin',
  iconColour: '#1A6FE0',
  tags: ['food'],
  pendingTagText: 'wo',
  images: [],
};

/** Another Notebook saves the draft, so no ImageDraft of this one refers to its image. */
async function openNotebookWithDraft() {
  const context = await openTestNotebook();
  const {services, mapId} = context;
  const draft = await runWithNotebook(services, async notebook => {
    const image = await notebook.imageStore
      .createDraft()
      .importImage(writeFakeImage(services.files, {label: 'camera'}));
    const savedDraft = {target: {mapId}, values: {...VALUES, images: [image]}};
    await saveMarkerDraft(notebook, savedDraft);
    return savedDraft;
  });
  await context.imageStore.removeUnreferencedFiles();
  return {...context, draft};
}

it('returns the target and the unvalidated values after a launch', async () => {
  const {database, draft} = await openNotebookWithDraft();

  expect(await findMarkerDraft(database)).toEqual(draft);
});

it('makes a thumbnail of a draft image after a launch', async () => {
  const {imageStore, draft} = await openNotebookWithDraft();

  const uri = await imageStore.getThumbnailUri(
    draft.values.images[0]!.relativePath,
  );

  expect(readFakeImage(uri).label).toBe('camera');
});

it('removes the image files of a cleared draft', async () => {
  const {services, notebook, imageStore} = await openNotebookWithDraft();

  await clearMarkerDraft(notebook);

  await imageStore.close();
  expect(await listImageFiles(services)).toEqual([]);
});

it('replaces the draft with the marker that is created from it', async () => {
  const {services, notebook, database, imageStore, mapId, draft} =
    await openNotebookWithDraft();

  await createMarker(
    notebook,
    mapId,
    buildMarkerFields({images: draft.values.images}),
  );

  await imageStore.removeUnreferencedFiles();
  expect(await findMarkerDraft(database)).toBeNull();
  expect(await listImageFiles(services)).toHaveLength(1);
});

it('deletes the draft of an edit when that marker is saved', async () => {
  const {services, notebook, database, mapId} = await openTestNotebook();
  const marker = await seedMarker(services, mapId);
  await saveMarkerDraft(notebook, {
    target: {markerId: marker.id},
    values: VALUES,
  });

  await updateMarker(notebook, marker.id, marker);

  expect(await findMarkerDraft(database)).toBeNull();
});

it('keeps the draft when a marker is created in another map', async () => {
  const {services, notebook, database, draft} = await openNotebookWithDraft();
  const {id: otherMapId} = await seedMapBook(services);

  await createMarker(notebook, otherMapId, buildMarkerFields());

  expect(await findMarkerDraft(database)).toEqual(draft);
});

it('deletes the draft when the notebook is replaced', async () => {
  const {notebook, database} = await openNotebookWithDraft();

  await replaceNotebook(notebook, {mapBooks: [], markers: []});

  expect(await findMarkerDraft(database)).toBeNull();
});
