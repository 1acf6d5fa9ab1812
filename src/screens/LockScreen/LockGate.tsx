import {useAtomValue, useSetAtom} from 'jotai';
import {type PropsWithChildren, useEffect, useState} from 'react';

import {isUnlockRequiredAtom, lockIdAtom, unlockAtom} from '@/atoms/lock';
import {AppFailure} from '@/components/AppFailure';
import {deleteOrphanedSecureItems} from '@/features/lock/lockSettings';
import {createPasscodeVerifier} from '@/features/lock/passcodeVerifier';
import {
  PasscodeVerifierContext,
  useLockDependencies,
  useLockSettings,
} from '@/hooks/lock';
import {useIsLocked} from '@/hooks/useIsLocked';
import type {LockSettings} from '@/models/lock';

import {LockScreen} from './LockScreen';
import {LockOverlay} from './components/LockOverlay';
import {ProtectedContent} from './components/ProtectedContent';
import {useRelock} from './hooks/useRelock';

/** Mounts `children` after the first unlock of a launch, and keeps them mounted beneath later locks. */
export function LockGate({children}: PropsWithChildren) {
  const {data: settings, isError, refetch} = useLockSettings();

  if (settings === undefined) {
    return isError ? <AppFailure onRetry={refetch} /> : null;
  }
  return <LoadedLockGate settings={settings}>{children}</LoadedLockGate>;
}

function LoadedLockGate({
  settings,
  children,
}: PropsWithChildren<{settings: LockSettings}>) {
  const dependencies = useLockDependencies();
  const [verifier] = useState(() =>
    createPasscodeVerifier(dependencies, settings.failedAttempts),
  );
  const lockId = useAtomValue(lockIdAtom);
  const isUnlockRequired = useAtomValue(isUnlockRequiredAtom);
  const unlockApp = useSetAtom(unlockAtom);
  const isLocked = useIsLocked();
  const [hasUnlocked, setHasUnlocked] = useState(false);
  useRelock(settings.enabled);

  if (!isUnlockRequired && !hasUnlocked) {
    setHasUnlocked(true);
  }

  useEffect(() => {
    if (!settings.enabled) {
      verifier.resetAttempts();
      unlockApp(lockId);
    }
  }, [settings.enabled, lockId, unlockApp, verifier]);

  useEffect(() => {
    deleteOrphanedSecureItems(dependencies);
  }, [dependencies]);

  return (
    <PasscodeVerifierContext value={verifier}>
      {hasUnlocked && (
        <ProtectedContent isCovered={isLocked}>{children}</ProtectedContent>
      )}
      {settings.enabled && isLocked && (
        <LockOverlay>
          {isUnlockRequired && (
            <LockScreen lockId={lockId} onUnlocked={() => unlockApp(lockId)} />
          )}
        </LockOverlay>
      )}
    </PasscodeVerifierContext>
  );
}
