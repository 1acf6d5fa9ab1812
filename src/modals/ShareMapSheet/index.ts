export {ShareMapSheet} from './ShareMapSheet';
