import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import {Pressable, Text, View} from 'react-native';

import {MIN_PASSCODE_LENGTH} from '@/models/lock';

import {Icon} from '../Icon';
import {Spinner} from '../Spinner';

const DIGIT_ROWS = ['123', '456', '789'];

interface KeypadProps {
  digitCount: number;
  isCompact: boolean;
  isBusy: boolean;
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onConfirm: () => void;
}

export function Keypad({
  digitCount,
  isCompact,
  isBusy,
  isDisabled,
  onDigit,
  onDelete,
  onConfirm,
}: KeypadProps) {
  const areKeysDisabled = isBusy || isDisabled;
  const hasEnoughDigits = digitCount >= MIN_PASSCODE_LENGTH;
  const rowClasses = 'flex-row gap-6';
  const keyClasses = clsx(
    'items-center justify-center rounded-full',
    isCompact ? 'h-[60px] w-[60px]' : 'h-[72px] w-[72px]',
  );

  function renderDigitKey(digit: string) {
    return (
      <Pressable
        key={digit}
        role="button"
        aria-label={digit}
        disabled={areKeysDisabled}
        onPress={() => onDigit(digit)}
        className={clsx(keyClasses, 'bg-fill active:bg-controlBorder')}>
        <Text
          maxFontSizeMultiplier={1.4}
          className="font-medium text-display text-textPrimary">
          {digit}
        </Text>
      </Pressable>
    );
  }

  return (
    <View
      className={clsx(
        isCompact ? 'gap-2' : 'gap-4',
        isDisabled && 'opacity-40',
      )}>
      {DIGIT_ROWS.map(row => (
        <View key={row} className={rowClasses}>
          {Array.from(row, renderDigitKey)}
        </View>
      ))}
      <View className={rowClasses}>
        <Pressable
          role="button"
          aria-label="Delete last digit"
          disabled={areKeysDisabled || digitCount === 0}
          onPress={() => onDelete()}
          className={clsx(keyClasses, 'active:bg-fill')}>
          <Icon
            glyph={Delete}
            size={28}
            color={digitCount === 0 ? 'controlBorder' : 'textPrimary'}
          />
        </Pressable>
        {renderDigitKey('0')}
        <Pressable
          role="button"
          aria-label="Confirm"
          aria-busy={isBusy}
          disabled={areKeysDisabled || !hasEnoughDigits}
          onPress={() => onConfirm()}
          className={clsx(
            keyClasses,
            'active:bg-accentPressed',
            hasEnoughDigits || isBusy ? 'bg-accent' : 'bg-transparent',
          )}>
          {isBusy ? (
            <Spinner color="onAccent" label="Checking" />
          ) : (
            <Icon
              glyph={Check}
              size={28}
              color={hasEnoughDigits ? 'onAccent' : 'controlBorder'}
            />
          )}
        </Pressable>
      </View>
    </View>
  );
}
