import Plus from 'lucide-react-native/icons/plus';
import {ScrollView} from 'react-native';

import {Chip} from '@/components/Chip';

import {useTagSuggestions} from '../hooks/useTagSuggestions';

interface TagSuggestionsProps {
  excludedTags: string[];
  searchText: string;
  onSelect: (displayName: string) => void;
}

export function TagSuggestions({
  excludedTags,
  searchText,
  onSelect,
}: TagSuggestionsProps) {
  const suggestions = useTagSuggestions(excludedTags, searchText);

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
          accessibilityLabel={`Add tag ${displayName}`}
          leadingGlyph={Plus}
          onPress={() => onSelect(displayName)}
        />
      ))}
    </ScrollView>
  );
}
