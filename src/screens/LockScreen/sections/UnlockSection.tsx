import {useEffect, useEffectEvent, useRef} from 'react';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {useLockSettings} from '@/hooks/lock';
import {useBiometricMethod} from '@/hooks/useBiometricMethod';
import {useSingleFlight} from '@/hooks/useSingleFlight';
import {PasscodePrompt} from '@/modals/PasscodePrompt';
import {ForgotPasscodeButton} from '@/modals/PasscodeRecovery';
import {useServices} from '@/services/ServicesContext';

interface UnlockSectionProps {
  isSecureStorageReadable: boolean;
  onUnlocked: () => void;
  onForgotPasscode: () => void;
}

export function UnlockSection({
  isSecureStorageReadable,
  onUnlocked,
  onForgotPasscode,
}: UnlockSectionProps) {
  const {biometrics} = useServices();
  const {data: settings} = useLockSettings();
  const method = useBiometricMethod();
  const hasPromptedRef = useRef(false);
  const canUseBiometrics =
    method !== null &&
    settings?.biometricsEnabled === true &&
    isSecureStorageReadable;

  const unlockWithBiometrics = useSingleFlight(async () => {
    if (await biometrics.authenticate('Unlock Pinfolio')) {
      onUnlocked();
    }
  });
  const showInitialPrompt = useEffectEvent(unlockWithBiometrics);

  useEffect(() => {
    if (canUseBiometrics && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      showInitialPrompt();
    }
  }, [canUseBiometrics]);

  return (
    <PasscodePrompt
      onVerified={onUnlocked}
      footer={
        <View className="items-center">
          {canUseBiometrics && (
            <Button
              variant="text"
              size="compact"
              glyph={method.glyph}
              label={`Use ${method.name}`}
              onPress={unlockWithBiometrics}
            />
          )}
          <ForgotPasscodeButton onPress={onForgotPasscode} />
        </View>
      }
    />
  );
}
