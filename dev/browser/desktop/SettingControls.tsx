import type {PreviewSettings} from '../previewSettings';
import {updateSettings, useSettings} from '../settingsStore';

const MAP_APP_NAMES_BY_SCHEME = {
  maps: 'Apple Maps',
  comgooglemaps: 'Google Maps',
  waze: 'Waze',
  om: 'Organic Maps',
  osmandmaps: 'OsmAnd',
};

/** The names of the settings whose values have the type `Value`. */
type SettingName<Value> = {
  [Name in keyof PreviewSettings]: PreviewSettings[Name] extends Value
    ? Name
    : never;
}[keyof PreviewSettings];

interface SwitchRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function SwitchRow({label, isChecked, onChange}: SwitchRowProps) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SettingSwitchProps {
  name: SettingName<boolean>;
  label: string;
}

export function SettingSwitch({name, label}: SettingSwitchProps) {
  const settings = useSettings();
  return (
    <SwitchRow
      label={label}
      isChecked={settings[name]}
      onChange={isChecked => updateSettings({[name]: isChecked})}
    />
  );
}

interface SettingSelectProps<Name extends SettingName<string>> {
  name: Name;
  label: string;
  optionLabels: Record<PreviewSettings[Name], string>;
}

export function SettingSelect<Name extends SettingName<string>>({
  name,
  label,
  optionLabels,
}: SettingSelectProps<Name>) {
  const settings = useSettings();
  return (
    <label>
      {label}
      <select
        value={settings[name]}
        onChange={event => updateSettings({[name]: event.target.value})}>
        {Object.entries<string>(optionLabels).map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function MapAppSwitches() {
  const {installedMapSchemes} = useSettings();

  function setIsInstalled(scheme: string, isInstalled: boolean) {
    const otherSchemes = installedMapSchemes.filter(other => other !== scheme);
    updateSettings({
      installedMapSchemes: isInstalled
        ? [...otherSchemes, scheme]
        : otherSchemes,
    });
  }

  return Object.entries(MAP_APP_NAMES_BY_SCHEME).map(([scheme, appName]) => (
    <SwitchRow
      key={scheme}
      label={appName}
      isChecked={installedMapSchemes.includes(scheme)}
      onChange={isChecked => setIsInstalled(scheme, isChecked)}
    />
  ));
}
