import {Banner} from '@/components/Banner';
import {useIsLockEnabled} from '@/hooks/lock';

/** Shown before an action that unlinks the account, which ends passcode recovery. */
export function RecoveryWarning() {
  const isLockEnabled = useIsLockEnabled();

  return (
    isLockEnabled && (
      <Banner
        tone="warning"
        message="App lock is on. Without this account, a forgotten passcode means reinstalling Pinfolio, which deletes your maps."
      />
    )
  );
}
