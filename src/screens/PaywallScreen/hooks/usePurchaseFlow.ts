import {useNavigation} from '@react-navigation/native';

import {hasErrorCode} from '@/api/errors';
import {
  OFFLINE_MESSAGE,
  OUTCOME_MESSAGES,
  getPurchaseErrorMessage,
  getRestoreErrorMessage,
} from '@/features/entitlement/messages';
import {
  useBillingProduct,
  useIsPurchasing,
  usePurchaseSubscription,
  useRestoreSubscription,
} from '@/hooks/entitlement';
import {useSession} from '@/hooks/session';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useSingleFlight} from '@/hooks/useSingleFlight';

interface Notice {
  tone: 'info' | 'error';
  message: string;
}

interface ButtonState {
  label: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface PurchaseFlow {
  notice: Notice | null;
  subscribeButton: ButtonState;
  restoreButton: ButtonState;
}

export function usePurchaseFlow(): PurchaseFlow {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSignedIn = useSession().data?.status === 'signedIn';
  const productQuery = useBillingProduct();
  const purchase = usePurchaseSubscription();
  const isPurchasing = useIsPurchasing();
  const restore = useRestoreSubscription();
  const isUnavailable = productQuery.data === null;

  function openSignIn() {
    purchase.reset();
    restore.reset();
    navigation.navigate('SignIn');
  }

  async function runMutation(mutation: typeof purchase | typeof restore) {
    if (!isSignedIn) {
      openSignIn();
      return;
    }
    purchase.reset();
    restore.reset();
    // getNotice reports every other error.
    await mutation.mutateAsync().catch(error => {
      if (hasErrorCode(error, 'unauthorized') && navigation.isFocused()) {
        openSignIn();
      }
    });
  }

  const startPurchase = useSingleFlight(() => runMutation(purchase));
  const startRestore = useSingleFlight(() => runMutation(restore));

  function getNotice(): Notice | null {
    // Restoring from the account needs no store, so its failure is still reported.
    if (isUnavailable && !restore.isError) {
      return {tone: 'info', message: OUTCOME_MESSAGES.unavailable};
    }
    if (!isOnline) {
      return {tone: 'info', message: OFFLINE_MESSAGE};
    }
    if (purchase.isError) {
      return {tone: 'error', message: getPurchaseErrorMessage(purchase.error)};
    }
    if (restore.isError) {
      return {tone: 'error', message: getRestoreErrorMessage(restore.error)};
    }
    const outcome = purchase.data ?? restore.data;
    if (outcome !== undefined && outcome !== 'cancelled') {
      return {tone: 'info', message: OUTCOME_MESSAGES[outcome]};
    }
    return productQuery.isError
      ? {tone: 'error', message: 'Couldn’t get the price from the store.'}
      : null;
  }

  function getSubscribeButton(): ButtonState {
    if (productQuery.isError) {
      return {label: 'Try again', onPress: productQuery.refetch};
    }
    const isRetry = purchase.isError || purchase.data === 'unconfirmed';
    const signedInLabel = isRetry ? 'Try again' : 'Subscribe';
    return {
      label: isSignedIn ? signedInLabel : 'Sign in to subscribe',
      isBusy: isPurchasing,
      isDisabled:
        !productQuery.data ||
        !isOnline ||
        restore.isPending ||
        purchase.data === 'pending',
      onPress: startPurchase,
    };
  }

  return {
    notice: getNotice(),
    subscribeButton: getSubscribeButton(),
    restoreButton: {
      label: 'Restore Purchases',
      isBusy: restore.isPending,
      isDisabled: !isOnline || isPurchasing,
      onPress: startRestore,
    },
  };
}
