import {strToU8, zipSync} from 'fflate';
import {readdirSync, writeFileSync} from 'node:fs';

import {createNodeFileService} from './nodeFileService';
import {createNodeZipService} from './nodeZipService';
import {createTemporaryDirectory} from './temporaryDirectory';

const CONTENT = strToU8('content');

function setUpZip() {
  const files = createNodeFileService(createTemporaryDirectory());
  return {
    zip: createNodeZipService(files),
    directory: files.documentDirectory,
    archivePath: `${files.cacheDirectory}/a.zip`,
  };
}

it('archives the contents of a directory', async () => {
  const {zip, directory, archivePath} = setUpZip();
  writeFileSync(`${directory}/data.json`, '{}');

  await zip.createArchive(directory, archivePath);

  expect(await zip.listEntries(archivePath)).toEqual([
    {path: 'data.json', sizeBytes: 2, isDirectory: false},
  ]);
});

it('extracts only the tree of a selected directory', async () => {
  const {zip, directory, archivePath} = setUpZip();
  writeFileSync(
    archivePath,
    zipSync({'images/a.jpg': CONTENT, 'images2/b.jpg': CONTENT}),
  );

  await zip.extractEntries(archivePath, directory, ['images']);

  expect(readdirSync(directory, {recursive: true})).toEqual([
    'images',
    'images/a.jpg',
  ]);
});

it('rejects a truncated archive', async () => {
  const {zip, archivePath} = setUpZip();
  writeFileSync(archivePath, zipSync({'a.jpg': CONTENT}).subarray(0, 60));

  await expect(zip.listEntries(archivePath)).rejects.toThrow(
    'invalid zip data',
  );
});

it('rejects an entry that leaves the output directory', async () => {
  const {zip, directory, archivePath} = setUpZip();
  writeFileSync(archivePath, zipSync({'images/../../a.jpg': CONTENT}));

  await expect(
    zip.extractEntries(archivePath, directory, ['images']),
  ).rejects.toThrow('leaves outputDirectory');
});
