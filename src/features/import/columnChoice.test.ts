import {assignColumn, hasPositionColumns} from './columnChoice';

it('moves a field from the column that had it', () => {
  expect(
    assignColumn(
      {hasHeader: true, fields: ['latitude', 'title']},
      1,
      'latitude',
    ).fields,
  ).toEqual([null, 'latitude']);
});

it('lets several columns be ignored', () => {
  expect(
    assignColumn({hasHeader: true, fields: ['ignored', null]}, 1, 'ignored')
      .fields,
  ).toEqual(['ignored', 'ignored']);
});

it.each([
  [['longitude', 'latitude'], true],
  [['title', 'position'], true],
  [['mapLink'], true],
  [['title', null], false],
  [['latitude', 'position'], false],
  [['latitude', 'latitude', 'longitude'], false],
])('hasPositionColumns for %j is %s', (fields, expected) => {
  expect(hasPositionColumns({hasHeader: false, fields})).toBe(expected);
});
