import {formatDistance, formatDuration, getDistanceMeters} from './distance';

describe('getDistanceMeters', () => {
  it.each([
    ['equal points', [10, 20], [10, 20], 0],
    ['one degree of latitude', [0, 0], [1, 0], 111_195],
    ['one degree of longitude at 60° north', [60, 0], [60, 1], 55_597],
    ['one degree across the antimeridian', [0, 179.5], [0, -179.5], 111_195],
    ['antipodal points', [8, 0], [-8, 180], 20_015_114],
  ] as const)('measures %s', (_, a, b, expectedMeters) => {
    const meters = getDistanceMeters(
      {latitude: a[0], longitude: a[1]},
      {latitude: b[0], longitude: b[1]},
    );

    expect(Math.round(meters)).toBe(expectedMeters);
  });
});

describe('formatDistance', () => {
  it.each([
    [0, 'km', '0 m'],
    [647, 'km', '650 m'],
    [996, 'km', '1 km'],
    [7420, 'km', '7.4 km'],
    [99_960, 'km', '100 km'],
    [1_250_400, 'km', '1,250 km'],
    [100, 'mi', '330 ft'],
    [161, 'mi', '0.1 mi'],
    [7420, 'mi', '4.6 mi'],
    [1_250_400, 'mi', '777 mi'],
  ] as const)('formats %d meters in %s as %s', (meters, units, expected) => {
    expect(formatDistance(meters, units)).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [5, '1 min'],
    [1090, '18 min'],
    [3590, '1 hr'],
    [7500, '2 hr 5 min'],
  ])('formats %d seconds as %s', (seconds, expected) => {
    expect(formatDuration(seconds)).toBe(expected);
  });
});
