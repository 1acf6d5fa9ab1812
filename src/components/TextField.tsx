import clsx from 'clsx';
import {useState} from 'react';
import {View} from 'react-native';

import {formatNumber} from '@/models/formatting';
import {countCodePoints} from '@/models/text';

import {AppText} from './AppText';
import {AppTextInput, type AppTextInputProps} from './AppTextInput';
import {FieldError} from './FieldError';

/** The share of `lengthLimit` from which the counter shows. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends AppTextInputProps {
  label: string;
  value: string;
  errorMessage?: string;
  /** Drives the counter only, so that pasted text is never cut. */
  lengthLimit?: number;
}

export function TextField({
  label,
  errorMessage,
  lengthLimit = Infinity,
  onFocus,
  onBlur,
  className = 'min-h-12',
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(inputProps.value);
  const focusBorderClass = isFocused ? 'border-accent' : 'border-controlBorder';

  return (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between">
        <AppText
          aria-hidden
          variant="label"
          color="textSecondary"
          className="shrink">
          {label}
        </AppText>
        {length >= lengthLimit * COUNTER_THRESHOLD && (
          <AppText
            variant="caption"
            color={length > lengthLimit ? 'error' : 'textTertiary'}>
            {formatNumber(length)} / {formatNumber(lengthLimit)}
          </AppText>
        )}
      </View>
      <AppTextInput
        aria-label={label}
        accessibilityHint={errorMessage}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={clsx(
          'rounded-xl border px-3.5 py-2.5',
          errorMessage ? 'border-error' : focusBorderClass,
          className,
        )}
        {...inputProps}
      />
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </View>
  );
}
