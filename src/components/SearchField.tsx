import clsx from 'clsx';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {View} from 'react-native';

import {AppTextInput} from './AppTextInput';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface SearchInputProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** The input and its clear button, for use inside a row. */
export function SearchInput({label, value, onChangeText}: SearchInputProps) {
  return (
    <>
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        numberOfLines={1}
        className="min-h-11 min-w-0 flex-1 px-2.5 py-0"
      />
      {value !== '' && (
        <IconButton
          glyph={CircleX}
          glyphSize={20}
          color="textTertiary"
          label="Clear search text"
          onPress={() => onChangeText('')}
        />
      )}
    </>
  );
}

interface SearchFieldProps extends SearchInputProps {
  className?: string;
}

export function SearchField({
  className = 'bg-fill',
  ...inputProps
}: SearchFieldProps) {
  return (
    <View
      className={clsx('flex-row items-center rounded-xl pl-3.5', className)}>
      <Icon glyph={Search} size={20} color="textTertiary" />
      <SearchInput {...inputProps} />
    </View>
  );
}
