import {useNavigation} from '@react-navigation/native';

import {ConnectionError, hasErrorCode} from '@/api/errors';
import {ConfirmSheet} from '@/components/ConfirmSheet';
import {useDeleteAccount} from '@/hooks/session';
import {useShowToast} from '@/hooks/useShowToast';

import {RecoveryWarning} from './RecoveryWarning';

const CONSEQUENCES = [
  'Your cloud backups and the link to your Pinfolio Plus plan will be deleted with it. Your maps stay on this phone. This can’t be undone.',
  'Deleting your account doesn’t cancel a subscription. Cancel it in the store where you bought it.',
].join('\n\n');

interface DeleteAccountSheetProps {
  onClose: () => void;
}

export function DeleteAccountSheet({onClose}: DeleteAccountSheetProps) {
  const navigation = useNavigation();
  const deleteAccount = useDeleteAccount();
  const showToast = useShowToast();

  function confirmDelete() {
    deleteAccount.mutate(undefined, {
      onSuccess: () => {
        showToast('Account deleted');
        onClose();
      },
      onError: error => {
        if (hasErrorCode(error, 'unauthorized')) {
          // The user may sign in to another account, so the question is asked again.
          onClose();
          showToast('Sign in again to delete your account');
          navigation.navigate('SignIn');
        }
      },
    });
  }

  // A sent request cannot be cancelled, and closing would suggest that it was.
  function closeUnlessDeleting() {
    if (!deleteAccount.isPending) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      title="Delete your account?"
      message={CONSEQUENCES}
      confirmLabel="Delete account"
      isBusy={deleteAccount.isPending}
      errorMessage={
        deleteAccount.isError ? getErrorMessage(deleteAccount.error) : undefined
      }
      onConfirm={confirmDelete}
      onCancel={closeUnlessDeleting}>
      <RecoveryWarning />
    </ConfirmSheet>
  );
}

function getErrorMessage(error: Error): string {
  return error instanceof ConnectionError
    ? 'Deleting your account needs connection.'
    : 'Couldn’t delete your account. Try again in a few minutes.';
}
