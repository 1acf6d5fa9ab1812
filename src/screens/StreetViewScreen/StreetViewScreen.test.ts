import {act, screen} from '@testing-library/react-native';

import {failPanoramaLoad} from '../../../test/fakes/FakePanorama';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {pressButton} from '../../../test/interactions';
import {openMarkerDetail} from '../../../test/openScreens';
import {renderScreen} from '../../../test/renderScreen';
import {
  failDatabaseStatements,
  seedMapBook,
  seedMarker,
} from '../../../test/seed';

const METADATA_OPERATION = 'GET /streetview/metadata';

function createPanoramaResponse(panoramaId: string) {
  return {status: 200, body: {status: 'OK', pano_id: panoramaId}};
}

async function openStreetView(services = createFakeServices()) {
  services.api.routes[METADATA_OPERATION] ??= () =>
    createPanoramaResponse('panorama-1');
  await openMarkerDetail({}, services);
  await pressButton('Street View');
  return services;
}

it('shows the panorama that the metadata names', async () => {
  await openStreetView();

  expect((await screen.findByLabelText('Panorama')).props).toMatchObject({
    panoramaId: 'panorama-1',
    coordinate: {latitude: 35.68124, longitude: 139.76713},
  });
});

it('mounts no panorama until the metadata arrives', async () => {
  const services = createFakeServices();
  services.api.routes[METADATA_OPERATION] = () => new Promise(() => {});

  await openStreetView(services);

  expect(await screen.findByText('Looking for Street View…')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Panorama')).toBeNull();
});

it('says that it needs connection when the metadata request fails', async () => {
  const services = createFakeServices();
  services.api.routes[METADATA_OPERATION] = () => 'disconnect';

  await openStreetView(services);

  expect(
    await screen.findByText('Street View needs connection'),
  ).toBeOnTheScreen();
});

it('loads the panorama on reconnect', async () => {
  const services = createFakeServices();
  services.connectivity.setOnline(false);
  await openStreetView(services);
  await screen.findByText('Street View needs connection');

  await act(() => services.connectivity.setOnline(true));

  expect(await screen.findByLabelText('Panorama')).toBeOnTheScreen();
});

it('requests a new panorama id on Try again after a failed load', async () => {
  const {api} = await openStreetView();
  await failPanoramaLoad();
  api.routes[METADATA_OPERATION] = () => createPanoramaResponse('panorama-2');

  await pressButton('Try again');

  expect(await screen.findByLabelText('Panorama')).toHaveProp(
    'panoramaId',
    'panorama-2',
  );
});

it('discards the panorama id when the screen closes', async () => {
  const {api} = await openStreetView();
  await screen.findByLabelText('Panorama');
  api.routes[METADATA_OPERATION] = () => createPanoramaResponse('panorama-2');

  await pressButton('Close');
  await pressButton('Street View');

  expect(await screen.findByLabelText('Panorama')).toHaveProp(
    'panoramaId',
    'panorama-2',
  );
});

it('reports a marker that no longer exists', async () => {
  await renderScreen(createFakeServices(), 'StreetView', {
    markerId: 'deleted-marker',
  });

  expect(await screen.findByText('This marker was deleted')).toBeOnTheScreen();
});

it('loads the marker on Try again after a failed read', async () => {
  const services = createFakeServices();
  services.api.routes[METADATA_OPERATION] = () =>
    createPanoramaResponse('panorama-1');
  const {id: mapId} = await seedMapBook(services);
  const {id: markerId} = await seedMarker(services, mapId);
  const restoreDatabase = failDatabaseStatements(
    services,
    /^\s*SELECT[^]*icon_id/,
  );
  await renderScreen(services, 'StreetView', {markerId});
  await screen.findByText('Couldn’t load this marker');

  restoreDatabase();
  await pressButton('Try again');

  expect(await screen.findByLabelText('Panorama')).toBeOnTheScreen();
});
