import {clearSecureStorage} from '../services/FakeSecureStorageService';
import {useSettings} from '../settingsStore';
import {SettingSelect, SettingSwitch} from './SettingControls';

const BIOMETRIC_LABELS = {
  none: 'Not enrolled',
  faceId: 'Face ID',
  touchId: 'Touch ID',
  fingerprint: 'Fingerprint',
};
const BACKGROUND_DURATIONS_MS = {
  '10 s': 10_000,
  '2 min': 120_000,
  '10 days': 10 * 86_400_000,
};

interface LockControlsProps {
  onRunInBackground: (durationMs: number) => void;
}

export function LockControls({onRunInBackground}: LockControlsProps) {
  const {clockOffsetMs} = useSettings();
  return (
    <details>
      <summary>Lock and background</summary>
      <SettingSelect
        name="biometricKind"
        label="Biometrics"
        optionLabels={BIOMETRIC_LABELS}
      />
      <SettingSwitch name="isBiometricRecognized" label="Recognises the user" />
      <div className="buttons">
        {Object.entries(BACKGROUND_DURATIONS_MS).map(([label, durationMs]) => (
          <button key={label} onClick={() => onRunInBackground(durationMs)}>
            Leave for {label}
          </button>
        ))}
        <button onClick={clearSecureStorage}>Clear keychain</button>
      </div>
      <p>Clock offset: {(clockOffsetMs / 1000).toLocaleString()} s</p>
    </details>
  );
}
