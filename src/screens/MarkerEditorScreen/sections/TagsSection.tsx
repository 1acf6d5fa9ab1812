import clsx from 'clsx';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {AppTextInput} from '@/components/AppTextInput';
import {Chip} from '@/components/Chip';
import {FieldError} from '@/components/FieldError';
import {TagSuggestions} from '@/modals/TagSuggestions';
import {MAX_TAGS_PER_MARKER} from '@/models/limits';

import {useTagInput} from '../hooks/useTagInput';

export function TagsSection() {
  const {
    inputRef,
    tags,
    pendingText,
    errorMessage,
    changeText,
    commitText,
    removeTag,
  } = useTagInput();
  const [isFocused, setIsFocused] = useState(false);
  const isAtLimit = tags.length >= MAX_TAGS_PER_MARKER;
  // Text that exceeds the limit blocks Save, so it must stay editable.
  const isEditable = !isAtLimit || pendingText !== '';
  const focusBorderClass =
    isFocused && isEditable ? 'border-accent' : 'border-controlBorder';

  return (
    <View className="gap-1.5">
      <AppText aria-hidden variant="label" color="textSecondary">
        Tags
      </AppText>
      <View
        className={clsx(
          'flex-row flex-wrap items-center gap-x-1.5 rounded-xl border px-1.5 py-px',
          errorMessage ? 'border-error' : focusBorderClass,
        )}>
        {tags.map(tag => (
          <Chip
            isAccented
            key={tag}
            label={tag}
            accessibilityLabel={`Remove tag ${tag}`}
            trailingGlyph={X}
            onPress={() => removeTag(tag)}
          />
        ))}
        <AppTextInput
          ref={inputRef}
          aria-label="Tags"
          accessibilityHint={errorMessage}
          placeholder={
            isAtLimit ? `${tags.length} of ${MAX_TAGS_PER_MARKER}` : 'Add a tag'
          }
          value={pendingText}
          editable={isEditable}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          submitBehavior={pendingText === '' ? 'blurAndSubmit' : 'submit'}
          onChangeText={changeText}
          onSubmitEditing={() => commitText(pendingText)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="min-h-11 w-24 grow px-2 py-0"
        />
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {!isEditable && (
        <AppText variant="caption" color="textTertiary">
          This marker has {MAX_TAGS_PER_MARKER} tags, the most it can hold.
          Remove one to add another.
        </AppText>
      )}
      {!isAtLimit && (
        <TagSuggestions
          excludedTags={tags}
          searchText={pendingText}
          onSelect={commitText}
        />
      )}
    </View>
  );
}
