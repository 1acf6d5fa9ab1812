import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {
  buildKml,
  buildPlacemark,
  buildPlacemarks,
  buildZip,
} from '../../../test/fixtures/import/generatedFiles';
import {PORTO_DOCUMENT, openImportPreview} from '../../../test/importPreview';
import {pressButton, pressCheckbox} from '../../../test/interactions';
import {blockImageResizer} from '../../../test/markerEditor';
import {renderApp} from '../../../test/renderApp';
import {
  readMapBooks,
  seedMapBooks,
  simulateFullDatabase,
} from '../../../test/seed';
import {buildFakeImage, importDocument} from '../../../test/transfer';

function buildKmz(image: string) {
  return buildZip({
    'doc.kml': buildKml(
      'Porto',
      buildPlacemark('Bridge', {imagePaths: ['a.jpg']}),
    ),
    'a.jpg': image,
  });
}

describe('a file that was imported before', () => {
  async function openRepeatedFile() {
    const services = createFakeServices();
    await importDocument(services, PORTO_DOCUMENT.content);
    return openImportPreview(PORTO_DOCUMENT.content, services);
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
    await openImportPreview(buildKml('Porto', buildPlacemarks(101)));

    expect(
      await screen.findByText('“Porto” has 101 markers; the limit is 100.'),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: 'Import'}),
    ).not.toBeOnTheScreen();
  });

  it('imports it after a split', async () => {
    const services = await openImportPreview(
      buildKml('Porto', buildPlacemarks(101)),
    );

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

    await openImportPreview(PORTO_DOCUMENT.content, services);

    expect(await screen.findByText(/^This needs 1 new map/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Import'})).toBeDisabled();
  });
});

describe('the import', () => {
  it('reports an image that fails', async () => {
    await openImportPreview(buildKmz('not an image'));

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
    const services = await openImportPreview(
      buildKmz(buildFakeImage('bridge')),
    );
    const unblockResizer = blockImageResizer(services);
    await pressButton('Import');

    await pressButton('Cancel');
    await unblockResizer();

    await screen.findByRole('button', {name: 'Import'});
    expect(await readMapBooks(services)).toEqual([]);
  });

  it('can be repeated after storage was full', async () => {
    const services = await openImportPreview(PORTO_DOCUMENT.content);
    const restoreDatabase = simulateFullDatabase(services);
    await pressButton('Import');
    await screen.findByText(/storage is full/);

    restoreDatabase();
    await pressButton('Import');

    expect(await screen.findByText('2 markers imported')).toBeOnTheScreen();
  });
});
