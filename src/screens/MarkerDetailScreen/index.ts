export {MarkerDetailScreen} from './MarkerDetailScreen';
