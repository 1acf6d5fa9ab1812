import ImageResizer from '@bam.tech/react-native-image-resizer';

import {createImageResizerService} from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));

function resizeImage() {
  jest.mocked(ImageResizer.createResizedImage).mockResolvedValue({
    path: '/cache/b.JPEG',
    uri: 'file:///cache/b.JPEG',
    name: 'b.JPEG',
    size: 400_000,
    width: 2048,
    height: 1536,
  });
  return createImageResizerService().resizeToJpeg('/tmp/a 1.jpg', {
    maxEdgePixels: 2048,
    quality: 0.8,
  });
}

it('requests a JPEG of quality 80 without EXIF data or enlargement', async () => {
  await resizeImage();

  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///tmp/a%201.jpg',
    2048,
    2048,
    'JPEG',
    80,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
});

it('resolves with the path and dimensions of the output', async () => {
  await expect(resizeImage()).resolves.toEqual({
    path: '/cache/b.JPEG',
    width: 2048,
    height: 1536,
  });
});
