import {useIsLockEnabled} from '@/hooks/lock';

const RECOVERY_WARNING =
  'App lock is on. Without this account, a forgotten passcode means reinstalling Pinfolio, which deletes your maps.';

/** Appends a warning to `message` if unlinking the account would end passcode recovery. */
export function useUnlinkMessage(message: string): string {
  return useIsLockEnabled() ? `${message}\n\n${RECOVERY_WARNING}` : message;
}
