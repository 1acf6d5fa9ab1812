import {FlatList, View} from 'react-native';

import {Chip} from '@/components/Chip';

import type {MarkerFilterState} from '../hooks/useMarkerFilter';

interface TagFilterChipsProps {
  filter: MarkerFilterState;
  isFloating: boolean;
}

export function TagFilterChips({filter, isFloating}: TagFilterChipsProps) {
  if (filter.tags.length === 0) {
    return <View className="h-2" />;
  }
  return (
    <FlatList
      horizontal
      data={filter.tags}
      extraData={filter.selectedTagNames}
      keyExtractor={tag => tag.name}
      renderItem={({item: tag}) => (
        <Chip
          label={tag.displayName}
          isSelected={filter.selectedTagNames.includes(tag.name)}
          isFloating={isFloating}
          onPress={() => filter.toggleTag(tag.name)}
        />
      )}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
      contentContainerClassName="gap-1.5 px-3 pb-1.5 pt-1"
    />
  );
}
