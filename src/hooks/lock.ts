import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {createContext, useContext, useMemo} from 'react';

import {getLockSettings} from '@/database/lockSettingsRepository';
import {
  type LockDependencies,
  changePasscode,
  disableBiometrics,
  disableLock,
  enableBiometrics,
  enableLock,
} from '@/features/lock/lockSettings';
import {readPasscodeRecord} from '@/features/lock/passcodeRecord';
import type {PasscodeVerifier} from '@/features/lock/passcodeVerifier';
import type {LockSettings} from '@/models/lock';
import {useServices} from '@/services/ServicesContext';

import {useDatabase} from './DatabaseProvider';
import {queryKeys} from './queryKeys';

export const PasscodeVerifierContext = createContext<PasscodeVerifier | null>(
  null,
);

export function usePasscodeVerifier(): PasscodeVerifier {
  const verifier = useContext(PasscodeVerifierContext);
  if (verifier === null) {
    throw new Error('usePasscodeVerifier requires a LockGate');
  }
  return verifier;
}

export function useLockSettings(): UseQueryResult<LockSettings> {
  const database = useDatabase();
  return useQuery({
    queryKey: queryKeys.lockSettings,
    queryFn: () => getLockSettings(database),
    // A LockGate that remounts after a render error must read failedAttempts again.
    gcTime: 0,
  });
}

export function useIsLockEnabled(): boolean {
  return useLockSettings().data?.enabled ?? true;
}

/** Fails if secure storage cannot be read. */
export function useHasPasscodeRecord(): UseQueryResult<boolean> {
  const {secureStorage} = useServices();
  return useQuery({
    queryKey: [...queryKeys.lockSettings, 'hasPasscodeRecord'],
    queryFn: async () => (await readPasscodeRecord(secureStorage)) !== null,
    staleTime: 0,
    gcTime: 0,
  });
}

export function useEnableLock(): UseMutationResult<void, Error, string> {
  return useLockMutation(enableLock);
}

export function useChangePasscode(): UseMutationResult<void, Error, string> {
  return useLockMutation(changePasscode);
}

export function useDisableLock(): UseMutationResult<void, Error, void> {
  return useLockMutation(disableLock);
}

export function useEnableBiometrics(): UseMutationResult<
  boolean,
  Error,
  string
> {
  return useLockMutation(enableBiometrics);
}

export function useDisableBiometrics(): UseMutationResult<void, Error, void> {
  return useLockMutation(disableBiometrics);
}

export function useLockDependencies(): LockDependencies {
  const {biometrics, clock, secureStorage} = useServices();
  const database = useDatabase();
  return useMemo(
    () => ({biometrics, clock, database, secureStorage}),
    [biometrics, clock, database, secureStorage],
  );
}

export function useInvalidateLockSettings(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({
      queryKey: queryKeys.lockSettings,
      exact: true,
    });
}

function useLockMutation<Result, Variables>(
  changeLock: (
    dependencies: LockDependencies,
    variables: Variables,
  ) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const dependencies = useLockDependencies();
  return useMutation({
    mutationFn: variables => changeLock(dependencies, variables),
    onSettled: useInvalidateLockSettings(),
    // The variables can be a passcode, which must not stay in the cache.
    gcTime: 0,
  });
}
