import type {Coordinate} from '@/models/coordinate';

import type {ColumnPreview, SkipReason} from './importResult';

/** One or more unvalidated points, or the reason why an item has none. */
export type SourcePosition = Coordinate[] | SkipReason;

/** A record of any format, before the app's rules are applied. */
export interface SourceItem {
  position: SourcePosition;
  title: string;
  rowNumber?: number;
  mapName?: string;
  note?: string;
  address?: string;
  phone?: string;
  website?: string;
  /** Each entry may hold several tags with separators. */
  tags?: string[];
  iconName?: string;
  /** A palette color. */
  color?: string | null;
  /** URLs and relative paths, as the file spells them. */
  imageReferences?: string[];
}

export interface SourceFile {
  kind: 'source';
  items: SourceItem[];
  name?: string;
  purpose?: string;
  /** A palette color. */
  color?: string | null;
  linkedPaths?: string[];
  columnPreview?: ColumnPreview;
}
