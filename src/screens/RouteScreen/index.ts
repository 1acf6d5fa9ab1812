export {RouteScreen} from './RouteScreen';
