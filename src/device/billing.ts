import type {BillingService} from '@/services/BillingService';

/** Reports that purchases are unavailable. A store adapter replaces this implementation. */
export function createBillingService(): BillingService {
  return {
    getProduct: async () => null,
    purchase: async () => ({status: 'unavailable'}),
    restore: async () => ({status: 'unavailable'}),
    currentEntitlement: async () => null,
  };
}
