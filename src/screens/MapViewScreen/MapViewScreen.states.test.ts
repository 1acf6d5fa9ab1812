import {screen, waitFor} from '@testing-library/react-native';

import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {pressButton} from '../../../test/interactions';
import {openMapView} from '../../../test/openScreens';
import {renderApp} from '../../../test/renderApp';
import {failDatabaseStatements, seedMapBook} from '../../../test/seed';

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
