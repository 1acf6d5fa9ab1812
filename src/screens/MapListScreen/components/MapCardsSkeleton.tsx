import {View} from 'react-native';

import {Skeleton, SkeletonBlock} from '@/components/Skeleton';

const CARD_COUNT = 4;

export function MapCardsSkeleton() {
  return (
    <Skeleton className="gap-3 px-5 pt-4">
      <SkeletonBlock className="my-0.5 h-3.5 w-24 rounded-md" />
      {Array.from({length: CARD_COUNT}, (_, index) => (
        <View
          key={index}
          className="h-24 flex-row items-center gap-3 rounded-xl border border-divider px-[11px]">
          <SkeletonBlock className="h-[72px] w-[72px] rounded-lg" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-1/2 rounded-md" />
            <SkeletonBlock className="h-3.5 w-3/4 rounded-md" />
            <SkeletonBlock className="h-3 w-2/5 rounded-md" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
