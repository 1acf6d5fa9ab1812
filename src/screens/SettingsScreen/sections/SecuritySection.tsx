import {useNavigation} from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import {
  useDisableBiometrics,
  useIsLockEnabled,
  useLockSettings,
} from '@/hooks/lock';
import {useBiometricMethod} from '@/hooks/useBiometricMethod';
import {useShowToast} from '@/hooks/useShowToast';
import {EnableBiometricsDialog} from '@/modals/EnableBiometricsDialog';

import {useSettingsOverlay} from '../SettingsOverlayContext';
import {SettingsButton} from '../components/SettingsButton';
import {SettingsGroup} from '../components/SettingsGroup';
import {SettingsSwitch} from '../components/SettingsSwitch';

export function SecuritySection() {
  const navigation = useNavigation();
  const isLockEnabled = useIsLockEnabled();

  return (
    <SettingsGroup label="Security">
      <SettingsSwitch
        glyph={LockKeyhole}
        title="App lock"
        caption={
          isLockEnabled
            ? 'Locks after a minute away'
            : 'Ask for a passcode to open'
        }
        isOn={isLockEnabled}
        onToggle={() =>
          navigation.navigate('PasscodeSetup', {
            action: isLockEnabled ? 'disable' : 'enable',
          })
        }
      />
      {isLockEnabled && (
        <>
          <SettingsButton
            glyph={KeyRound}
            title="Change passcode"
            onPress={() =>
              navigation.navigate('PasscodeSetup', {action: 'change'})
            }
          />
          <BiometricsSwitch />
        </>
      )}
    </SettingsGroup>
  );
}

function BiometricsSwitch() {
  const method = useBiometricMethod();
  const isOn = useLockSettings().data?.biometricsEnabled === true;
  const disableBiometrics = useDisableBiometrics();
  const showToast = useShowToast();
  const {showOverlay, closeOverlay} = useSettingsOverlay();

  function toggleBiometrics(methodName: string) {
    if (isOn) {
      disableBiometrics.mutate(undefined, {
        onError: () => showToast(`Couldn’t turn off ${methodName}. Try again.`),
      });
    } else {
      showOverlay(
        <EnableBiometricsDialog
          methodName={methodName}
          onClose={closeOverlay}
        />,
      );
    }
  }

  return (
    method && (
      <SettingsSwitch
        glyph={method.glyph}
        title={`Unlock with ${method.name}`}
        isOn={isOn}
        onToggle={() => toggleBiometrics(method.name)}
      />
    )
  );
}
