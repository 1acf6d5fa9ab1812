import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {getMapCanvasState, pressMap} from '../../../test/fakes/FakeMapCanvas';
import {pressButton} from '../../../test/interactions';
import {openMapView} from '../../../test/openScreens';

const MARKERS = [
  {
    title: 'Bakery',
    latitude: 10,
    longitude: 179,
    note: '\nRye on Fridays\nCash only',
    tags: ['a', 'b', 'c', 'd'],
  },
  {title: 'Canteen', latitude: 10, longitude: -179},
];

async function layOutCarousel() {
  await fireEvent(screen.getByLabelText('Marker cards').parent!, 'layout', {
    nativeEvent: {layout: {height: 120}},
  });
}

it('frames markers on both sides of the antimeridian together', async () => {
  await openMapView(MARKERS);

  const {initialRegion} = await getMapCanvasState();

  expect(initialRegion.longitudeDelta).toBeCloseTo(2);
});

it('preselects no marker', async () => {
  await openMapView(MARKERS);

  expect((await getMapCanvasState()).selectedMarkerId).toBeNull();
});

it('summarizes the note and tags on the card of a tapped marker', async () => {
  await openMapView(MARKERS);

  await pressButton('Bakery marker');

  expect(screen.getByRole('button', {name: 'Bakery'})).toHaveTextContent(
    'BakeryRye on Fridaysab+2',
  );
});

it('hides the card after a tap on the map', async () => {
  await openMapView(MARKERS);
  await pressButton('Bakery marker');

  await pressMap({latitude: 0, longitude: 0});

  expect(screen.queryByRole('button', {name: 'Bakery'})).not.toBeOnTheScreen();
});

it('selects the marker whose card is swiped into view', async () => {
  await openMapView(MARKERS);
  await pressButton('Canteen marker');
  const carousel = screen.getByLabelText('Marker cards');
  const size = {width: 750, height: 120};

  await fireEvent.scroll(carousel, {
    nativeEvent: {
      contentOffset: {x: 710, y: 0},
      contentSize: {...size, width: 1460},
      layoutMeasurement: size,
    },
  });

  expect(
    await screen.findByRole('button', {name: 'Bakery marker', selected: true}),
  ).toBeOnTheScreen();
});

it.each([
  {isVisible: true, panCount: 0},
  {isVisible: false, panCount: 1},
])(
  'pans $panCount times to a selected marker whose visibility is $isVisible',
  async ({isVisible, panCount}) => {
    await openMapView(MARKERS);
    const {handle} = await getMapCanvasState();
    handle.isCoordinateVisible.mockResolvedValue(isVisible);

    await pressButton('Bakery marker');
    await layOutCarousel();
    await waitFor(() => expect(handle.isCoordinateVisible).toHaveBeenCalled());

    expect(handle.panToCoordinate).toHaveBeenCalledTimes(panCount);
  },
);

it('keeps the props that memoize the markers identical across a selection', async () => {
  await openMapView(MARKERS);
  const before = await getMapCanvasState();

  await pressButton('Bakery marker');

  const after = await getMapCanvasState();
  expect(after.markers).toBe(before.markers);
  expect(after.renderMarker).toBe(before.renderMarker);
  expect(after.onMarkerPress).toBe(before.onMarkerPress);
});
