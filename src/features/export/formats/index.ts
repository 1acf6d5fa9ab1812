export type {ExportedMarker} from './exportedMarker';
export {formatGpx} from './gpx';
export {formatKml} from './kml';
