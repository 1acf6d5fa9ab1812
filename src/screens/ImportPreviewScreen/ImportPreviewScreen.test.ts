import {act, screen, waitFor} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';

import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {
  buildKml,
  buildPlacemark,
  buildPlacemarks,
  buildZip,
} from '../../../test/fixtures/import/generatedFiles';
import {
  fillField,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../../../test/interactions';
import {
  createLockedServices,
  enterPasscode,
  runInBackground,
} from '../../../test/lock';
import {
  blockImageResizer,
  openNewMarkerEditor,
} from '../../../test/markerEditor';
import {renderApp} from '../../../test/renderApp';
import {
  readMapBooks,
  seedMapBook,
  seedMapBooks,
  simulateFullDatabase,
} from '../../../test/seed';
import {buildFakeImage, importDocument} from '../../../test/transfer';

const MY_MAPS_KML = readFileSync('test/fixtures/import/my-maps.kml');
const PORTO_DOCUMENT = {
  fileName: 'Porto.kml',
  content: buildKml('Porto', buildPlacemarks(2)),
};

async function openPreview(
  content: string | Uint8Array,
  services = createFakeServices(),
  fileName = 'Porto.kml',
) {
  services.documents.receiveDocument({fileName, content});
  await renderApp(services);
  await screen.findByRole('heading', {name: 'Import markers'});
  return services;
}

function buildKmz(image: string) {
  return buildZip({
    'doc.kml': buildKml(
      'Porto',
      buildPlacemark('Bridge', {imagePaths: ['a.jpg']}),
    ),
    'a.jpg': image,
  });
}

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
    await openPreview(MY_MAPS_KML);

    await pressButton(groupTitle);

    expect(await screen.findByText(reason)).toBeOnTheScreen();
  });

  it('adds to the chosen existing map', async () => {
    const services = createFakeServices();
    await seedMapBook(services);
    await openPreview(PORTO_DOCUMENT.content, services);

    await pressButton('Add to Porto');
    await pressRadio('Tokyo coffee');
    await pressButton('Import');

    await screen.findByText('2 markers imported');
    expect(await readMapBooks(services)).toMatchObject([
      {name: 'Tokyo coffee', markerCount: 2},
    ]);
  });

  it('reads a CSV with the chosen columns', async () => {
    await openPreview('11.5,47.25,Hut\n11.6,47.3,Spring', undefined, 'poi.csv');

    await pressButton('Column 1: Add to note');
    await pressCheckbox('Longitude');
    await pressButton('Column 2: Add to note');
    await pressCheckbox('Latitude');
    await pressButton('Column 3: Add to note');
    await pressCheckbox('Title');
    await pressButton('Continue');

    expect(await screen.findByText('47.25000, 11.50000')).toBeOnTheScreen();
  });

  it('lets the user correct detected columns', async () => {
    await openPreview(
      'Owner name,Place,lat,lon\nAna,Hut,1,2',
      undefined,
      'poi.csv',
    );

    await pressButton('Columns');
    await pressButton('Place: Add to note');
    await pressCheckbox('Title');
    await pressButton('Continue');

    await screen.findByText('1 marker ready');
    expect(screen.getByText('Hut')).toBeOnTheScreen();
  });

  it('says that a file of lines has no points', async () => {
    await openPreview(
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
    await openPreview(buildZip({'data.json': '{}'}));

    await pressButton('Go to Settings');

    expect(
      await screen.findByRole('heading', {name: 'Settings'}),
    ).toBeOnTheScreen();
  });

  it('replaces a refused file with another', async () => {
    const {documents} = await openPreview('<html></html>');
    documents.queueDocument(PORTO_DOCUMENT);

    await pressButton('Choose another file');

    expect(await screen.findByText('2 markers ready')).toBeOnTheScreen();
  });

  it('deletes its copy of the file on Close', async () => {
    const {files} = await openPreview(MY_MAPS_KML);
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
    await openPreview(bytes, undefined, 'poi.csv');
    await pressButton('Letters look wrong?');
    await pressCheckbox(encodingLabel);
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

describe('a file that was imported before', () => {
  async function openRepeatedFile() {
    const services = createFakeServices();
    await importDocument(services, PORTO_DOCUMENT.content);
    return openPreview(PORTO_DOCUMENT.content, services);
  }

  it('has only duplicates', async () => {
    await openRepeatedFile();

    expect(
      await screen.findByRole('button', {name: '2 duplicates'}),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Import'})).toBeDisabled();
  });

  it('can be added anyway', async () => {
    const services = await openRepeatedFile();

    await pressCheckbox('Add duplicates anyway');
    await pressButton('Import');

    await screen.findByText('2 markers imported');
    expect(await readMapBooks(services)).toMatchObject([{markerCount: 4}]);
  });
});

describe('limits', () => {
  it('rejects a map of 101 markers by name', async () => {
    await openPreview(buildKml('Porto', buildPlacemarks(101)));

    expect(
      await screen.findByText('“Porto” has 101 markers; the limit is 100.'),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: 'Import'}),
    ).not.toBeOnTheScreen();
  });

  it('imports it after a split', async () => {
    const services = await openPreview(buildKml('Porto', buildPlacemarks(101)));

    await pressButton('Split into 2 maps');
    await pressButton('Import');

    await screen.findByText('101 markers imported into 2 maps');
    expect(await readMapBooks(services)).toMatchObject([
      {name: 'Porto', markerCount: 100},
      {name: 'Porto (2)', markerCount: 1},
    ]);
  });

  it('refuses a 101st map', async () => {
    const services = createFakeServices();
    await seedMapBooks(services, 100);

    await openPreview(PORTO_DOCUMENT.content, services);

    expect(await screen.findByText(/^This needs 1 new map/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Import'})).toBeDisabled();
  });
});

describe('the import', () => {
  it('reports an image that fails', async () => {
    await openPreview(buildKmz('not an image'));

    await pressButton('Import');

    expect(
      await screen.findByText('1 photo couldn’t be added'),
    ).toBeOnTheScreen();
  });

  it('goes from Settings to the map list when it made several maps', async () => {
    const {services} = await renderApp();
    services.documents.queueDocument({
      fileName: 'trips.csv',
      content:
        'map,title,lat,lon\nPorto,Bridge,41.1,-8.6\nFaro,Beach,37.1,-7.9',
    });
    await pressButton('Settings');
    await pressButton('Import markers');

    await pressButton('Import');

    expect(await screen.findByText('2 of 100 maps')).toBeOnTheScreen();
  });

  it('adds nothing after Cancel', async () => {
    const services = await openPreview(buildKmz(buildFakeImage('bridge')));
    const unblockResizer = blockImageResizer(services);
    await pressButton('Import');

    await pressButton('Cancel');
    await unblockResizer();

    await screen.findByRole('button', {name: 'Import'});
    expect(await readMapBooks(services)).toEqual([]);
  });

  it('can be repeated after storage was full', async () => {
    const services = await openPreview(PORTO_DOCUMENT.content);
    const restoreDatabase = simulateFullDatabase(services);
    await pressButton('Import');
    await screen.findByText(/storage is full/);

    restoreDatabase();
    await pressButton('Import');

    expect(await screen.findByText('2 markers imported')).toBeOnTheScreen();
  });
});

describe('Open with Pinfolio', () => {
  it('imports nothing without confirmation', async () => {
    const services = await openPreview(PORTO_DOCUMENT.content);

    await screen.findByText('2 markers ready');

    expect(await readMapBooks(services)).toEqual([]);
  });

  it('waits until the app is unlocked', async () => {
    const {services} = await renderApp(await createLockedServices());
    await enterPasscode('1234');
    await screen.findByText('No maps yet');
    await runInBackground(services, 120_000);
    const createDirectory = jest.spyOn(services.files, 'createDirectory');

    await act(() => services.documents.receiveDocument(PORTO_DOCUMENT));
    expect(createDirectory).not.toHaveBeenCalled();
    await enterPasscode('1234');

    expect(await screen.findByText('2 markers ready')).toBeOnTheScreen();
  });

  it('returns to an open editor with its input', async () => {
    const {services} = await openNewMarkerEditor();
    await fillField('Title', 'Half typed');

    await act(() => services.documents.receiveDocument(PORTO_DOCUMENT));
    await pressButton('Import');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
      'Half typed',
    );
  });

  it('keeps the file that launched a locked app', async () => {
    const services = await createLockedServices();
    services.documents.receiveDocument(PORTO_DOCUMENT);
    await renderApp(services);

    await enterPasscode('1234');

    expect(await screen.findByText('2 markers ready')).toBeOnTheScreen();
  });

  it('reports a file that cannot be opened', async () => {
    const services = createFakeServices();
    services.documents.receiveUnreadableDocument('Porto.kml');

    await renderApp(services);

    expect(
      await screen.findByText(/^Couldn’t open that file/),
    ).toBeOnTheScreen();
  });
});
