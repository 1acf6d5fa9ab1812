export {formatGpx} from './gpx';
export {formatKml} from './kml';
