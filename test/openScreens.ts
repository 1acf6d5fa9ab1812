import {screen} from '@testing-library/react-native';

import {
  type FakeServices,
  createFakeServices,
} from './fakes/createFakeServices';
import {pressButton} from './interactions';
import {type RenderedApp, renderApp} from './renderApp';
import {seedMapBook, seedMarker, seedPreferences} from './seed';

type SeededMarkerFields = NonNullable<Parameters<typeof seedMarker>[2]>;

interface OpenMap extends RenderedApp {
  mapId: string;
}

/** Launches on the map "Tokyo coffee" with the given markers, the last one newest. */
export async function openMapView(
  markers: SeededMarkerFields[],
  services: FakeServices = createFakeServices(),
): Promise<OpenMap> {
  const {id: mapId} = await seedMapBook(services);
  for (const fields of markers) {
    await seedMarker(services, mapId, fields);
  }
  await seedPreferences(services, {lastMapId: mapId});
  const app = await renderApp(services);
  await screen.findByLabelText('Search Tokyo coffee');
  return {...app, mapId};
}

/** Opens the detail of the marker "Corner Roastery" at 35.68124, 139.76713. */
export async function openMarkerDetail(
  fields: SeededMarkerFields = {},
  services?: FakeServices,
): Promise<OpenMap> {
  const app = await openMapView([fields], services);
  await pressButton('List');
  await pressButton(fields.title ?? 'Corner Roastery');
  await screen.findByRole('button', {name: 'Edit marker'});
  return app;
}
