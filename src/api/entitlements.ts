import type {ApiClient} from './createApiClient';
import type {ApiSchemas} from './schemas';

export function fetchEntitlement(
  api: ApiClient,
): Promise<ApiSchemas['Entitlement']> {
  return api.sendAuthorizedRequest({url: '/entitlement'});
}

export function submitPurchase(
  api: ApiClient,
  data: ApiSchemas['PurchaseRequest'],
): Promise<ApiSchemas['Entitlement']> {
  return api.sendAuthorizedRequest({
    method: 'POST',
    url: '/entitlement/purchases',
    data,
  });
}
