import {createMarker} from '@/features/notebook/markers';
import {NotFoundError, StorageFullError} from '@/models/errors';

import {writeFakeImage} from '../../../test/fakes/FakeImageResizer';
import {buildMarkerFields} from '../../../test/fields';
import {openTestNotebook} from '../../../test/openTestNotebook';
import {
  listImageFiles,
  seedMarker,
  seedOrphanFile,
  simulateFullDatabase,
} from '../../../test/seed';
import {getImagePath} from './imagePaths';

async function openDraft() {
  const context = await openTestNotebook();
  return {
    ...context,
    draft: context.imageStore.createDraft(),
    sourcePath: writeFakeImage(context.services.files),
    resizeToJpeg: jest.spyOn(context.services.imageResizer, 'resizeToJpeg'),
  };
}

describe('importImage', () => {
  it('resizes to 2048 pixels at quality 0.8', async () => {
    const {draft, sourcePath, resizeToJpeg} = await openDraft();

    await draft.importImage(sourcePath);

    expect(resizeToJpeg).toHaveBeenCalledWith(sourcePath, {
      maxEdgePixels: 2048,
      quality: 0.8,
    });
  });

  it('describes the stored file', async () => {
    const {
      services: {files},
      draft,
      sourcePath,
    } = await openDraft();

    const image = await draft.importImage(sourcePath);

    expect(image).toEqual({
      relativePath: expect.stringMatching(/^images\/[\da-f-]{36}\.jpg$/),
      width: 2048,
      height: 1536,
      sizeBytes: 44,
      sha256: await files.computeSha256(
        getImagePath(files, image.relativePath),
      ),
    });
  });

  it('does not resize when free space is low', async () => {
    const {services, draft, sourcePath, resizeToJpeg} = await openDraft();
    services.files.freeSpaceBytes = 1_000_000;

    await expect(draft.importImage(sourcePath)).rejects.toBeInstanceOf(
      StorageFullError,
    );
    expect(resizeToJpeg).not.toHaveBeenCalled();
  });

  it('rejects with StorageFullError after ENOSPC', async () => {
    const {draft, sourcePath, resizeToJpeg} = await openDraft();
    resizeToJpeg.mockRejectedValue(new Error('write failed: ENOSPC'));

    await expect(draft.importImage(sourcePath)).rejects.toBeInstanceOf(
      StorageFullError,
    );
  });

  it('resizes one image at a time', async () => {
    const {draft, sourcePath, resizeToJpeg} = await openDraft();
    resizeToJpeg.mockReturnValue(new Promise(() => {}));

    draft.importImage(sourcePath);
    draft.importImage(sourcePath);
    await new Promise<void>(resolve => setImmediate(resolve));

    expect(resizeToJpeg).toHaveBeenCalledTimes(1);
  });

  it('continues after an image that fails', async () => {
    const {draft, sourcePath} = await openDraft();

    const results = await Promise.allSettled([
      draft.importImage(`${sourcePath}.missing`),
      draft.importImage(sourcePath),
    ]);

    expect(results).toMatchObject([
      {status: 'rejected'},
      {status: 'fulfilled'},
    ]);
  });
});

describe('releasing a draft', () => {
  it('leaves no file of a finished, running or queued import', async () => {
    const {services, draft, sourcePath} = await openDraft();
    const imports = [1, 2, 3].map(() => draft.importImage(sourcePath));
    await imports[0];

    await Promise.allSettled([draft.release(), ...imports]);

    expect(await listImageFiles(services)).toEqual([]);
  });

  it('keeps the file of a save in progress', async () => {
    const {services, notebook, mapId, draft, sourcePath} = await openDraft();
    const image = await draft.importImage(sourcePath);

    await Promise.all([
      createMarker(notebook, mapId, buildMarkerFields({images: [image]})),
      draft.release(),
    ]);

    expect(await listImageFiles(services)).toEqual([image.relativePath]);
  });
});

describe('removeUnreferencedFiles', () => {
  it('removes only the files that no row refers to', async () => {
    const {services, imageStore, mapId} = await openTestNotebook();
    const marker = await seedMarker(services, mapId, {imageCount: 1});
    await seedOrphanFile(services);

    await imageStore.removeUnreferencedFiles();

    expect(await listImageFiles(services)).toEqual([marker.coverImagePath]);
  });

  it('keeps the file of a draft whose save failed', async () => {
    const {services, notebook, imageStore, mapId, draft, sourcePath} =
      await openDraft();
    const image = await draft.importImage(sourcePath);
    simulateFullDatabase(services);
    await expect(
      createMarker(notebook, mapId, buildMarkerFields({images: [image]})),
    ).rejects.toThrow();

    await imageStore.removeUnreferencedFiles();

    expect(await listImageFiles(services)).toEqual([image.relativePath]);
  });

  it('keeps a file that passes from a draft to a row during the removal', async () => {
    const {services, notebook, database, imageStore, mapId, draft, sourcePath} =
      await openDraft();
    const image = await draft.importImage(sourcePath);
    const {selectRows} = database;
    jest
      .spyOn(database, 'selectRows')
      .mockImplementationOnce(async (sql, parameters) => {
        const staleRows = await selectRows(sql, parameters);
        const save = createMarker(
          notebook,
          mapId,
          buildMarkerFields({images: [image]}),
        );
        draft.release();
        await save;
        return staleRows;
      });

    await imageStore.removeUnreferencedFiles();

    expect(await listImageFiles(services)).toEqual([image.relativePath]);
  });

  it('checks at most 500 paths in one query', async () => {
    const {database, imageStore} = await openTestNotebook();
    const paths = Array.from({length: 501}, (_, index) => `images/${index}`);
    const selectRows = jest.spyOn(database, 'selectRows');

    await imageStore.removeUnreferencedFiles(paths);

    expect(selectRows).toHaveBeenCalledTimes(2);
  });

  it('logs a file that it cannot delete and continues', async () => {
    const {services, imageStore} = await openTestNotebook();
    await seedOrphanFile(services);
    await seedOrphanFile(services);
    jest
      .spyOn(services.files, 'deletePath')
      .mockRejectedValueOnce(new Error('EIO'));
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await imageStore.removeUnreferencedFiles();

    expect(warn).toHaveBeenCalledTimes(1);
    expect(await listImageFiles(services)).toHaveLength(1);
  });
});

it('rejects the URI of a missing image file', async () => {
  const {imageStore} = await openTestNotebook();

  await expect(
    imageStore.getImageUri('images/missing.jpg'),
  ).rejects.toBeInstanceOf(NotFoundError);
});
