import {waitFor} from '@testing-library/react-native';

import {deleteMarkers} from '@/features/notebook/markers';
import {purgeDeletedItems} from '@/features/notebook/recentlyDeleted';

import {
  readFakeImage,
  writeFakeImage,
} from '../../../test/fakes/FakeImageResizer';
import {openTestNotebook} from '../../../test/openTestNotebook';
import {seedMarker} from '../../../test/seed';

async function openNotebookWithImages() {
  const context = await openTestNotebook();
  const marker = await seedMarker(context.services, context.mapId, {
    imageCount: 5,
  });
  return {
    ...context,
    marker,
    relativePath: marker.coverImagePath!,
    resizeToJpeg: jest.spyOn(context.services.imageResizer, 'resizeToJpeg'),
  };
}

it.each([
  [
    {width: 4032, height: 3024},
    {width: 427, height: 320},
  ],
  [
    {width: 1080, height: 1920},
    {width: 320, height: 569},
  ],
  [
    {width: 8000, height: 1000},
    {width: 960, height: 120},
  ],
  [
    {width: 200, height: 100},
    {width: 200, height: 100},
  ],
])('gives an image of %j a thumbnail of %j', async (size, expectedSize) => {
  const {services, imageStore} = await openTestNotebook();
  const image = await imageStore
    .createDraft()
    .importImage(writeFakeImage(services.files, size));

  const uri = await imageStore.getThumbnailUri(image.relativePath);

  expect(readFakeImage(uri)).toMatchObject(expectedSize);
});

it('resizes once for concurrent and repeated requests', async () => {
  const {imageStore, relativePath, resizeToJpeg} =
    await openNotebookWithImages();

  await Promise.all([
    imageStore.getThumbnailUri(relativePath),
    imageStore.getThumbnailUri(relativePath),
  ]);
  await imageStore.getThumbnailUri(relativePath);

  expect(resizeToJpeg).toHaveBeenCalledTimes(1);
});

it('runs at most two resizes at a time', async () => {
  const {imageStore, marker, resizeToJpeg} = await openNotebookWithImages();
  resizeToJpeg.mockReturnValue(new Promise(() => {}));

  marker.images.forEach(image =>
    imageStore.getThumbnailUri(image.relativePath),
  );
  await new Promise<void>(resolve => setImmediate(resolve));

  expect(resizeToJpeg).toHaveBeenCalledTimes(2);
});

it('regenerates a thumbnail after the cache directory is emptied', async () => {
  const {services, imageStore, relativePath} = await openNotebookWithImages();
  await imageStore.getThumbnailUri(relativePath);
  await services.files.deletePath(services.files.cacheDirectory);

  const uri = await imageStore.getThumbnailUri(relativePath);

  expect(readFakeImage(uri).label).toBe('image 1');
});

it('does not cache a failure', async () => {
  const {imageStore, relativePath, resizeToJpeg} =
    await openNotebookWithImages();
  resizeToJpeg.mockRejectedValueOnce(new Error('out of memory'));
  await expect(imageStore.getThumbnailUri(relativePath)).rejects.toThrow();

  const uri = await imageStore.getThumbnailUri(relativePath);

  expect(readFakeImage(uri).label).toBe('image 1');
});

it('removes a thumbnail with its image', async () => {
  const {notebook, imageStore, marker, relativePath} =
    await openNotebookWithImages();
  const uri = await imageStore.getThumbnailUri(relativePath);
  await deleteMarkers(notebook, [marker.id]);

  await purgeDeletedItems(notebook, [marker.id]);

  await waitFor(() => expect(() => readFakeImage(uri)).toThrow('ENOENT'));
});
