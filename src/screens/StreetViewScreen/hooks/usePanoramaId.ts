import {type UseQueryResult, useQuery} from '@tanstack/react-query';

import {findPanoramaId} from '@/api/streetView';
import {queryKeys} from '@/hooks/queryKeys';
import {useIsOnline} from '@/hooks/useIsOnline';
import {type Coordinate, formatCoordinateParameter} from '@/models/coordinate';
import {useServices} from '@/services/ServicesContext';

/** Until it has a result, the query runs again on each reconnect. */
export function usePanoramaId(
  coordinate: Coordinate,
): UseQueryResult<string | null> {
  const {streetView} = useServices().configuration;
  const isOnline = useIsOnline();

  return useQuery({
    queryKey: queryKeys.panorama(formatCoordinateParameter(coordinate)),
    queryFn: ({signal}) => findPanoramaId(streetView, coordinate, signal),
    enabled: isOnline,
    staleTime: Infinity,
    // Google replaces panorama ids, so an id is kept only while the screen is open.
    gcTime: 0,
  });
}
