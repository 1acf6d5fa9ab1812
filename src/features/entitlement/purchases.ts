import {
  type EntitlementDependencies,
  syncEntitlement,
  verifyPurchase,
} from './syncEntitlement';

export type PurchaseOutcome =
  'subscribed' | 'cancelled' | 'pending' | 'unavailable' | 'unconfirmed';

export type RestoreOutcome = 'subscribed' | 'notFound' | 'unavailable';

export async function purchaseSubscription(
  dependencies: EntitlementDependencies,
): Promise<PurchaseOutcome> {
  // The user is not charged for a plan that they have, or while the server cannot record it.
  if (await syncEntitlement(dependencies)) {
    return 'subscribed';
  }
  const result = await dependencies.billing.purchase();
  if (result.status !== 'purchased') {
    return result.status;
  }
  // The user has paid, so this is no failed purchase. The next sync submits it again.
  const isActive = await verifyPurchase(dependencies, result).catch(
    () => false,
  );
  return isActive ? 'subscribed' : 'unconfirmed';
}

/** Looks in the account first, and then in the store. */
export async function restoreSubscription(
  dependencies: EntitlementDependencies,
): Promise<RestoreOutcome> {
  if (await syncEntitlement(dependencies)) {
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
