import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {requestSignInCode} from '@/api/auth';
import type {ApiSchemas} from '@/api/schemas';
import {
  type SessionDependencies,
  deleteAccount,
  readSession,
  signIn,
  signOut,
} from '@/features/account/session';
import type {Session} from '@/models/account';
import {useServices} from '@/services/ServicesContext';

import {useNotebook} from './DatabaseProvider';
import {queryKeys} from './queryKeys';
import {useApiClient} from './useApiClient';

export function useSession(): UseQueryResult<Session> {
  const dependencies = useSessionDependencies();
  return useQuery({
    queryKey: queryKeys.session,
    queryFn: () => readSession(dependencies),
  });
}

export function useRequestSignInCode(): UseMutationResult<
  ApiSchemas['SignInCodeResponse'],
  Error,
  string
> {
  const api = useApiClient();
  return useMutation({mutationFn: email => requestSignInCode(api, {email})});
}

export type SignInMutation = UseMutationResult<
  unknown,
  Error,
  {email: string; code: string}
>;

export function useSignIn(): SignInMutation {
  return useSessionMutation((dependencies, {email, code}) =>
    signIn(dependencies, email, code),
  );
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useSessionMutation(signOut);
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useSessionMutation(deleteAccount);
}

/** The mutation settles after `useSession` has the new session. */
export function useSessionMutation<Result, Variables>(
  changeSession: (
    dependencies: SessionDependencies,
    variables: Variables,
  ) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const dependencies = useSessionDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => changeSession(dependencies, variables),
    onSettled: () =>
      queryClient.invalidateQueries({queryKey: queryKeys.session}),
  });
}

function useSessionDependencies(): SessionDependencies {
  return {
    api: useApiClient(),
    notebook: useNotebook(),
    secureStorage: useServices().secureStorage,
  };
}
