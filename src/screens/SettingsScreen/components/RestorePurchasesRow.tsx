import {useNavigation} from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import {hasErrorCode} from '@/api/errors';
import {
  OUTCOME_MESSAGES,
  getRestoreErrorMessage,
} from '@/features/entitlement/messages';
import {useRestoreSubscription} from '@/hooks/entitlement';
import {useSession} from '@/hooks/session';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useShowToast} from '@/hooks/useShowToast';

import {SettingsButton} from './SettingsButton';

export function RestorePurchasesRow() {
  const navigation = useNavigation();
  const {data: session} = useSession();
  const isOnline = useIsOnline();
  const restore = useRestoreSubscription();
  const showToast = useShowToast();

  function openSignIn() {
    showToast('Sign in to restore your purchases');
    navigation.navigate('SignIn');
  }

  function restorePurchases() {
    if (session?.status !== 'signedIn') {
      openSignIn();
      return;
    }
    restore.mutate(undefined, {
      onSuccess: outcome => showToast(OUTCOME_MESSAGES[outcome]),
      onError: error =>
        hasErrorCode(error, 'unauthorized')
          ? openSignIn()
          : showToast(getRestoreErrorMessage(error)),
    });
  }

  return (
    <SettingsButton
      glyph={RefreshCw}
      title="Restore Purchases"
      caption={isOnline ? undefined : 'Restoring purchases needs connection'}
      isBusy={restore.isPending}
      isDisabled={!isOnline}
      onPress={restorePurchases}
    />
  );
}
