export {MapListScreen} from './MapListScreen';
