import clsx from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import {Pressable, View} from 'react-native';

import {FLOATING_SHADOW} from '@/theme/shadows';

import {AppText, type TextColor} from './AppText';
import {Icon} from './Icon';
import {Spinner} from './Spinner';

interface ButtonAppearance {
  classes: string;
  contentColor: TextColor;
}

const VARIANTS = {
  primary: {
    classes: 'bg-accent active:bg-accentPressed',
    contentColor: 'onAccent',
  },
  secondary: {
    classes: 'bg-fill active:bg-divider',
    contentColor: 'textPrimary',
  },
  surface: {
    classes: 'border border-floatingBorder bg-surface active:bg-fill',
    contentColor: 'textPrimary',
  },
  destructive: {classes: 'bg-error active:opacity-80', contentColor: 'onError'},
  text: {classes: 'active:bg-accentSoft', contentColor: 'accent'},
  destructiveText: {classes: 'active:bg-errorSoft', contentColor: 'error'},
} satisfies Record<string, ButtonAppearance>;

const SIZE_CLASSES = {
  form: 'min-h-[52px] rounded-xl px-4',
  bar: 'min-h-12 rounded-xl px-3',
  compact: 'min-h-11 min-w-11 rounded-xl px-2',
  floating: 'min-h-12 rounded-full px-5',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  glyph?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'form',
  glyph,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const {classes, contentColor} = isDisabled
    ? getDisabledAppearance(variant)
    : VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={size === 'floating' && FLOATING_SHADOW}
      className={clsx(
        'items-center justify-center py-2',
        SIZE_CLASSES[size],
        size === 'floating' && isDisabled && 'border border-floatingBorder',
        classes,
        className,
      )}>
      <View
        className={clsx(
          'max-w-full flex-row items-center gap-1.5',
          isBusy && 'opacity-0',
        )}>
        {glyph && <Icon glyph={glyph} size={18} color={contentColor} />}
        <AppText
          variant="button"
          color={contentColor}
          className="shrink text-center">
          {label}
        </AppText>
      </View>
      {isBusy && (
        <View className="absolute">
          <Spinner color={contentColor} />
        </View>
      )}
    </Pressable>
  );
}

function getDisabledAppearance(
  variant: keyof typeof VARIANTS,
): ButtonAppearance {
  const isTextOnly = variant === 'text' || variant === 'destructiveText';
  return {
    classes: isTextOnly ? 'active:bg-transparent' : 'bg-fill active:bg-fill',
    contentColor: 'textTertiary',
  };
}
