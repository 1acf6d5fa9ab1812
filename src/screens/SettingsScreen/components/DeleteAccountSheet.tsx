import {useNavigation} from '@react-navigation/native';

import {ConnectionError, hasErrorCode} from '@/api/errors';
import {ConfirmSheet} from '@/components/ConfirmSheet';
import {useDeleteAccount} from '@/hooks/session';
import {useShowToast} from '@/hooks/useShowToast';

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

  return (
    <ConfirmSheet
      title="Delete your account?"
      message="Everything Pinfolio stores online for you will be deleted. Your maps stay on this phone. This can’t be undone."
      confirmLabel="Delete account"
      isBusy={deleteAccount.isPending}
      errorMessage={
        deleteAccount.isError ? getErrorMessage(deleteAccount.error) : undefined
      }
      onConfirm={confirmDelete}
      onCancel={onClose}
    />
  );
}

function getErrorMessage(error: Error): string {
  return error instanceof ConnectionError
    ? 'Deleting your account needs connection.'
    : 'Couldn’t delete your account. Try again in a few minutes.';
}
