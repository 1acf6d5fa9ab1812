import {countTags, getTagName, mergeTags, splitTagInput} from './tag';

it.each([
  ['Food', 'food'],
  ['ЕДА', 'еда'],
  ['STRASSE', 'Straße'],
  ['İZMİR', 'izmir'],
  ['BALIK', 'balık'],
  ['ΚΑΦΈΣ', 'καφές'],
  ['ＷｉＦｉ', 'wifi'],
  ['cafe\u0301', 'café'],
  ['\u200efood', 'food'],
])('treats %j and %j as one tag', (first, second) => {
  expect(getTagName(first)).toBe(getTagName(second));
});

it('treats spellings with different accents as different tags', () => {
  expect(getTagName('pâté')).not.toBe(getTagName('pâte'));
});

it.each([
  ['food', [], 'food'],
  ['ice ', [], 'ice '],
  ['food,', ['food'], ''],
  ['food; work, qui', ['food', 'work'], 'qui'],
  ['寿司、和食，東京；', ['寿司', '和食', '東京'], ''],
  ['a،b؛c\nd', ['a', 'b', 'c'], 'd'],
  [' , ;', [], ''],
])('splits the input %j', (text, completedTags, pendingText) => {
  expect(splitTagInput(text)).toEqual({completedTags, pendingText});
});

it('keeps the first spelling and the order when merging tags', () => {
  expect(
    mergeTags(['Food', 'work'], ['food', ' Quiet ', 'QUIET', ' ']),
  ).toEqual(['Food', 'work', 'Quiet']);
});

it('orders counted tags by use count, then by name', () => {
  const markers = [{tags: ['Work', 'quiet']}, {tags: ['work', 'food']}];

  expect(countTags(markers)).toEqual([
    {name: 'work', displayName: 'Work', useCount: 2},
    {name: 'food', displayName: 'food', useCount: 1},
    {name: 'quiet', displayName: 'quiet', useCount: 1},
  ]);
});
