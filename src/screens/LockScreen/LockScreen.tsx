import {useEffect, useState} from 'react';
import {BackHandler, Keyboard} from 'react-native';

import {AppFailure} from '@/components/AppFailure';
import {Screen} from '@/components/Screen';
import {useHasPasscodeRecord} from '@/hooks/lock';
import {useSession} from '@/hooks/session';
import {PasscodeRecovery} from '@/modals/PasscodeRecovery';
import {useServices} from '@/services/ServicesContext';

import {MissingPasscodeSection} from './sections/MissingPasscodeSection';
import {UnlockSection} from './sections/UnlockSection';

interface LockScreenProps {
  /** A new value clears the digits and prompts for biometrics again. Recovery continues, as its code is in another app. */
  lockId: number;
  onUnlocked: () => void;
}

export function LockScreen({lockId, onUnlocked}: LockScreenProps) {
  const {splashScreen} = useServices();
  const {data: session, isLoadingError, refetch} = useSession();
  const recordQuery = useHasPasscodeRecord();
  const [isRecoveryOpen, setIsRecoveryOpen] = useState(false);
  const isRecordAbsent = recordQuery.isSuccess && !recordQuery.data;

  useEffect(() => {
    splashScreen.hideSplashScreen();
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true,
    );
    return () => subscription.remove();
  }, [splashScreen]);

  function openRecovery() {
    setIsRecoveryOpen(true);
  }

  if (isLoadingError) {
    return <AppFailure onRetry={refetch} />;
  }
  return (
    <Screen
      overlay={
        <PasscodeRecovery
          isOpen={isRecoveryOpen}
          onClose={() => setIsRecoveryOpen(false)}
        />
      }>
      {isRecordAbsent && session ? (
        <MissingPasscodeSection
          hasLinkedAccount={session.account !== null}
          onSignIn={openRecovery}
          onUnlocked={onUnlocked}
        />
      ) : (
        <UnlockSection
          key={lockId}
          isSecureStorageReadable={recordQuery.isSuccess}
          onUnlocked={onUnlocked}
          onForgotPasscode={openRecovery}
        />
      )}
    </Screen>
  );
}
