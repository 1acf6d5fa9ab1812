export {MapViewScreen} from './MapViewScreen';
