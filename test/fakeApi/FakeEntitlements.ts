import type {ApiSchemas} from '@/api/schemas';

import type {FakeAuth} from './FakeAuth';
import {createErrorResponse, createResponse, parseBody} from './responses';

const NO_ENTITLEMENT: ApiSchemas['Entitlement'] = {
  status: 'none',
  productId: null,
  expiresAt: null,
};

/** Lasts 30 days from the start of FakeClock. */
export const ACTIVE_ENTITLEMENT: ApiSchemas['Entitlement'] = {
  status: 'active',
  productId: 'pinfolio_plus_monthly',
  expiresAt: '2026-05-31T12:00:00Z',
};

export function createFakeEntitlements({requireSession}: FakeAuth) {
  const entitlementsByUserId = new Map<string, ApiSchemas['Entitlement']>();
  const userIdsByPurchaseToken = new Map<string, string>();

  const routes = {
    'GET /entitlement': requireSession((_, userId) =>
      createResponse<'Entitlement'>(
        entitlementsByUserId.get(userId) ?? NO_ENTITLEMENT,
      ),
    ),
    'POST /entitlement/purchases': requireSession((request, userId) => {
      const {purchaseToken} = parseBody<'PurchaseRequest'>(request);
      if ((userIdsByPurchaseToken.get(purchaseToken) ?? userId) !== userId) {
        return createErrorResponse(409, 'purchase_already_claimed');
      }
      userIdsByPurchaseToken.set(purchaseToken, userId);
      entitlementsByUserId.set(userId, ACTIVE_ENTITLEMENT);
      return createResponse<'Entitlement'>(ACTIVE_ENTITLEMENT);
    }),
  };

  return {
    routes,
    entitlementsByUserId,
    userIdsByPurchaseToken,
    isEntitled: (userId: string) =>
      entitlementsByUserId.get(userId)?.status === 'active',
  };
}
