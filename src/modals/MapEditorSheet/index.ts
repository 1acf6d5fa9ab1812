export {EditMapSheet} from './EditMapSheet';
export {NewMapSheet} from './NewMapSheet';
export {MAP_LIMIT_MESSAGE} from './messages';
