import clsx from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';

import {FLOATING_SHADOW} from '@/theme/shadows';

import {AppText} from './AppText';
import {Button} from './Button';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import type {LabeledAction} from './LabeledAction';
import {useAnnouncement} from './useAnnouncement';
import {useHasLargeText} from './useHasLargeText';

const TONES = {
  info: {fillClass: 'bg-accentSoft', color: 'accent', glyph: Info},
  warning: {
    fillClass: 'bg-warningSoft',
    color: 'warning',
    glyph: TriangleAlert,
  },
  error: {fillClass: 'bg-errorSoft', color: 'error', glyph: CircleAlert},
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONES;
  glyph?: LucideIcon;
  action?: LabeledAction;
  onDismiss?: () => void;
  isFloating?: boolean;
  className?: string;
}

export function Banner({
  message,
  tone = 'info',
  glyph = TONES[tone].glyph,
  action,
  onDismiss,
  isFloating = false,
  className,
}: BannerProps) {
  const hasLargeText = useHasLargeText();
  useAnnouncement(message);

  const actionButton = action && (
    <Button {...action} variant="text" size="compact" />
  );

  return (
    <View
      style={isFloating && FLOATING_SHADOW}
      className={clsx(
        'flex-row items-center rounded-xl pl-3 pr-1',
        isFloating && 'border border-floatingBorder',
        TONES[tone].fillClass,
        className,
      )}>
      <Icon glyph={glyph} size={20} color={TONES[tone].color} />
      <View className="flex-1 items-start py-3">
        <AppText role="alert" variant="footnote" className="max-w-full px-2">
          {message}
        </AppText>
        {hasLargeText && actionButton}
      </View>
      {!hasLargeText && actionButton}
      {onDismiss && (
        <IconButton
          glyph={X}
          glyphSize={18}
          color="textSecondary"
          label="Dismiss"
          onPress={onDismiss}
        />
      )}
    </View>
  );
}
