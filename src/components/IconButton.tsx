import clsx from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import {Pressable} from 'react-native';

import type {ColorToken} from '@/theme/colors';
import {FLOATING_SHADOW} from '@/theme/shadows';

import {Icon} from './Icon';
import {Spinner} from './Spinner';

interface IconButtonProps {
  glyph: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  glyphSize?: number;
  isFloating?: boolean;
  isBusy?: boolean;
}

export function IconButton({
  glyph,
  label,
  onPress,
  color,
  glyphSize,
  isFloating = false,
  isBusy = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={isFloating && FLOATING_SHADOW}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        isFloating
          ? 'border border-floatingBorder bg-surface active:bg-fill'
          : 'active:opacity-50',
      )}>
      {isBusy ? (
        <Spinner />
      ) : (
        <Icon glyph={glyph} size={glyphSize} color={color} />
      )}
    </Pressable>
  );
}
