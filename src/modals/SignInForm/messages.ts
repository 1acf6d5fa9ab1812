import {ConnectionError, hasErrorCode} from '@/api/errors';

export function getSignInErrorMessage(error: Error): string {
  if (error instanceof ConnectionError) {
    return 'Signing in needs connection.';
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
