import {useEffect, useState} from 'react';

import type {PasscodeMessage} from '@/components/PasscodePad';
import type {PasscodeResult} from '@/features/lock/passcodeVerifier';
import {useHasPasscodeRecord, usePasscodeVerifier} from '@/hooks/lock';
import {useSecondsRemaining} from '@/hooks/useSecondsRemaining';

import {getIncorrectPasscodeMessage, getLockoutMessage} from './messages';

interface PasscodeCheck {
  errorMessage: PasscodeMessage | undefined;
  isLockedOut: boolean;
  hasStorageError: boolean;
  /** Resolves with whether the passcode is correct, and never rejects. */
  checkPasscode: (passcode: string) => Promise<boolean>;
  retryStorageRead: () => void;
}

export function usePasscodeCheck(): PasscodeCheck {
  const verifier = usePasscodeVerifier();
  const recordQuery = useHasPasscodeRecord();
  const [lastResult, setLastResult] = useState<
    PasscodeResult | {status: 'storageError'} | null
  >(null);
  const lockout = verifier.getActiveLockout();
  const secondsRemaining = useSecondsRemaining(lockout?.endTimeMs ?? -Infinity);
  const isLockedOut = lockout !== null && secondsRemaining > 0;

  useEffect(() => {
    if (!isLockedOut) {
      verifier.clearExpiredLockout();
    }
  }, [isLockedOut, verifier]);

  function getErrorMessage() {
    if (isLockedOut) {
      return getLockoutMessage(lockout, secondsRemaining);
    }
    return lastResult?.status === 'incorrect'
      ? getIncorrectPasscodeMessage(lastResult.remainingAttempts)
      : undefined;
  }

  async function checkPasscode(passcode: string) {
    try {
      const result = await verifier.verifyPasscode(passcode);
      setLastResult(result);
      return result.status === 'correct';
    } catch (error) {
      console.warn('Failed to verify the passcode', error);
      setLastResult({status: 'storageError'});
      return false;
    }
  }

  function retryStorageRead() {
    setLastResult(null);
    recordQuery.refetch();
  }

  return {
    errorMessage: getErrorMessage(),
    isLockedOut,
    hasStorageError:
      recordQuery.isError || lastResult?.status === 'storageError',
    checkPasscode,
    retryStorageRead,
  };
}
