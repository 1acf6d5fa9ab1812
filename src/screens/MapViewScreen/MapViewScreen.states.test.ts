import {screen, waitFor} from '@testing-library/react-native';

import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {pressButton} from '../../../test/interactions';
import {openMapView} from '../../../test/openScreens';
import {renderApp} from '../../../test/renderApp';
import {
  failDatabaseStatements,
  seedMapBook,
  seedMarkers,
} from '../../../test/seed';

it('offers the list while offline', async () => {
  const services = createFakeServices();
  services.connectivity.setOnline(false);
  await openMapView([{title: 'Bakery'}], services);

  await pressButton('Show list');

  expect(screen.getByRole('button', {name: 'Bakery'})).toBeOnTheScreen();
});

it('shows the list and never mounts the map without a Maps key', async () => {
  const MapCanvas = jest.fn();
  const services = createFakeServices({MapCanvas});
  services.configuration.hasMapsKey = false;

  await openMapView([{title: 'Bakery'}], services);

  expect(await screen.findByRole('button', {name: 'Bakery'})).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/no Google Maps key/);
  expect(MapCanvas).not.toHaveBeenCalled();
});

it('shows only thumbnails in the list', async () => {
  await openMapView([{imageCount: 2}]);

  await pressButton('List');

  await waitFor(() => {
    const images = screen.container.queryAll(({type}) => type === 'Image');
    expect(images.map(image => image.props.source.uri)).toEqual([
      expect.stringContaining('/thumbnails/'),
    ]);
  });
});

it('loads the map on Try again after a read failure', async () => {
  const services = createFakeServices();
  await seedMapBook(services);
  const restoreDatabase = failDatabaseStatements(services, /coverImagePath/);
  await renderApp(services);
  await pressButton(/^Tokyo coffee/);
  await screen.findByText('Couldn’t load this map');
  restoreDatabase();

  await pressButton('Try again');

  expect(await screen.findByText('Add your first marker')).toBeOnTheScreen();
});

it('says so when the map no longer exists', async () => {
  const services = createFakeServices();
  await seedMapBook(services);
  await renderApp(services);
  await screen.findByText('Tokyo coffee');
  const connection = await services.database.openConnection();
  await connection.execute('DELETE FROM map_books');

  await pressButton(/^Tokyo coffee/);

  expect(await screen.findByText('This map was deleted')).toBeOnTheScreen();
});

it('explains how to add the first marker from the list', async () => {
  await openMapView([]);

  await pressButton('List');

  expect(
    await screen.findByText(/^Tap “Add at my location”/),
  ).toBeOnTheScreen();
});

it('restores a dismissed limit banner when the map becomes full again', async () => {
  const services = createFakeServices();
  services.configuration.hasMapsKey = false;
  const {id: mapId} = await seedMapBook(services);
  await seedMarkers(services, mapId, 100);
  await renderApp(services);
  await pressButton(/^Tokyo coffee/);
  await pressButton('Dismiss');
  await pressButton('Marker 100');
  await pressButton('Delete marker');
  await pressButton('Delete');
  await screen.findByText('99 markers');

  await pressButton('Undo');

  expect(
    await screen.findByText(/^This map has 100 markers/),
  ).toBeOnTheScreen();
});
