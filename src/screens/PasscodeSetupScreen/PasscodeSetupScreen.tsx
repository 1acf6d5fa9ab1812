import {useState} from 'react';

import {Screen} from '@/components/Screen';
import {useChangePasscode, useDisableLock, useEnableLock} from '@/hooks/lock';
import {useShowToast} from '@/hooks/useShowToast';
import {PasscodePrompt} from '@/modals/PasscodePrompt';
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
  const showToast = useShowToast();
  const [isVerified, setIsVerified] = useState(false);

  function closeWithToast(message: string) {
    showToast(message);
    navigation.goBack();
  }

  function confirmDisable() {
    disableLock.mutate(undefined, {
      onSuccess: () => closeWithToast('App lock is off'),
      onError: () => showToast('Couldn’t turn off the lock. Try again.'),
    });
  }

  return (
    <Screen>
      {action === 'enable' && (
        <NewPasscodeSection
          savePasscode={enableLock}
          onSaved={() => closeWithToast('App lock is on')}
        />
      )}
      {action === 'change' && !isVerified && (
        <PasscodePrompt
          title="Enter current passcode"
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
          onVerified={confirmDisable}
          onClose={navigation.goBack}
        />
      )}
    </Screen>
  );
}
