import {render, screen, waitFor} from '@testing-library/react-native';
import {useEffect} from 'react';

import {writeFakeImage} from '../../test/fakes/FakeImageResizer';
import {createFakeServices} from '../../test/fakes/createFakeServices';
import {createDataProviders, renderDataHook} from '../../test/renderDataHook';
import {listImageFiles, seedMapBook, seedMarker} from '../../test/seed';
import {useFullImageSource, useImageDraft, useThumbnailSource} from './images';

describe.each([
  ['useThumbnailSource', useThumbnailSource, '/cache/thumbnails/'],
  ['useFullImageSource', useFullImageSource, '/documents/'],
])('%s', (_name, useSource, directory) => {
  it(`returns a URI in ${directory}`, async () => {
    const services = createFakeServices();
    const mapBook = await seedMapBook(services);
    const {coverImagePath} = await seedMarker(services, mapBook.id, {
      imageCount: 1,
    });

    const {result} = await renderDataHook(services, () =>
      useSource(coverImagePath!),
    );

    await waitFor(() =>
      expect(result.current).toEqual({
        status: 'ready',
        uri: expect.stringContaining(directory + coverImagePath),
      }),
    );
  });

  it('reports a missing file as unavailable', async () => {
    const {result} = await renderDataHook(createFakeServices(), () =>
      useSource('images/missing.jpg'),
    );

    await waitFor(() =>
      expect(result.current).toEqual({status: 'unavailable'}),
    );
  });
});

function ImageImporter({sourcePath}: {sourcePath: string}) {
  const {importImage} = useImageDraft();
  useEffect(() => {
    importImage(sourcePath);
  }, [importImage, sourcePath]);
  return null;
}

it('removes an unsaved image when its component unmounts', async () => {
  const services = createFakeServices();
  await render(<ImageImporter sourcePath={writeFakeImage(services.files)} />, {
    wrapper: createDataProviders(services),
  });
  await waitFor(async () =>
    expect(await listImageFiles(services)).toHaveLength(1),
  );

  await screen.rerender(<></>);

  await waitFor(async () => expect(await listImageFiles(services)).toEqual([]));
});
