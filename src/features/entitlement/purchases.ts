import {hasErrorCode} from '@/api/errors';
import type {StorePurchase} from '@/services/BillingService';

import {
  type EntitlementDependencies,
  refreshEntitlement,
  verifyPurchase,
} from './syncEntitlement';

export type PurchaseOutcome =
  'subscribed' | 'cancelled' | 'pending' | 'unavailable' | 'unconfirmed';

export type RestoreOutcome = 'subscribed' | 'notFound' | 'unavailable';

export async function purchaseSubscription(
  dependencies: EntitlementDependencies,
): Promise<PurchaseOutcome> {
  // The user is not charged for an entitlement that they have, or while the server cannot record it.
  if (await refreshEntitlement(dependencies)) {
    return 'subscribed';
  }
  const existingPurchase = await dependencies.billing.currentEntitlement();
  if (existingPurchase !== null) {
    return confirmPurchase(dependencies, existingPurchase);
  }
  const result = await dependencies.billing.purchase();
  return result.status === 'purchased'
    ? confirmPurchase(dependencies, result)
    : result.status;
}

/** Looks in the account first, and then in the store. */
export async function restoreSubscription(
  dependencies: EntitlementDependencies,
): Promise<RestoreOutcome> {
  if (await refreshEntitlement(dependencies)) {
    return 'subscribed';
  }
  const result = await dependencies.billing.restore();
  if (result.status !== 'restored') {
    return result.status;
  }
  return (await verifyPurchase(dependencies, result))
    ? 'subscribed'
    : 'notFound';
}

/** The user has paid, so a failed submission is not a failed purchase. The next sync repeats it. */
async function confirmPurchase(
  dependencies: EntitlementDependencies,
  purchase: StorePurchase,
): Promise<PurchaseOutcome> {
  try {
    return (await verifyPurchase(dependencies, purchase))
      ? 'subscribed'
      : 'unconfirmed';
  } catch (error) {
    if (hasErrorCode(error, 'purchase_already_claimed')) {
      throw error;
    }
    return 'unconfirmed';
  }
}
