import {useNavigation} from '@react-navigation/native';
import clsx from 'clsx';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Pencil from 'lucide-react-native/icons/pencil';
import {FlatList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Chip} from '@/components/Chip';
import {IconButton} from '@/components/IconButton';
import {SearchInput} from '@/components/SearchField';
import type {MapBook} from '@/models/mapBook';
import {FLOATING_SHADOW} from '@/theme/shadows';

import type {MarkerFilterState} from '../hooks/useMarkerFilter';

interface SearchSectionProps {
  mapBook: MapBook | undefined;
  filter: MarkerFilterState;
  isFloating: boolean;
  onEditMap: () => void;
}

export function SearchSection({
  mapBook,
  filter,
  isFloating,
  onEditMap,
}: SearchSectionProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View pointerEvents="box-none" style={{marginTop: insets.top}}>
      <View
        style={isFloating && FLOATING_SHADOW}
        className={clsx(
          'mx-3 mt-2 min-h-12 flex-row items-center rounded-xl border',
          isFloating
            ? 'border-floatingBorder bg-surface'
            : 'border-fill bg-fill',
        )}>
        <IconButton
          glyph={ArrowLeft}
          label="Back"
          onPress={navigation.goBack}
        />
        <View
          style={{backgroundColor: mapBook?.colour}}
          className="h-2.5 w-2.5 rounded-full"
        />
        <SearchInput
          label={`Search ${mapBook?.name ?? 'this map'}`}
          value={filter.searchText}
          onChangeText={filter.setSearchText}
        />
        {filter.searchText === '' && (
          <IconButton
            glyph={Pencil}
            glyphSize={20}
            label="Edit map"
            onPress={onEditMap}
          />
        )}
      </View>
      {filter.tags.length > 0 ? (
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
      ) : (
        <View className="h-2" />
      )}
    </View>
  );
}
