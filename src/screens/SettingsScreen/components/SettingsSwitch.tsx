import {Pressable, Switch, View} from 'react-native';

import {useThemeColors} from '@/theme/useThemeColors';

import {SettingsRow, type SettingsRowProps} from './SettingsRow';

interface SettingsSwitchProps extends Omit<SettingsRowProps, 'children'> {
  isOn: boolean;
  onToggle: () => void;
}

/** The row is the control, so the switch moves only once `isOn` has changed. */
export function SettingsSwitch({
  isOn,
  onToggle,
  ...rowProps
}: SettingsSwitchProps) {
  const colors = useThemeColors();

  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.caption}
      aria-checked={isOn}
      onPress={() => onToggle()}
      className="active:bg-fill">
      <SettingsRow {...rowProps}>
        <View aria-hidden className="pointer-events-none">
          <Switch
            value={isOn}
            trackColor={{false: colors.controlBorder, true: colors.accent}}
            thumbColor={colors.white}
          />
        </View>
      </SettingsRow>
    </Pressable>
  );
}
