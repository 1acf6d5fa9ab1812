import clsx from 'clsx';
import {type ComponentPropsWithRef, useContext} from 'react';
import {TextInput} from 'react-native';

import {useThemeColors} from '@/theme/useThemeColors';

import {IsCoveredContext} from './IsCoveredContext';

export type AppTextInputProps = ComponentPropsWithRef<typeof TextInput>;

/** A borderless input in the app's font and colors. */
export function AppTextInput({className, ...inputProps}: AppTextInputProps) {
  const colors = useThemeColors();
  const isCovered = useContext(IsCoveredContext);

  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      className={clsx(
        'font-regular text-textPrimary',
        inputProps.multiline ? 'text-body' : 'text-input',
        className,
      )}
      {...inputProps}
      {...(isCovered && {autoFocus: false, readOnly: true})}
    />
  );
}
