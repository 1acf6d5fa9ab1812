import {ConfirmSheet} from '@/components/ConfirmSheet';
import {useSignOut} from '@/hooks/session';
import {useShowToast} from '@/hooks/useShowToast';

import {RecoveryWarning} from './RecoveryWarning';

interface SignOutSheetProps {
  onClose: () => void;
}

export function SignOutSheet({onClose}: SignOutSheetProps) {
  const signOut = useSignOut();
  const showToast = useShowToast();

  function finishSignOut() {
    showToast('Signed out');
    onClose();
  }

  return (
    <ConfirmSheet
      title="Sign out?"
      message="Your maps stay on this phone."
      confirmLabel="Sign out"
      isBusy={signOut.isPending}
      errorMessage={
        signOut.isError ? 'Couldn’t sign out. Try again.' : undefined
      }
      onConfirm={() => signOut.mutate(undefined, {onSuccess: finishSignOut})}
      onCancel={onClose}>
      <RecoveryWarning />
    </ConfirmSheet>
  );
}
