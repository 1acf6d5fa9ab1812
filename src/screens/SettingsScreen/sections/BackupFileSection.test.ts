import {screen, waitFor} from '@testing-library/react-native';
import {zipSync} from 'fflate';
import {existsSync} from 'node:fs';

import {openSettings} from '../../../../test/account';
import {createFakeServices} from '../../../../test/fakes/createFakeServices';
import {
  VERSION_1_ARCHIVE,
  readArchiveFiles,
  readDataJson,
} from '../../../../test/fixtures/backup/archives';
import {pressButton} from '../../../../test/interactions';
import {readMapBooks, seedMapBook, seedMarker} from '../../../../test/seed';

async function openSettingsWithMap() {
  const services = createFakeServices();
  await seedMarker(services, (await seedMapBook(services)).id, {imageCount: 2});
  await openSettings(services);
  return services;
}

async function startImport(content: string | Uint8Array) {
  const services = await openSettingsWithMap();
  services.documents.queueDocument({fileName: 'backup.zip', content});
  await pressButton('Import backup file');
  return services;
}

it('disables the export on an empty phone', async () => {
  await openSettings();

  expect(
    await screen.findByRole('button', {
      name: 'Export backup file',
      disabled: true,
    }),
  ).toBeOnTheScreen();
});

it('shows when the last backup was saved', async () => {
  await openSettingsWithMap();

  await pressButton('Export backup file');
  await pressButton('Save as…');

  expect(await screen.findByText(/^Last backup just now · /)).toBeOnTheScreen();
});

it('shares the zip under a dated name', async () => {
  const {share} = await openSettingsWithMap();

  await pressButton('Export backup file');
  await pressButton('Share');

  await waitFor(() =>
    expect(share.sharedFiles).toMatchObject([
      {
        fileName: expect.stringMatching(/^Pinfolio-2026-05-0\d-\d{4}\.zip$/),
        mimeType: 'application/zip',
      },
    ]),
  );
});

it('reports a failed Save as', async () => {
  const {documents} = await openSettingsWithMap();
  jest
    .mocked(documents.saveDocument)
    .mockRejectedValueOnce(new Error('copy failed'));

  await pressButton('Export backup file');
  await pressButton('Save as…');

  expect(await screen.findByText(/^Couldn’t save the file/)).toBeOnTheScreen();
});

it('says how many images the export omitted', async () => {
  const {files} = await openSettingsWithMap();
  await files.deletePath(`${files.documentDirectory}/images`);

  await pressButton('Export backup file');

  expect(await screen.findByText(/^Left out 2 photos/)).toBeOnTheScreen();
});

it('shows the counts of the phone beside those of the backup', async () => {
  await startImport(VERSION_1_ARCHIVE);

  expect(
    await screen.findByLabelText('Maps: 1 on this phone, 2 in the backup'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Markers: 1 on this phone, 3 in the backup'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Photos: 2 on this phone, 3 in the backup'),
  ).toBeOnTheScreen();
});

it('counts the missing images before the user decides', async () => {
  await startImport(zipSync({'data.json': readArchiveFiles()['data.json']}));

  expect(await screen.findByText(/^3 photos .* missing/)).toBeOnTheScreen();
});

it('saves the old data first and then replaces it', async () => {
  const {documents} = await startImport(VERSION_1_ARCHIVE);

  await pressButton('Save a backup first');
  await screen.findByText('A backup of this phone is saved.');
  await pressButton('Replace everything');

  expect(
    await screen.findByText('Restored 2 maps, 3 markers, 3 photos'),
  ).toBeOnTheScreen();
  expect(readDataJson(documents.savedFiles[0].content).maps).toMatchObject([
    {name: 'Tokyo coffee'},
  ]);
});

it('keeps the data and deletes the picked copy on Cancel', async () => {
  const services = await startImport(VERSION_1_ARCHIVE);
  await screen.findByText('Restore this backup?');
  const {path} = await jest.mocked(services.documents.pickDocument).mock
    .results[0].value;

  await pressButton('Cancel');

  await waitFor(() => expect(existsSync(path)).toBe(false));
  expect(await readMapBooks(services)).toMatchObject([{name: 'Tokyo coffee'}]);
});

it('offers another file after a refused one', async () => {
  const {documents} = await startImport('not a zip');
  await screen.findByText(/Nothing was changed\.$/);
  documents.queueDocument({fileName: 'backup.zip', content: VERSION_1_ARCHIVE});

  await pressButton('Choose another file');

  expect(await screen.findByText('Restore this backup?')).toBeOnTheScreen();
});
