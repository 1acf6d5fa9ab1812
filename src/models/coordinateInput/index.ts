export {parseAxisDegrees} from './angle';
export type {CoordinateInput} from './coordinateInput';
export {parseCoordinateInput} from './parseCoordinateInput';
export {decodePercentEncoding} from './percentEncoding';
export {truncateText} from './truncateText';
