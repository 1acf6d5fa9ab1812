export {parseAxisDegrees} from './angle';
export type {CoordinateInput} from './coordinateInput';
export {parseCoordinateText} from './coordinateText';
export {parseCoordinateInput} from './parseCoordinateInput';
