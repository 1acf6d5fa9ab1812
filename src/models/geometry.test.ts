import {getRegionForCoordinates, projectToUnitSquare} from './geometry';

function buildCoordinates(...pairs: [number, number][]) {
  return pairs.map(([latitude, longitude]) => ({latitude, longitude}));
}

describe('getRegionForCoordinates', () => {
  it('returns the bounding box', () => {
    const region = getRegionForCoordinates(
      buildCoordinates([10, -4], [14, 2], [11, 0]),
    );

    expect(region).toEqual({
      latitude: 12,
      longitude: -1,
      latitudeDelta: 4,
      longitudeDelta: 6,
    });
  });

  it.each([
    [179, -179, 180, 2],
    [178, -170, -176, 12],
  ])(
    'frames longitudes %d and %d across the antimeridian',
    (west, east, longitude, longitudeDelta) => {
      const region = getRegionForCoordinates(
        buildCoordinates([0, west], [0, east]),
      );

      expect(region).toMatchObject({longitude, longitudeDelta});
    },
  );

  it('shows one coordinate at street zoom', () => {
    const region = getRegionForCoordinates(buildCoordinates([35, 139]));

    expect(region).toEqual({
      latitude: 35,
      longitude: 139,
      latitudeDelta: 0.005,
      longitudeDelta: 0.005,
    });
  });

  it('does not extend past a pole', () => {
    const region = getRegionForCoordinates(buildCoordinates([90, 0]));

    expect(region.latitude + region.latitudeDelta / 2).toBeLessThanOrEqual(90);
  });

  it('returns a world view for no coordinates', () => {
    expect(getRegionForCoordinates([]).longitudeDelta).toBe(300);
  });
});

describe('projectToUnitSquare', () => {
  it('centers a single coordinate', () => {
    expect(projectToUnitSquare(buildCoordinates([35, 139]))).toEqual([
      {x: 0.5, y: 0.5},
    ]);
  });

  it('puts north at the top', () => {
    expect(projectToUnitSquare(buildCoordinates([2, 5], [0, 5]))).toEqual([
      {x: 0.5, y: 0},
      {x: 0.5, y: 1},
    ]);
  });

  it('halves the width of a degree at latitude 60', () => {
    const points = projectToUnitSquare(buildCoordinates([59, 0], [61, 2]));

    expect(points.map(({x}) => x)).toEqual([
      expect.closeTo(0.25),
      expect.closeTo(0.75),
    ]);
  });

  it('puts longitude 179 to the left of -179', () => {
    expect(projectToUnitSquare(buildCoordinates([0, 179], [0, -179]))).toEqual([
      {x: 0, y: 0.5},
      {x: 1, y: 0.5},
    ]);
  });
});
