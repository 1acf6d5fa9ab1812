import {getRemainingDayCount} from './deletedItem';

it.each([
  ['2026-04-20T12:00:00Z', 30],
  ['2026-05-01T12:00:01Z', 30],
  ['2026-05-04T12:00:00Z', 27],
  ['2026-05-31T11:59:59Z', 1],
  ['2026-06-15T12:00:00Z', 0],
])('at %s an item deleted on 1 May has %i days left', (now, expected) => {
  expect(getRemainingDayCount('2026-05-01T12:00:00.000Z', new Date(now))).toBe(
    expected,
  );
});
