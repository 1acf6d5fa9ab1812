import clsx from 'clsx';
import {Text, type TextProps} from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-bold text-display',
  title: 'font-bold text-title',
  heading: 'font-semibold text-heading',
  body: 'font-regular text-body',
  bodyStrong: 'font-semibold text-body',
  button: 'font-semibold text-button',
  label: 'font-medium text-label',
  footnote: 'font-regular text-label',
  caption: 'font-regular text-caption',
  badge: 'font-medium text-badge',
};

const COLOR_CLASSES = {
  textPrimary: 'text-textPrimary',
  textSecondary: 'text-textSecondary',
  textTertiary: 'text-textTertiary',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  error: 'text-error',
  onError: 'text-onError',
  success: 'text-success',
  warning: 'text-warning',
  white: 'text-white',
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  className,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      className={clsx(
        VARIANT_CLASSES[variant],
        COLOR_CLASSES[color],
        className,
      )}
      {...textProps}
    />
  );
}
