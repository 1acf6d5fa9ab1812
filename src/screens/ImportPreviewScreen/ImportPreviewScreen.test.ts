import {screen, waitFor} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';

import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {buildKml, buildZip} from '../../../test/fixtures/import/generatedFiles';
import {PORTO_DOCUMENT, openImportPreview} from '../../../test/importPreview';
import {pressButton, pressRadio} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {readMapBooks, seedMapBook} from '../../../test/seed';

const MY_MAPS_KML = readFileSync('test/fixtures/import/my-maps.kml');

describe('the preview', () => {
  it('turns a Google My Maps export into an open map from the empty home screen', async () => {
    const {services} = await renderApp();
    services.documents.queueDocument({
      fileName: 'Porto.kml',
      content: MY_MAPS_KML,
    });

    await pressButton('Import from another app');
    await pressButton('Import');

    expect(
      await screen.findByLabelText('Search Porto weekend'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['2 skipped', 'Has no position'],
    ['1 adjusted', '1 photo can’t be added from this file'],
  ])('gives the reasons under "%s"', async (groupTitle, reason) => {
    await openImportPreview(MY_MAPS_KML);

    await pressButton(groupTitle);

    expect(await screen.findByText(reason)).toBeOnTheScreen();
  });

  it('adds to the chosen existing map', async () => {
    const services = createFakeServices();
    await seedMapBook(services);
    await openImportPreview(PORTO_DOCUMENT.content, services);

    await pressButton('Add to Porto');
    await pressRadio('Tokyo coffee');
    await pressButton('Import');

    await screen.findByText('2 markers imported');
    expect(await readMapBooks(services)).toMatchObject([
      {name: 'Tokyo coffee', markerCount: 2},
    ]);
  });

  it('reads a CSV with the chosen columns', async () => {
    await openImportPreview(
      '11.5,47.25,Hut\n11.6,47.3,Spring',
      undefined,
      'poi.csv',
    );

    await pressButton('Column 1: Add to note');
    await pressRadio('Longitude');
    await pressButton('Column 2: Add to note');
    await pressRadio('Latitude');
    await pressButton('Column 3: Add to note');
    await pressRadio('Title');
    await pressButton('Continue');

    expect(await screen.findByText('47.25000, 11.50000')).toBeOnTheScreen();
  });

  it('lets the user correct detected columns', async () => {
    await openImportPreview(
      'Owner name,Place,lat,lon\nAna,Hut,1,2',
      undefined,
      'poi.csv',
    );

    await pressButton('Columns');
    await pressButton('Place: Add to note');
    await pressRadio('Title');
    await pressButton('Continue');

    await screen.findByText('1 marker ready');
    expect(screen.getByText('Hut')).toBeOnTheScreen();
  });

  it('says that a file of lines has no points', async () => {
    await openImportPreview(
      buildKml(
        'Walks',
        '<Placemark><LineString><coordinates>1,2 3,4</coordinates></LineString></Placemark>',
      ),
    );

    expect(
      await screen.findByText('This file has no points'),
    ).toBeOnTheScreen();
  });

  it('points a backup file to Settings', async () => {
    await openImportPreview(buildZip({'data.json': '{}'}));

    await pressButton('Go to Settings');

    expect(
      await screen.findByRole('heading', {name: 'Settings'}),
    ).toBeOnTheScreen();
  });

  it('replaces a refused file with another', async () => {
    const {documents} = await openImportPreview('<html></html>');
    documents.queueDocument(PORTO_DOCUMENT);

    await pressButton('Choose another file');

    expect(await screen.findByText('2 markers ready')).toBeOnTheScreen();
  });

  it('deletes its copy of the file on Close', async () => {
    const {files} = await openImportPreview(MY_MAPS_KML);
    await screen.findByText('2 markers ready');

    await pressButton('Close');

    await waitFor(async () =>
      expect(
        await files.listDirectory(`${files.cacheDirectory}/imports`),
      ).toEqual([]),
    );
  });
});

describe('the encoding choice', () => {
  async function chooseEncoding(bytes: Uint8Array, encodingLabel: string) {
    await openImportPreview(bytes, undefined, 'poi.csv');
    await pressButton('Letters look wrong?');
    await pressRadio(encodingLabel);
  }

  it('corrects the titles', async () => {
    const bytes = Buffer.from('name;lat;lon\n\xa3\xf3d\x9f;1;2', 'latin1');

    await chooseEncoding(bytes, 'Central European');

    expect(await screen.findByHintText('Łódź')).toBeOnTheScreen();
  });

  it('makes the column chooser unnecessary for a Cyrillic header', async () => {
    const header = '\xf8\xe8\xf0\xee\xf2\xe0;\xe4\xee\xeb\xe3\xee\xf2\xe0';

    await chooseEncoding(Buffer.from(`${header}\n1;2`, 'latin1'), 'Cyrillic');

    expect(await screen.findByText('1 marker ready')).toBeOnTheScreen();
  });

  it('can be reset when it makes the file unreadable', async () => {
    const bytes = Buffer.from('\ufeffname;lat;lon\nCafé;1;2', 'utf16le');
    await chooseEncoding(bytes, 'Greek');

    await pressButton('Use Automatic');

    expect(await screen.findByText('1 marker ready')).toBeOnTheScreen();
  });
});
