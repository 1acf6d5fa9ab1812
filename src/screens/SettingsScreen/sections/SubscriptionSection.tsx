import {useNavigation} from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {P, match} from 'ts-pattern';

import {useEntitlement, useIsEntitled} from '@/hooks/entitlement';
import {useSession} from '@/hooks/session';
import {useCurrentDate} from '@/hooks/useCurrentDate';
import {getGraceEndDate} from '@/models/entitlement';
import {formatDate} from '@/models/formatting';

import {RestorePurchasesRow} from '../components/RestorePurchasesRow';
import {SettingsButton} from '../components/SettingsButton';
import {SettingsGroup} from '../components/SettingsGroup';
import {SettingsRow} from '../components/SettingsRow';

export function SubscriptionSection() {
  const navigation = useNavigation();
  const {data: entitlement} = useEntitlement();
  const isEntitled = useIsEntitled();
  const currentDate = useCurrentDate();
  const {data: session} = useSession();
  const requiredAction = session?.status === 'expired' ? 'Sign in' : 'Connect';

  const statusText = match(entitlement)
    .with(
      {status: 'active', expiresAt: P.string},
      ({expiresAt}) => `Active until ${formatDate(expiresAt, currentDate)}`,
    )
    .with(
      {status: 'grace', expiresAt: P.string},
      ({expiresAt}) =>
        `${requiredAction} by ${formatDate(getGraceEndDate(expiresAt), currentDate)} to keep paid features`,
    )
    .with({status: 'expired'}, () => 'Your plan has ended. Your maps are safe.')
    .otherwise(() => 'Not subscribed');

  return (
    <SettingsGroup label="Subscription">
      <SettingsRow glyph={CreditCard} title="Status" caption={statusText} />
      {!isEntitled && (
        <SettingsButton
          glyph={Sparkles}
          title="Upgrade to Pinfolio Plus"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <RestorePurchasesRow />
    </SettingsGroup>
  );
}
