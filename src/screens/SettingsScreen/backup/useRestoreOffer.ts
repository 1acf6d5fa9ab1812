import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';

import type {CloudBackup} from '@/api/backups';
import {useCloudBackups} from '@/hooks/backups';
import {useNotebookCounts} from '@/hooks/notebook';
import {useSession} from '@/hooks/session';

/** Calls `onOffer` once after each sign-in on a phone without maps, if the account has a backup. */
export function useRestoreOffer(
  onOffer: (latestBackup: CloudBackup) => void,
): void {
  const isFocused = useIsFocused();
  const sessionStatus = useSession().data?.status;
  const {data: counts} = useNotebookCounts();
  const {data: backups, isSuccess, isFetching} = useCloudBackups();
  const wasSignedOutRef = useRef(false);
  const isReady = isFocused && isSuccess && !isFetching;

  const offerLatestBackup = useEffectEvent(() => {
    const latestBackup = backups?.[0];
    if (latestBackup !== undefined && counts?.mapCount === 0) {
      onOffer(latestBackup);
    }
  });

  useEffect(() => {
    if (sessionStatus === 'signedOut' || sessionStatus === 'expired') {
      wasSignedOutRef.current = true;
    } else if (wasSignedOutRef.current && isReady) {
      wasSignedOutRef.current = false;
      offerLatestBackup();
    }
  }, [sessionStatus, isReady]);
}
