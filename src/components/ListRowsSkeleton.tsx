import {View} from 'react-native';

import {Skeleton, SkeletonBlock} from './Skeleton';

const ROW_COUNT = 5;

/** The loading state of a list whose rows have an icon and two lines. */
export function ListRowsSkeleton() {
  return (
    <Skeleton className="gap-7 px-5 pt-6">
      {Array.from({length: ROW_COUNT}, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <SkeletonBlock className="h-10 w-10 rounded-full" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-1/2 rounded-md" />
            <SkeletonBlock className="h-3 w-1/3 rounded-md" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
