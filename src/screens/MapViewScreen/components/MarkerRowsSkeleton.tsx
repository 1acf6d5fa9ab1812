import {View} from 'react-native';

import {Skeleton, SkeletonBlock} from '@/components/Skeleton';

const ROW_COUNT = 6;

export function MarkerRowsSkeleton() {
  return (
    <Skeleton className="px-5 pt-2">
      <SkeletonBlock className="mb-1.5 h-3.5 w-20 rounded-md" />
      {Array.from({length: ROW_COUNT}, (_, index) => (
        <View key={index} className="h-[88px] flex-row items-center gap-3">
          <SkeletonBlock className="h-10 w-10 rounded-full" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-3/5 rounded-md" />
            <SkeletonBlock className="h-3.5 w-4/5 rounded-md" />
          </View>
          <SkeletonBlock className="h-16 w-16 rounded-lg" />
        </View>
      ))}
    </Skeleton>
  );
}
