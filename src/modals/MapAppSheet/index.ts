export {MapAppSheet} from './MapAppSheet';
export {useMapAppChooser} from './useMapAppChooser';
