import {
  coordinateFormSchema,
  formatCoordinate,
  formatDegrees,
} from './coordinate';

it.each([
  ['47.1234', 47.1234],
  ['47,1234', 47.1234],
  ['\u221233.86', -33.86],
  ['– 33,86', -33.86],
  ['－３５．６８', -35.68],
  ['٣٥٫٥', 35.5],
  [' \u200e+.5° ', 0.5],
  ['0', 0],
  ['-90', -90],
])('reads the latitude %j as %d', (latitude, expectedLatitude) => {
  expect(coordinateFormSchema.parse({latitude, longitude: '180'})).toEqual({
    latitude: expectedLatitude,
    longitude: 180,
  });
});

it.each([
  '',
  ' ',
  '-',
  '.',
  'abc',
  '1e1',
  '0x10',
  '1,2,3',
  '4 5',
  '33 S',
  'Infinity',
  '90.0001',
])('rejects the latitude %j', latitude => {
  const {error} = coordinateFormSchema.safeParse({latitude, longitude: '0'});

  expect(error?.issues).toMatchObject([
    {path: ['latitude'], message: 'Latitude must be between −90 and 90.'},
  ]);
});

it.each(['', '180.1', '-181'])('rejects the longitude %j', longitude => {
  const {error} = coordinateFormSchema.safeParse({latitude: '0', longitude});

  expect(error?.issues).toMatchObject([
    {path: ['longitude'], message: 'Longitude must be between −180 and 180.'},
  ]);
});

it.each([
  [0, '0'],
  [100, '100'],
  [-33.8568, '-33.8568'],
  [5e-7, '0.0000005'],
  [-1e-9, '0'],
  [139.767125049, '139.767125'],
])('formats %d degrees as %s', (value, expectedText) => {
  expect(formatDegrees(value)).toBe(expectedText);
});

it('formats a coordinate with five decimals', () => {
  expect(formatCoordinate({latitude: 35.681236, longitude: -0.000001})).toBe(
    '35.68124, 0.00000',
  );
});
