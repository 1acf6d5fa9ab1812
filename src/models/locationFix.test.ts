import {formatAccuracy, suggestMarkerTitle} from './locationFix';

it.each([
  [3, 'km', 'Accurate to about 10 m'],
  [2000, 'km', 'Accurate to about 2 km'],
  [12, 'mi', 'Accurate to about 40 ft'],
] as const)(
  'formats an accuracy of %d m for %s',
  (meters, units, expectedText) => {
    expect(formatAccuracy(meters, units)).toBe(expectedText);
  },
);

it('suggests a title with the local date and time', () => {
  expect(suggestMarkerTitle(new Date(2026, 4, 1, 14, 5))).toBe(
    'My location, 1 May 14:05',
  );
});
