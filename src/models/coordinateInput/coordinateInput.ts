import type {Coordinate} from '../coordinate';

export type CoordinateInput =
  | {kind: 'position'; coordinate: Coordinate; title: string | null}
  /** A redirect, whose target only a network request could reveal. */
  | {kind: 'shortLink'}
  /** A map link that identifies its target by name or id alone. */
  | {kind: 'linkWithoutPosition'}
  | {kind: 'notPosition'};
