export {ImageViewerScreen} from './ImageViewerScreen';
