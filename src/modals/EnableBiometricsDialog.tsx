import {View} from 'react-native';

import {useOverlay} from '@/components/useOverlay';
import {useEnableBiometrics} from '@/hooks/lock';
import {useShowToast} from '@/hooks/useShowToast';

import {PasscodePrompt} from './PasscodePrompt';

interface EnableBiometricsDialogProps {
  methodName: string;
  onClose: () => void;
}

/** Biometrics unlock the app, so enabling them requires the passcode. */
export function EnableBiometricsDialog({
  methodName,
  onClose,
}: EnableBiometricsDialogProps) {
  const enableBiometrics = useEnableBiometrics();
  const showToast = useShowToast();
  const title = `Unlock with ${methodName}`;
  useOverlay(onClose);

  function showSystemPrompt() {
    enableBiometrics.mutate(title, {
      onSettled: isEnabled => {
        showToast(
          isEnabled ? `${title} is on` : `Couldn’t turn on ${methodName}`,
        );
        onClose();
      },
    });
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="absolute inset-0 bg-background">
      <PasscodePrompt
        reason={`Confirm it’s you to turn on ${methodName}`}
        isBusy={enableBiometrics.isPending}
        onVerified={showSystemPrompt}
        onClose={onClose}
      />
    </View>
  );
}
