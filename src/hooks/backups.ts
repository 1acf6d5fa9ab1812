import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {type CloudBackup, deleteBackup, fetchBackups} from '@/api/backups';
import {findBackupRecord} from '@/database/backupRepository';
import type {BackupKind, BackupRecord} from '@/models/backup';

import {useDatabase} from './DatabaseProvider';
import {queryKeys} from './queryKeys';
import {useSession} from './session';
import {useApiClient} from './useApiClient';
import {useIsOnline} from './useIsOnline';

export function useBackupRecord(
  kind: BackupKind,
): UseQueryResult<BackupRecord | null> {
  const database = useDatabase();
  return useQuery({
    queryKey: [...queryKeys.backupRecords, kind],
    queryFn: () => findBackupRecord(database, kind),
  });
}

/** Newest first. It fetches only while the phone is online and signed in. */
export function useCloudBackups(): UseQueryResult<CloudBackup[]> {
  const api = useApiClient();
  const isOnline = useIsOnline();
  const {data: session} = useSession();
  return useQuery({
    queryKey: useCloudBackupsKey(),
    queryFn: () => fetchBackups(api),
    enabled: isOnline && session?.status === 'signedIn',
  });
}

export function useDeleteCloudBackup(): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  return useMutation({
    mutationFn: backupId => deleteBackup(api, backupId),
    onSuccess: useRefreshBackups(),
  });
}

export function useRefreshBackups(): () => Promise<void> {
  const queryClient = useQueryClient();
  const keys = [queryKeys.backupRecords, useCloudBackupsKey()];
  return async () => {
    await Promise.all(
      keys.map(queryKey => queryClient.invalidateQueries({queryKey})),
    );
  };
}

function useCloudBackupsKey(): string[] {
  const {data: session} = useSession();
  return queryKeys.cloudBackups(session?.account?.userId ?? '');
}
