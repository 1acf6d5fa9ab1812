import type {CoordinateInput} from './coordinateInput';

export type CoordinateInputFailure = Exclude<
  CoordinateInput['kind'],
  'position'
>;

export const COORDINATE_INPUT_MESSAGES: Record<CoordinateInputFailure, string> =
  {
    shortLink:
      'Short links hold no position. Open the link, then copy the place’s coordinates or the full link from your browser.',
    linkWithoutPosition:
      'This link holds no position. Open it, then copy the place’s coordinates instead.',
    notPosition:
      'There’s no position to paste. Copy coordinates, a Plus Code or a map link first.',
  };
