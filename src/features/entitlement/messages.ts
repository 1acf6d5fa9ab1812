import {ConnectionError, hasErrorCode} from '@/api/errors';

export const OUTCOME_MESSAGES = {
  subscribed: 'You’re subscribed',
  pending: 'Waiting for approval. Paid features unlock when it goes through.',
  unavailable: 'Subscriptions aren’t available yet.',
  unconfirmed:
    'Your purchase went through, but we couldn’t confirm it yet. You won’t be charged twice.',
  notFound: 'No purchase found for this account.',
};

export const OFFLINE_MESSAGE = 'Subscribing needs connection.';

const CLAIMED_MESSAGE =
  'This purchase belongs to another Pinfolio account. Sign in to that account to use it.';

export function getPurchaseErrorMessage(error: Error): string {
  if (hasErrorCode(error, 'purchase_already_claimed')) {
    return CLAIMED_MESSAGE;
  }
  return error instanceof ConnectionError
    ? OFFLINE_MESSAGE
    : 'The purchase didn’t go through.';
}

export function getRestoreErrorMessage(error: Error): string {
  if (hasErrorCode(error, 'purchase_already_claimed')) {
    return CLAIMED_MESSAGE;
  }
  return error instanceof ConnectionError
    ? 'Restoring purchases needs connection.'
    : 'Couldn’t restore your purchases. Try again.';
}
