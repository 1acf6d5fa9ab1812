import clsx from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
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
        <View
          className={clsx(
            'rounded-full p-3',
            isError ? 'bg-errorSoft' : 'bg-accentSoft',
          )}>
          <Icon glyph={glyph} size={24} color={isError ? 'error' : 'accent'} />
        </View>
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
