import {View} from 'react-native';

import {Skeleton, SkeletonBlock} from '@/components/Skeleton';

export function MarkerDetailSkeleton() {
  return (
    <Skeleton className="gap-4 px-5 pt-2">
      <View className="flex-row items-center gap-3">
        <SkeletonBlock className="h-12 w-12 rounded-full" />
        <View className="flex-1 gap-2">
          <SkeletonBlock className="h-5 w-1/2 rounded-md" />
          <SkeletonBlock className="h-3.5 w-3/4 rounded-md" />
        </View>
      </View>
      <View className="flex-row gap-2">
        <SkeletonBlock className="h-[200px] w-[200px] rounded-lg" />
        <SkeletonBlock className="h-[200px] w-[200px] rounded-lg" />
      </View>
      <SkeletonBlock className="h-10 rounded-lg" />
      <SkeletonBlock className="h-10 rounded-lg" />
      <SkeletonBlock className="h-10 rounded-lg" />
    </Skeleton>
  );
}
