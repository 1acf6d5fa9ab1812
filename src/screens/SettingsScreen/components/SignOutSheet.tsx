import {ConfirmSheet} from '@/components/ConfirmSheet';
import {useSignOut} from '@/hooks/session';
import {useShowToast} from '@/hooks/useShowToast';

import {useUnlinkMessage} from '../useUnlinkMessage';

interface SignOutSheetProps {
  onClose: () => void;
}

export function SignOutSheet({onClose}: SignOutSheetProps) {
  const signOut = useSignOut();
  const showToast = useShowToast();
  const message = useUnlinkMessage('Your maps stay on this phone.');

  function finishSignOut() {
    showToast('Signed out');
    onClose();
  }

  return (
    <ConfirmSheet
      title="Sign out?"
      message={message}
      confirmLabel="Sign out"
      isBusy={signOut.isPending}
      errorMessage={
        signOut.isError ? 'Couldn’t sign out. Try again.' : undefined
      }
      onConfirm={() => signOut.mutate(undefined, {onSuccess: finishSignOut})}
      onCancel={onClose}
    />
  );
}
