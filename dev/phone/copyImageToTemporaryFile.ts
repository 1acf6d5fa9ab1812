import {CachesDirectoryPath, downloadFile} from '@dr.pogodin/react-native-fs';
import {Image} from 'react-native';
import {v4 as createUuid} from 'uuid';

import type {SampleImage} from '../sampleData/images';

/** A debug build has no bundled assets, so the image is downloaded from Metro. */
export async function copyImageToTemporaryFile(
  image: SampleImage,
): Promise<string> {
  const fromUrl = Image.resolveAssetSource(Number(image))?.uri;
  if (fromUrl === undefined) {
    throw new Error(`Asset id ${image} is not registered`);
  }
  const toFile = `${CachesDirectoryPath}/${createUuid()}.jpg`;
  const {statusCode} = await downloadFile({fromUrl, toFile}).promise;
  if (statusCode !== 200) {
    throw new Error(`GET ${fromUrl} returned status ${statusCode}`);
  }
  return toFile;
}
