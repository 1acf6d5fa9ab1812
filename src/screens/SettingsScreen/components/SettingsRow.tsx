import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText, type TextColor} from '@/components/AppText';
import {Icon} from '@/components/Icon';

export interface SettingsRowProps {
  glyph: LucideIcon;
  title: string;
  caption?: string;
  color?: TextColor;
  /** A control, badge or value at the trailing edge. */
  children?: ReactNode;
}

export function SettingsRow({
  glyph,
  title,
  caption,
  color,
  children,
}: SettingsRowProps) {
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-5 py-1.5">
      <Icon glyph={glyph} color={color ?? 'textSecondary'} />
      <View className="flex-1">
        <AppText color={color}>{title}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textTertiary">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
