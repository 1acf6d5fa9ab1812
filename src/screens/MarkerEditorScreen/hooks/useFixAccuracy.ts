import {useRoute} from '@react-navigation/native';

import {usePreferences} from '@/hooks/preferences';
import type {Coordinate} from '@/models/coordinate';
import {formatAccuracy, isApproximateFix} from '@/models/locationFix';
import type {RouteProps} from '@/routes/routes';

interface FixAccuracy {
  text: string;
  isApproximate: boolean;
}

/** Null unless `coordinate` is the location fix that the editor was opened with. */
export function useFixAccuracy(coordinate: Coordinate): FixAccuracy | null {
  const {params} = useRoute<RouteProps<'MarkerEditor'>['route']>();
  const units = usePreferences().data?.units ?? 'km';

  if (
    'markerId' in params ||
    params.accuracyMeters === undefined ||
    params.coordinate.latitude !== coordinate.latitude ||
    params.coordinate.longitude !== coordinate.longitude
  ) {
    return null;
  }
  return {
    text: formatAccuracy(params.accuracyMeters, units),
    isApproximate: isApproximateFix(params.accuracyMeters),
  };
}
