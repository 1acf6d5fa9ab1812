import {v4 as createUuid} from 'uuid';

import type {BillingService, StorePurchase} from '@/services/BillingService';

export const BILLING_OUTCOMES = [
  'success',
  'cancel',
  'pending',
  'error',
  'unavailable',
] as const;

const FAKE_PRODUCT = {
  productId: 'pinfolio_plus_monthly',
  displayPrice: '£2.99',
};

export interface FakeBillingState {
  billingOutcome: (typeof BILLING_OUTCOMES)[number];
  /** The store's record. It stays hidden while `billingOutcome` is `pending`. */
  purchaseToken: string | null;
}

/** A store with scripted results. The caller decides where its state is kept. */
export function createFakeBilling(
  getState: () => FakeBillingState,
  savePurchaseToken: (purchaseToken: string) => void,
): BillingService {
  const isUnavailable = () => getState().billingOutcome === 'unavailable';

  function findActivePurchase(): StorePurchase | null {
    const {billingOutcome, purchaseToken} = getState();
    return purchaseToken === null ||
      billingOutcome === 'pending' ||
      isUnavailable()
      ? null
      : {productId: FAKE_PRODUCT.productId, purchaseToken};
  }

  function throwScriptedError(): void {
    if (getState().billingOutcome === 'error') {
      throw new Error('Simulated failure: billingOutcome is "error"');
    }
  }

  return {
    getProduct: async () => (isUnavailable() ? null : FAKE_PRODUCT),
    async purchase() {
      throwScriptedError();
      if (isUnavailable()) {
        return {status: 'unavailable'};
      }
      if (getState().billingOutcome === 'cancel') {
        return {status: 'cancelled'};
      }
      savePurchaseToken(`fake-purchase-${createUuid()}`);
      const purchase = findActivePurchase();
      return purchase
        ? {status: 'purchased', ...purchase}
        : {status: 'pending'};
    },
    async restore() {
      throwScriptedError();
      if (isUnavailable()) {
        return {status: 'unavailable'};
      }
      const purchase = findActivePurchase();
      return purchase
        ? {status: 'restored', ...purchase}
        : {status: 'notFound'};
    },
    currentEntitlement: async () => findActivePurchase(),
  };
}

/** Keeps the state in properties, which a test or the dev menu assigns. */
export function createInMemoryBilling(): BillingService & FakeBillingState {
  const state: FakeBillingState = {
    billingOutcome: 'success',
    purchaseToken: null,
  };
  const billing = createFakeBilling(
    () => state,
    purchaseToken => {
      state.purchaseToken = purchaseToken;
    },
  );
  return Object.assign(state, billing);
}
