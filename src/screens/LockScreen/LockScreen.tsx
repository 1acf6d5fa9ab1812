import {useEffect, useState} from 'react';
import {BackHandler, Keyboard} from 'react-native';

import {AppFailure} from '@/components/AppFailure';
import {Screen} from '@/components/Screen';
import {useHasPasscodeRecord} from '@/hooks/lock';
import {useSession} from '@/hooks/session';
import {useCodeRequest} from '@/modals/SignInForm';
import type {Account} from '@/models/account';
import {useServices} from '@/services/ServicesContext';

import {RecoveryCodeDialog} from './components/RecoveryCodeDialog';
import {RecoverySheet} from './components/RecoverySheet';
import {ReinstallSheet} from './components/ReinstallSheet';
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
  const codeRequest = useCodeRequest();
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

  function renderRecovery(account: Account | null) {
    const onClose = () => setIsRecoveryOpen(false);
    if (account === null) {
      return <ReinstallSheet onClose={onClose} />;
    }
    return codeRequest.sentCode === null ? (
      <RecoverySheet
        email={account.email}
        codeRequest={codeRequest}
        onClose={onClose}
      />
    ) : (
      <RecoveryCodeDialog
        sentCode={codeRequest.sentCode}
        codeRequest={codeRequest}
        onClose={onClose}
      />
    );
  }

  if (isLoadingError) {
    return <AppFailure onRetry={refetch} />;
  }
  return (
    <Screen
      overlay={isRecoveryOpen && session && renderRecovery(session.account)}>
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
