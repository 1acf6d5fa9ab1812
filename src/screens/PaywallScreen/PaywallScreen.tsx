import {useAtom} from 'jotai';
import {useEffect} from 'react';
import {ScrollView, View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {pendingPaidActionAtom} from '@/atoms/paidAction';
import {LightStatusBar} from '@/components/LightStatusBar';
import {Screen} from '@/components/Screen';
import {TopBar} from '@/components/TopBar';
import {useIsEntitled} from '@/hooks/entitlement';
import type {RouteProps} from '@/routes/routes';

import {BenefitsSection} from './sections/BenefitsSection';
import {HeroSection} from './sections/HeroSection';
import {PurchaseSection} from './sections/PurchaseSection';
import {SubscribedSection} from './sections/SubscribedSection';

/** On a shorter screen, the full layout would push the buttons out of view. */
const MIN_HEIGHT_FOR_FULL_LAYOUT = 740;

export function PaywallScreen({navigation}: RouteProps<'Paywall'>) {
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_FULL_LAYOUT;
  const isEntitled = useIsEntitled();
  const [pendingAction, setPendingAction] = useAtom(pendingPaidActionAtom);

  useEffect(() => () => setPendingAction(null), [setPendingAction]);

  function resumePendingAction() {
    navigation.goBack();
    pendingAction?.run();
  }

  return (
    <Screen className="bg-homeHeader">
      <LightStatusBar />
      <TopBar dismissKind="close" color="white" onDismiss={navigation.goBack} />
      <ScrollView bounces={false} contentContainerClassName="grow">
        <HeroSection isCompact={isCompact} />
        <View
          style={{paddingBottom: insets.bottom}}
          className="grow justify-between gap-4 rounded-t-sheet bg-background px-5 pt-4">
          <BenefitsSection isCompact={isCompact} />
          {isEntitled ? (
            <SubscribedSection onContinue={resumePendingAction} />
          ) : (
            <PurchaseSection />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}
