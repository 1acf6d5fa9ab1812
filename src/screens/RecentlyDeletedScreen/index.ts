export {RecentlyDeletedScreen} from './RecentlyDeletedScreen';
