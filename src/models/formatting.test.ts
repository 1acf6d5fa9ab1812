import {formatCount, formatRelativeTime} from './formatting';

it.each([
  [0, '0 markers'],
  [1, '1 marker'],
  [1200, '1,200 markers'],
])('formats the count %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'marker')).toBe(expected);
});

it.each([
  ['2026-05-10T11:59:30', 'just now'],
  ['2026-05-10T11:59:00', '1 minute ago'],
  ['2026-05-10T10:00:00', '2 hours ago'],
  ['2026-05-09T01:00:00', 'yesterday'],
  ['2026-05-08T23:00:00', '2 days ago'],
  ['2026-05-03T12:00:00', '3 May'],
  ['2025-12-12T12:00:00', '12 Dec 2025'],
  ['2026-06-01T12:00:00', '1 Jun'],
])('formats %s as "%s" at noon on 10 May 2026', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, new Date('2026-05-10T12:00:00'))).toBe(
    expected,
  );
});
