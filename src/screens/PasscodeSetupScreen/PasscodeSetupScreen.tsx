import {useEffect, useState} from 'react';

import {Screen} from '@/components/Screen';
import {
  useChangePasscode,
  useDisableLock,
  useEnableLock,
  useIsLockEnabled,
} from '@/hooks/lock';
import {useShowToast} from '@/hooks/useShowToast';
import {PasscodePrompt} from '@/modals/PasscodePrompt';
import {
  ForgotPasscodeButton,
  PasscodeRecovery,
} from '@/modals/PasscodeRecovery';
import type {RouteProps} from '@/routes/routes';

import {NewPasscodeSection} from './sections/NewPasscodeSection';

export function PasscodeSetupScreen({
  navigation,
  route,
}: RouteProps<'PasscodeSetup'>) {
  const {action} = route.params;
  const enableLock = useEnableLock();
  const changePasscode = useChangePasscode();
  const disableLock = useDisableLock();
  const isLockEnabled = useIsLockEnabled();
  const showToast = useShowToast();
  const [isVerified, setIsVerified] = useState(false);
  const [isRecoveryOpen, setIsRecoveryOpen] = useState(false);

  // Recovery also disables the lock, here or on a lock screen above this one.
  useEffect(() => {
    if (action !== 'enable' && !isLockEnabled) {
      navigation.goBack();
    }
  }, [action, isLockEnabled, navigation]);

  function closeWithToast(message: string) {
    showToast(message);
    navigation.goBack();
  }

  function confirmDisable() {
    // The callbacks of `mutate` would not run once this screen has closed.
    disableLock.mutateAsync().then(
      () => showToast('App lock is off'),
      () => showToast('Couldn’t turn off the lock. Try again.'),
    );
  }

  // With biometrics enabled, the lock screen closes before its own button can be pressed.
  const recoveryButton = (
    <ForgotPasscodeButton onPress={() => setIsRecoveryOpen(true)} />
  );

  return (
    <Screen
      overlay={
        <PasscodeRecovery
          isOpen={isRecoveryOpen}
          onClose={() => setIsRecoveryOpen(false)}
        />
      }>
      {action === 'enable' && (
        <NewPasscodeSection
          savePasscode={enableLock}
          onSaved={() => closeWithToast('App lock is on')}
        />
      )}
      {action === 'change' && !isVerified && (
        <PasscodePrompt
          title="Enter current passcode"
          footer={recoveryButton}
          onVerified={() => setIsVerified(true)}
          onClose={navigation.goBack}
        />
      )}
      {action === 'change' && isVerified && (
        <NewPasscodeSection
          savePasscode={changePasscode}
          onSaved={() => closeWithToast('Passcode changed')}
        />
      )}
      {action === 'disable' && (
        <PasscodePrompt
          reason="Confirm it’s you to turn off the lock"
          isBusy={disableLock.isPending}
          footer={recoveryButton}
          onVerified={confirmDisable}
          onClose={navigation.goBack}
        />
      )}
    </Screen>
  );
}
