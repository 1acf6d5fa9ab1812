import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';

interface SettingsGroupProps {
  label: string;
  children: ReactNode;
}

export function SettingsGroup({label, children}: SettingsGroupProps) {
  return (
    <View className="border-t-[6px] border-backgroundSecondary pb-2 pt-4">
      <AppText
        role="heading"
        variant="label"
        color="textTertiary"
        className="px-5 pb-1">
        {label}
      </AppText>
      {children}
    </View>
  );
}
