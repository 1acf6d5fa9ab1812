import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {SkeletonBlock} from '@/components/Skeleton';
import {Spinner} from '@/components/Spinner';

interface RouteProgressProps {
  message: string;
}

/** As high as `RouteSummary`, so that the panel keeps its size when the route arrives. */
export function RouteProgress({message}: RouteProgressProps) {
  return (
    <View className="min-h-[146px]">
      <SkeletonBlock className="mt-1 h-7 w-28 rounded-lg" />
      <SkeletonBlock className="mt-2 h-4 w-40 rounded-md" />
      <View className="grow flex-row items-center justify-center gap-3 py-3">
        <Spinner />
        <AppText color="textSecondary" className="shrink">
          {message}
        </AppText>
      </View>
    </View>
  );
}
