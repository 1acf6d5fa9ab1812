import {View} from 'react-native';

import {Skeleton, SkeletonBlock} from '@/components/Skeleton';

export function FormSkeleton() {
  return (
    <Skeleton className="gap-5 px-5 pt-1">
      <SkeletonBlock className="h-44 rounded-xl" />
      <View className="gap-2">
        <SkeletonBlock className="h-3.5 w-12 rounded-md" />
        <SkeletonBlock className="h-12 rounded-xl" />
      </View>
      <View className="flex-row items-center gap-3">
        <SkeletonBlock className="h-11 w-11 rounded-full" />
        <SkeletonBlock className="h-4 w-32 rounded-md" />
      </View>
      <View className="gap-2">
        <SkeletonBlock className="h-3.5 w-12 rounded-md" />
        <SkeletonBlock className="h-24 rounded-xl" />
      </View>
      <View className="flex-row gap-2">
        <SkeletonBlock className="aspect-square flex-1 rounded-lg" />
        <SkeletonBlock className="aspect-square flex-1 rounded-lg" />
        <SkeletonBlock className="aspect-square flex-1 rounded-lg" />
      </View>
    </Skeleton>
  );
}
