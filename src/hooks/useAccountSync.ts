import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {subscribeToLiveUpdates} from '@/api/liveUpdates';
import {useServices} from '@/services/ServicesContext';

import {useSyncEntitlement} from './entitlement';
import {queryKeys} from './queryKeys';
import {useSession} from './session';
import {useIsOnline} from './useIsOnline';
import {useOnForeground} from './useOnForeground';

/** While signed in, checks the entitlement at launch, on foreground, on reconnecting and on a live update. */
export function useAccountSync(): void {
  const {configuration, secureStorage} = useServices();
  const queryClient = useQueryClient();
  const {data: session} = useSession();
  const isOnline = useIsOnline();
  const {mutate: syncEntitlement} = useSyncEntitlement();
  const userId =
    isOnline && session?.status === 'signedIn' ? session.account.userId : null;

  useEffect(() => {
    if (userId !== null) {
      syncEntitlement();
    }
  }, [userId, syncEntitlement]);

  useOnForeground(() => {
    if (userId !== null) {
      syncEntitlement();
    }
  });

  useEffect(() => {
    if (userId === null) {
      return;
    }
    return subscribeToLiveUpdates(
      configuration.apiBaseUrl,
      () => secureStorage.readItem('sessionToken'),
      {
        onEntitlementChanged: () => syncEntitlement(),
        onBackupsChanged: () =>
          queryClient.invalidateQueries({
            queryKey: queryKeys.cloudBackups(userId),
          }),
        // The request is answered with a 401, which ends the session on this phone.
        onSessionRevoked: () => syncEntitlement(),
      },
    );
  }, [
    userId,
    configuration.apiBaseUrl,
    secureStorage,
    queryClient,
    syncEntitlement,
  ]);
}
