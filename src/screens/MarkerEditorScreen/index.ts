export {MarkerEditorScreen} from './MarkerEditorScreen';
