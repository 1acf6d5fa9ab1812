import {type Coordinate, formatCoordinate} from '@/models/coordinate';
import {useServices} from '@/services/ServicesContext';

import {useShowToast} from './useShowToast';

export function useCopyCoordinate(): (coordinate: Coordinate) => void {
  const {clipboard} = useServices();
  const showToast = useShowToast();

  return coordinate => {
    clipboard.copyText(formatCoordinate(coordinate));
    showToast('Coordinates copied');
  };
}
