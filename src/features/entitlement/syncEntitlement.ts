import pLimit from 'p-limit';

import type {ApiClient} from '@/api/createApiClient';
import {fetchEntitlement, submitPurchase} from '@/api/entitlements';
import type {ApiSchemas} from '@/api/schemas';
import {findAccount} from '@/database/accountRepository';
import {saveEntitlementRow} from '@/database/entitlementRepository';
import type {Notebook} from '@/features/notebook/notebook';
import type {BillingService, StorePurchase} from '@/services/BillingService';

export interface EntitlementDependencies {
  api: ApiClient;
  billing: BillingService;
  notebook: Notebook;
}

/** Requests run one at a time, so that an older answer never replaces a newer one. */
const enqueueRequest = pLimit(1);

/**
 * Resolves with whether the entitlement is active. If the server has no active one,
 * it is given the store's purchase: a renewal, an approval or an earlier failed submission.
 */
export async function syncEntitlement(
  dependencies: EntitlementDependencies,
): Promise<boolean> {
  if (await refreshEntitlement(dependencies)) {
    return true;
  }
  const purchase = await dependencies.billing.currentEntitlement();
  return purchase !== null && verifyPurchase(dependencies, purchase);
}

/** Stores the server's entitlement, and resolves with whether it is active. */
export function refreshEntitlement(
  dependencies: EntitlementDependencies,
): Promise<boolean> {
  return requestAndStore(dependencies, () =>
    fetchEntitlement(dependencies.api),
  );
}

/** Resolves with whether the entitlement is active. */
export function verifyPurchase(
  dependencies: EntitlementDependencies,
  {purchaseToken}: StorePurchase,
): Promise<boolean> {
  return requestAndStore(dependencies, () =>
    submitPurchase(dependencies.api, {purchaseToken}),
  );
}

function requestAndStore(
  {notebook}: EntitlementDependencies,
  sendRequest: () => Promise<ApiSchemas['Entitlement']>,
): Promise<boolean> {
  return enqueueRequest(async () => {
    const account = await findAccount(notebook.database);
    if (account === null) {
      return false;
    }
    const entitlement = {
      ...(await sendRequest()),
      lastCheckedAt: notebook.getTimestamp(),
    };
    await notebook.database.runTransaction(transaction =>
      saveEntitlementRow(transaction, account.userId, entitlement),
    );
    return entitlement.status === 'active';
  });
}
