import clsx from 'clsx';
import {useContext} from 'react';
import {TextInput, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {IsCoveredContext} from '@/components/IsCoveredContext';
import {SIGN_IN_CODE_LENGTH, normalizeSignInCode} from '@/models/signInForm';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChangeCode: (code: string) => void;
}

/** One input lies over the boxes, so that paste and autofill work. */
export function CodeInput({code, isInvalid, onChangeCode}: CodeInputProps) {
  const isCovered = useContext(IsCoveredContext);

  function getBorderClasses(index: number): string {
    if (isInvalid) {
      return 'border border-error';
    }
    return index === code.length
      ? 'border-2 border-accent'
      : 'border border-controlBorder';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2.5">
        {Array.from({length: SIGN_IN_CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            className={clsx(
              'min-h-14 flex-1 items-center justify-center rounded-xl',
              getBorderClasses(index),
            )}>
            <AppText variant="title">{code[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="6-digit code"
        value={code}
        onChangeText={text => onChangeCode(normalizeSignInCode(text))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus={!isCovered}
        readOnly={isCovered}
        caretHidden
        // iOS delivers no touches to a view whose opacity is 0.01 or less.
        className="absolute inset-0 text-transparent opacity-[0.02]"
      />
    </View>
  );
}
