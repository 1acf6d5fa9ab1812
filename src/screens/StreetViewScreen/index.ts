export {StreetViewScreen} from './StreetViewScreen';
