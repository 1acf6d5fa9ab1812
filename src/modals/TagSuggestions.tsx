import type {LucideIcon} from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import {ScrollView} from 'react-native';

import {Chip} from '@/components/Chip';
import {useMatchingTags} from '@/hooks/useMatchingTags';
import {getTagName} from '@/models/tag';

const MAX_SUGGESTIONS = 10;

interface TagSuggestionsProps {
  excludedTags: string[];
  searchText: string;
  /** Precedes the tag in each chip's accessibility label. */
  actionLabel?: string;
  glyph?: LucideIcon;
  onSelect: (displayName: string) => void;
}

export function TagSuggestions({
  excludedTags,
  searchText,
  actionLabel = 'Add tag',
  glyph = Plus,
  onSelect,
}: TagSuggestionsProps) {
  const excludedNames = new Set(excludedTags.map(getTagName));
  const suggestions = useMatchingTags(searchText)
    .filter(({name}) => !excludedNames.has(name))
    .slice(0, MAX_SUGGESTIONS);

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-5 -mb-1"
      contentContainerClassName="gap-1.5 px-5">
      {suggestions.map(({name, displayName}) => (
        <Chip
          key={name}
          label={displayName}
          accessibilityLabel={`${actionLabel} ${displayName}`}
          leadingGlyph={glyph}
          onPress={() => onSelect(displayName)}
        />
      ))}
    </ScrollView>
  );
}
