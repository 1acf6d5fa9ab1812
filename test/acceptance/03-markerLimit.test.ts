import {screen} from '@testing-library/react-native';

import {longPressMap} from '../fakes/FakeMapCanvas';
import {createFakeServices} from '../fakes/createFakeServices';
import {pressButton} from '../interactions';
import {renderApp} from '../renderApp';
import {readMarkers, seedMapBook, seedMarkers} from '../seed';

it('answers a long press on a full map with the limit message and adds no marker', async () => {
  const services = createFakeServices();
  const {id: mapId} = await seedMapBook(services);
  await seedMarkers(services, mapId, 100);
  await renderApp(services);
  await pressButton(/^Tokyo coffee/);
  await pressButton('Dismiss');

  await longPressMap({latitude: 35.5, longitude: 139.5});

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This map has 100 markers, the most it can hold.',
  );
  expect(screen.queryByText('New marker')).not.toBeOnTheScreen();
  expect(await readMarkers(services, mapId)).toHaveLength(100);
});
