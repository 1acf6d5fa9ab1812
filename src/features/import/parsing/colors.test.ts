import {PALETTE, PALETTE_HEX} from '@/models/palette';

import {findPaletteColor} from './colors';

it.each(PALETTE)('keeps the palette color $label', ({label, hex}) => {
  expect([hex, label].map(findPaletteColor)).toEqual([hex, hex]);
});

it.each([
  ['#f00', PALETTE_HEX.red],
  ['#00ff00', PALETTE_HEX.green],
  ['#0000ff', PALETTE_HEX.blue],
  ['0288D1', PALETTE_HEX.blue],
  ['#FFD600', PALETTE_HEX.amber],
  ['#795548', PALETTE_HEX.brown],
  ['#b4e65100', PALETTE_HEX.orange],
  ['#000000', PALETTE_HEX.slate],
  ['#757575', PALETTE_HEX.slate],
  ['bluegray', PALETTE_HEX.slate],
  ['DarkRed', PALETTE_HEX.red],
  ['multicoloured', null],
  ['', null],
])('maps %j to %s', (text, expected) => {
  expect(findPaletteColor(text)).toBe(expected);
});
