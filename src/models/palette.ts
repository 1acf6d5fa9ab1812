export interface PaletteColor {
  label: string;
  hex: string;
}

/** Colors of maps and markers. A white glyph has 4.5:1 contrast on each. */
export const PALETTE = [
  {label: 'Blue', hex: '#1A6FE0'},
  {label: 'Teal', hex: '#0B8288'},
  {label: 'Green', hex: '#12853F'},
  {label: 'Olive', hex: '#6B7D12'},
  {label: 'Amber', hex: '#A56800'},
  {label: 'Orange', hex: '#CB4D09'},
  {label: 'Red', hex: '#DB2B35'},
  {label: 'Pink', hex: '#CF2F80'},
  {label: 'Purple', hex: '#8A4FDB'},
  {label: 'Indigo', hex: '#5A5FE0'},
  {label: 'Brown', hex: '#96664A'},
  {label: 'Slate', hex: '#6B7385'},
] as const satisfies readonly PaletteColor[];
