export {truncateText} from '../text';
