import {screen, waitFor} from '@testing-library/react-native';

import {getMapCanvasState, pressMap} from '../../../test/fakes/FakeMapCanvas';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {fillField, pressButton} from '../../../test/interactions';
import {saveMarker} from '../../../test/markerEditor';
import {openMapView} from '../../../test/openScreens';

const SEARCH_LABEL = 'Search Tokyo coffee';

describe('at the current location', () => {
  it('deselects the previous marker, so that the map stays on the new one', async () => {
    const editor = await openMapView([{title: 'Bakery'}]);
    await pressButton('Bakery marker');

    await pressButton('Add at my location');
    await saveMarker(editor);

    expect((await getMapCanvasState()).selectedMarkerId).toBeNull();
  });

  it('saves with the suggested title on one more press', async () => {
    const app = await openMapView([]);
    await pressButton('Add at my location');

    const marker = await saveMarker(app);

    expect(marker.title).toMatch(/^My location, [12] May \d\d:\d\d$/);
  });

  it('uses a new fix instead of the known location', async () => {
    const services = createFakeServices();
    services.location.permission = 'granted';
    await openMapView([{}], services);
    await waitFor(() =>
      expect(services.location.getCurrentLocation).toHaveBeenCalled(),
    );
    services.location.result = {
      status: 'found',
      coordinate: {latitude: 1, longitude: 2},
      accuracyMeters: 10,
    };

    await pressButton('Add at my location');

    expect(await screen.findByText('1.00000, 2.00000')).toBeOnTheScreen();
  });

  it.each([
    [20, 'Accurate to about 20 m'],
    [2000, 'Your location is only approximate. Check the pin’s position.'],
  ])(
    'describes a fix with an accuracy of %d m',
    async (accuracyMeters, expectedText) => {
      const {services} = await openMapView([]);
      services.location.result = {
        status: 'found',
        coordinate: {latitude: 1, longitude: 2},
        accuracyMeters,
      };

      await pressButton('Add at my location');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('suggests pasting when there is neither a location nor a Maps key', async () => {
    const services = createFakeServices();
    services.configuration.hasMapsKey = false;
    services.location.result = {status: 'timeout'};
    await openMapView([], services);

    await pressButton('Add at my location');

    expect(
      await screen.findByText(/^Couldn’t find your location. Paste/),
    ).toBeOnTheScreen();
  });

  it('omits the accuracy after the position is adjusted', async () => {
    await openMapView([]);
    await pressButton('Add at my location');
    await pressButton('Adjust position');
    await pressMap({latitude: 1, longitude: 2});

    await pressButton('Done');

    await screen.findByText('1.00000, 2.00000');
    expect(screen.queryByText(/^Accurate to/)).not.toBeOnTheScreen();
  });
});

describe('from the search field', () => {
  it('saves the position and title of a link without a Maps key', async () => {
    const services = createFakeServices();
    services.configuration.hasMapsKey = false;
    const app = await openMapView([], services);
    await fillField(
      SEARCH_LABEL,
      'https://www.google.com/maps/place/Caf%C3%A9+Sol/@40.1,-3.1,14z/data=!3d40.4155!4d-3.7074',
    );

    await pressButton('Add a marker at 40.41550, -3.70740');

    expect(await saveMarker(app)).toMatchObject({
      title: 'Café Sol',
      latitude: 40.4155,
      longitude: -3.7074,
    });
  });

  it('explains a short link', async () => {
    await openMapView([]);

    await fillField(SEARCH_LABEL, 'https://maps.app.goo.gl/AbC123');

    expect(screen.getByText(/^Short links hold no position/)).toBeOnTheScreen();
  });

  it.each([
    {text: '48.8584, 2.2945', expectedMarkerCount: 2},
    {text: '10.5, 12.5', expectedMarkerCount: 1},
  ])(
    'shows $expectedMarkerCount of 2 markers for the position $text',
    async ({text, expectedMarkerCount}) => {
      await openMapView([{note: 'Sizes 10.5, 12.5'}, {}]);

      await fillField(SEARCH_LABEL, text);

      expect(
        await screen.findAllByRole('button', {name: / marker$/}),
      ).toHaveLength(expectedMarkerCount);
    },
  );
});
