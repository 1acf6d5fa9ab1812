import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {IconDisc} from '@/components/IconDisc';
import {useAnnouncement} from '@/components/useAnnouncement';

interface RouteNoticeProps {
  glyph: LucideIcon;
  isError?: boolean;
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

/** Explains why there is no route. */
export function RouteNotice({
  glyph,
  isError = false,
  title,
  message,
  children,
}: RouteNoticeProps) {
  useAnnouncement(title);

  return (
    <View className="gap-2">
      <View className="mb-2 flex-row items-start gap-3">
        <IconDisc glyph={glyph} size={48} tone={isError ? 'error' : 'accent'} />
        <View className="flex-1">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}
