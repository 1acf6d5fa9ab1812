import {NO_PADDING} from '@/services/MapCanvas';

import {getCameraForRegion, isPointInViewport} from './viewport';

// 256 points remain inside the margins: the size of the world at zoom 0.
const VIEWPORT = {width: 320, height: 320, padding: NO_PADDING};
const ORIGIN = {latitude: 0, longitude: 0, latitudeDelta: 0, longitudeDelta: 0};

describe('getCameraForRegion', () => {
  it('leaves a margin of 32 points on each side', () => {
    const camera = getCameraForRegion(
      {...ORIGIN, longitudeDelta: 45},
      VIEWPORT,
    );

    expect(camera.zoom).toBe(3);
  });

  it('fits the width inside the padding', () => {
    const camera = getCameraForRegion(
      {...ORIGIN, longitudeDelta: 45},
      {...VIEWPORT, padding: {...NO_PADDING, left: 100, right: 28}},
    );

    expect(camera.zoom).toBe(2);
  });

  it('fits the height inside the padding', () => {
    // Latitudes -40.98 to 40.98 are a quarter of the Mercator world.
    const camera = getCameraForRegion(
      {...ORIGIN, latitudeDelta: 81.96},
      {...VIEWPORT, padding: {...NO_PADDING, top: 28, bottom: 100}},
    );

    expect(camera.zoom).toBeCloseTo(1);
  });

  it('centers on the Mercator midpoint of the latitudes', () => {
    const camera = getCameraForRegion(
      {...ORIGIN, latitude: 33.2566, latitudeDelta: 66.5132},
      VIEWPORT,
    );

    expect(camera.center.latitude).toBeCloseTo(40.98);
  });

  it('fits a region that crosses the antimeridian', () => {
    const camera = getCameraForRegion(
      {...ORIGIN, longitude: 180, longitudeDelta: 2},
      VIEWPORT,
    );

    expect(camera.center.longitude).toBe(180);
    expect(camera.zoom).toBeCloseTo(7.49);
  });

  it('limits the zoom for a single point', () => {
    expect(getCameraForRegion(ORIGIN, VIEWPORT).zoom).toBe(18);
  });

  it('clamps a pole to the edge of the projection', () => {
    const camera = getCameraForRegion({...ORIGIN, latitude: 90}, VIEWPORT);

    expect(camera.center.latitude).toBeCloseTo(85.05);
  });

  it('returns zoom 0 when the padding covers the canvas', () => {
    const camera = getCameraForRegion(
      {...ORIGIN, latitudeDelta: 10},
      {...VIEWPORT, padding: {...NO_PADDING, bottom: 400}},
    );

    expect(camera.zoom).toBe(0);
  });
});

describe('isPointInViewport', () => {
  it.each([
    {x: 160, y: 160, expected: true},
    {x: 160, y: 49, expected: false},
    {x: 160, y: 221, expected: false},
    {x: 9, y: 160, expected: false},
    {x: 301, y: 160, expected: false},
  ])('returns $expected for ($x, $y)', ({x, y, expected}) => {
    const padding = {top: 50, right: 20, bottom: 100, left: 10};

    expect(isPointInViewport({x, y}, {...VIEWPORT, padding})).toBe(expected);
  });
});
