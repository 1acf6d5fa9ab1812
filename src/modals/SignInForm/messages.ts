import {ConnectionError, hasErrorCode} from '@/api/errors';
import {AccountMismatchError} from '@/features/account/errors';
import {StorageFullError} from '@/models/errors';

export function getSignInErrorMessage(error: Error): string {
  if (error instanceof ConnectionError) {
    return 'Signing in needs connection.';
  }
  if (error instanceof AccountMismatchError) {
    return 'The account linked to this phone was deleted, so signing in can’t remove the lock. Without the passcode, only reinstalling helps. That deletes your maps.';
  }
  if (error instanceof StorageFullError) {
    return 'Your phone’s storage is full. Free some space, then ask for a new code.';
  }
  if (
    hasErrorCode(error, 'sign_in_locked') ||
    hasErrorCode(error, 'rate_limited')
  ) {
    return 'Too many tries. Try again later.';
  }
  if (hasErrorCode(error, 'mail_unavailable')) {
    return 'We couldn’t send the email. Try again in a few minutes.';
  }
  return 'Signing in isn’t working right now. Try again in a few minutes.';
}
