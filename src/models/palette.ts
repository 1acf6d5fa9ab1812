/** Colors of maps and markers. A white glyph has 4.5:1 contrast on each. */
export const PALETTE_HEX = {
  blue: '#1A6FE0',
  teal: '#0B8288',
  green: '#12853F',
  olive: '#6B7D12',
  amber: '#A56800',
  orange: '#CB4D09',
  red: '#DB2B35',
  pink: '#CF2F80',
  purple: '#8A4FDB',
  indigo: '#5A5FE0',
  brown: '#96664A',
  slate: '#6B7385',
};

export const PALETTE = [
  {label: 'Blue', hex: PALETTE_HEX.blue},
  {label: 'Teal', hex: PALETTE_HEX.teal},
  {label: 'Green', hex: PALETTE_HEX.green},
  {label: 'Olive', hex: PALETTE_HEX.olive},
  {label: 'Amber', hex: PALETTE_HEX.amber},
  {label: 'Orange', hex: PALETTE_HEX.orange},
  {label: 'Red', hex: PALETTE_HEX.red},
  {label: 'Pink', hex: PALETTE_HEX.pink},
  {label: 'Purple', hex: PALETTE_HEX.purple},
  {label: 'Indigo', hex: PALETTE_HEX.indigo},
  {label: 'Brown', hex: PALETTE_HEX.brown},
  {label: 'Slate', hex: PALETTE_HEX.slate},
] as const;

/** The first palette color among those that occur least in `usedColors`. */
export function findLeastUsedColor(usedColors: readonly string[]): string {
  const countUses = (hex: string) =>
    usedColors.filter(usedColor => usedColor === hex).length;
  return Object.values(PALETTE_HEX).reduce((leastUsed, hex) =>
    countUses(hex) < countUses(leastUsed) ? hex : leastUsed,
  );
}
