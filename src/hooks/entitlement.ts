import {
  type MutationKey,
  type UseMutationResult,
  type UseQueryResult,
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {findEntitlement} from '@/database/entitlementRepository';
import {
  type PurchaseOutcome,
  type RestoreOutcome,
  purchaseSubscription,
  restoreSubscription,
} from '@/features/entitlement/purchases';
import {
  type EntitlementDependencies,
  syncEntitlement,
} from '@/features/entitlement/syncEntitlement';
import {
  type Entitlement,
  applyGracePeriod,
  unlocksPaidFeatures,
} from '@/models/entitlement';
import type {BillingProduct} from '@/services/BillingService';
import {useServices} from '@/services/ServicesContext';

import {useDatabase, useNotebook} from './DatabaseProvider';
import {queryKeys} from './queryKeys';
import {useApiClient} from './useApiClient';
import {useCurrentDate} from './useCurrentDate';

const PURCHASE_MUTATION_KEY = ['purchase'];

/** Null while signed out, and until the server has answered once. */
export function useEntitlement(): UseQueryResult<Entitlement | null> {
  const database = useDatabase();
  const currentDate = useCurrentDate();
  return useQuery({
    queryKey: queryKeys.entitlement,
    queryFn: () => findEntitlement(database),
    select: entitlement =>
      entitlement && applyGracePeriod(entitlement, currentDate),
  });
}

export function useIsEntitled(): boolean {
  const {data: entitlement} = useEntitlement();
  return unlocksPaidFeatures(entitlement?.status ?? 'none');
}

/** Null if this build has no store. */
export function useBillingProduct(): UseQueryResult<BillingProduct | null> {
  const {billing} = useServices();
  return useQuery({
    queryKey: queryKeys.billingProduct,
    queryFn: () => billing.getProduct(),
  });
}

export function useSyncEntitlement(): UseMutationResult<boolean, Error, void> {
  return useEntitlementMutation(syncEntitlement);
}

export function usePurchaseSubscription(): UseMutationResult<
  PurchaseOutcome,
  Error,
  void
> {
  return useEntitlementMutation(purchaseSubscription, PURCHASE_MUTATION_KEY);
}

/** Includes a purchase that outlasts the screen that started it. */
export function useIsPurchasing(): boolean {
  return useIsMutating({mutationKey: PURCHASE_MUTATION_KEY}) > 0;
}

export function useRestoreSubscription(): UseMutationResult<
  RestoreOutcome,
  Error,
  void
> {
  return useEntitlementMutation(restoreSubscription);
}

function useEntitlementMutation<Result>(
  changeEntitlement: (dependencies: EntitlementDependencies) => Promise<Result>,
  mutationKey?: MutationKey,
): UseMutationResult<Result, Error, void> {
  const dependencies = {
    api: useApiClient(),
    billing: useServices().billing,
    notebook: useNotebook(),
  };
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey,
    mutationFn: () => changeEntitlement(dependencies),
    onSettled: () =>
      queryClient.invalidateQueries({queryKey: queryKeys.entitlement}),
  });
}
