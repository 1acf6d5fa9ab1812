import {disableLockWithCode} from '@/features/lock/recovery';
import {useInvalidateLockSettings, useLockDependencies} from '@/hooks/lock';
import {type SignInMutation, useSessionMutation} from '@/hooks/session';
import {useShowToast} from '@/hooks/useShowToast';

export function useRecoverySignIn(): SignInMutation {
  const lockDependencies = useLockDependencies();
  const invalidateLockSettings = useInvalidateLockSettings();
  const showToast = useShowToast();

  return useSessionMutation(
    async (sessionDependencies, {email, code}): Promise<unknown> => {
      await disableLockWithCode(
        {...lockDependencies, ...sessionDependencies},
        email,
        code,
      );
      showToast('App lock is off. You can set a new passcode in Settings.');
      return invalidateLockSettings();
    },
  );
}
