export {ImportPreviewScreen} from './ImportPreviewScreen';
