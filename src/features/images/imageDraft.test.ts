import {existsSync, readFileSync, writeFileSync} from 'node:fs';

import {openTestNotebook} from '../../../test/openTestNotebook';
import {listImageFiles} from '../../../test/seed';
import {getImagePath} from './imagePaths';

async function adoptStagedFile() {
  const {services, imageStore} = await openTestNotebook();
  const sourcePath = `${services.files.cacheDirectory}/staged.jpg`;
  writeFileSync(sourcePath, 'abc');
  const draft = imageStore.createDraft();
  const image = await draft.adoptImage(sourcePath, {width: 4, height: 3});
  return {services, draft, image, sourcePath};
}

it('moves an adopted file without changing its bytes', async () => {
  const {services, image, sourcePath} = await adoptStagedFile();

  const imagePath = getImagePath(services.files, image.relativePath);
  expect(readFileSync(imagePath, 'utf8')).toBe('abc');
  expect(existsSync(sourcePath)).toBe(false);
});

it('measures and hashes an adopted file', async () => {
  const {image} = await adoptStagedFile();

  expect(image).toMatchObject({
    width: 4,
    height: 3,
    sizeBytes: 3,
    sha256: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  });
});

it('removes an adopted file that is released without a row', async () => {
  const {services, draft} = await adoptStagedFile();

  await draft.release();

  expect(await listImageFiles(services)).toEqual([]);
});
