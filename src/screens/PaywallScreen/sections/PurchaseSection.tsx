import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';

import {ProductCard} from '../components/ProductCard';
import {usePurchaseFlow} from '../hooks/usePurchaseFlow';

export function PurchaseSection() {
  const {notice, subscribeButton, restoreButton} = usePurchaseFlow();

  return (
    <View className="gap-2.5">
      <ProductCard />
      {notice ? (
        <Banner {...notice} />
      ) : (
        <AppText
          variant="footnote"
          color="textSecondary"
          className="py-1 text-center">
          Your 100 maps and backup files stay free.
        </AppText>
      )}
      <Button {...subscribeButton} />
      <View className="gap-1">
        <AppText variant="caption" color="textTertiary" className="text-center">
          Renews monthly. Cancel in your app store.
        </AppText>
        <Button {...restoreButton} variant="text" size="compact" />
      </View>
    </View>
  );
}
