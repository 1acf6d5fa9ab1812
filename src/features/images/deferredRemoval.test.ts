import {updateMarker} from '@/features/notebook/markers';

import {openTestNotebook} from '../../../test/openTestNotebook';
import {listImageFiles, seedMarker} from '../../../test/seed';

async function openNotebookWithImage() {
  const {services, notebook, imageStore, mapId} = await openTestNotebook();
  const marker = await seedMarker(services, mapId, {imageCount: 1});
  async function removeImage() {
    await updateMarker(notebook, marker.id, {...marker, images: []});
    await imageStore.removeUnreferencedFiles();
  }
  return {services, imageStore, removeImage};
}

it('keeps a file until the last of several deferrals ends', async () => {
  const {services, imageStore, removeImage} = await openNotebookWithImage();

  const imageFiles = await imageStore.runWithRemovalDeferred(async () => {
    await imageStore.runWithRemovalDeferred(removeImage);
    await imageStore.removeUnreferencedFiles();
    return listImageFiles(services);
  });

  expect(imageFiles).toHaveLength(1);
});

it('removes the file after the callback resolves', async () => {
  const {services, imageStore, removeImage} = await openNotebookWithImage();

  await imageStore.runWithRemovalDeferred(removeImage);

  await imageStore.close();
  expect(await listImageFiles(services)).toEqual([]);
});

it('removes the file after the callback rejects', async () => {
  const {services, imageStore, removeImage} = await openNotebookWithImage();

  const run = imageStore.runWithRemovalDeferred(async () => {
    await removeImage();
    throw new Error('Upload failed');
  });

  await expect(run).rejects.toThrow('Upload failed');
  await imageStore.close();
  expect(await listImageFiles(services)).toEqual([]);
});
