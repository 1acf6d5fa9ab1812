import clsx from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import {Pressable, View} from 'react-native';

import {FLOATING_SHADOW} from '@/theme/shadows';

import {AppText} from './AppText';
import {Icon} from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Gives the chip its `selectionRole`. Without it the chip is a button. */
  isSelected?: boolean;
  leadingGlyph?: LucideIcon;
  trailingGlyph?: LucideIcon;
  selectionRole?: 'checkbox' | 'radio';
  isAccented?: boolean;
  isFloating?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  leadingGlyph,
  trailingGlyph,
  selectionRole = 'checkbox',
  isAccented = isSelected,
  isFloating = false,
  accessibilityLabel = label,
}: ChipProps) {
  const contentColor = isAccented ? 'accent' : 'textPrimary';
  const glyph = isSelected ? Check : leadingGlyph;
  const borderClass = isFloating ? 'border-floatingBorder' : 'border-divider';

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="max-w-full py-1 active:opacity-70">
      <View
        style={isFloating && FLOATING_SHADOW}
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-3.5',
          isAccented
            ? 'border-accent bg-accentSoft'
            : [borderClass, 'bg-surface'],
        )}>
        {glyph && <Icon glyph={glyph} size={14} color={contentColor} />}
        <AppText
          variant="label"
          color={contentColor}
          numberOfLines={1}
          className="shrink">
          {label}
        </AppText>
        {trailingGlyph && (
          <Icon glyph={trailingGlyph} size={14} color="textTertiary" />
        )}
      </View>
    </Pressable>
  );
}
