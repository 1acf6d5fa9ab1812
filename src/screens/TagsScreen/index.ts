export {TagsScreen} from './TagsScreen';
