import {createSafeFileName} from './fileName';

it.each([
  ['Café Sol', 'Café Sol.kmz'],
  ['Spain/Portugal: 50% done?', 'Spain Portugal 50 done.kmz'],
  ['../..\\notes', 'notes.kmz'],
  ['.hidden. ', 'hidden.kmz'],
  ['two\nlines\0', 'two lines.kmz'],
  ['photo\u202egpj', 'photogpj.kmz'],
  ['???', 'Untitled.kmz'],
  ['🍕'.repeat(100), `${'🍕'.repeat(60)}.kmz`],
])('converts %j to %j', (text, expected) => {
  expect(createSafeFileName(text, '.kmz')).toBe(expected);
});
