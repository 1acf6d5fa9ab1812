import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Skeleton, SkeletonBlock} from '@/components/Skeleton';
import {useBillingProduct} from '@/hooks/entitlement';

export function ProductCard() {
  const {data: product, isPending} = useBillingProduct();

  return (
    <View className="min-h-[72px] flex-row items-center gap-3 rounded-xl border-2 border-accent bg-accentSoft px-4 py-2">
      <View className="flex-1">
        <AppText variant="bodyStrong">Pinfolio Plus</AppText>
        <AppText variant="footnote" color="textSecondary">
          Monthly plan
        </AppText>
      </View>
      {isPending && (
        <Skeleton>
          <SkeletonBlock className="h-7 w-20 rounded-md border border-divider" />
        </Skeleton>
      )}
      {product && (
        <AppText variant="title">
          {product.displayPrice}
          <AppText variant="footnote" color="textSecondary">
            {' a month'}
          </AppText>
        </AppText>
      )}
    </View>
  );
}
